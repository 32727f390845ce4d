import { useMutation } from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Delete from 'lucide-react-native/icons/delete';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { formatNumber, parseDialledNumber } from '../../../../common/dialling';
import { IconButton, Screen, Text } from '../../../components';
import { useDevice } from '../../../hooks';
import { useConnectionStatus } from '../../../modules/account/hooks';
import { useContactLookup } from '../../../modules/contacts/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { ForeignNumberSuggestion } from '../../contacts/components/ForeignNumberSuggestion';
import { ActivePersonaHeader } from '../../hub/components';
import { Keypad, useKeySize } from '../components/Keypad';
import { useDial } from '../hooks';
import { applyEdit, formatInput, parsePastedText } from './formatInput';
import { useStyles } from './styles';

const MAX_INPUT_LENGTH = 40;

export function DialpadScreen({
  navigation,
  route,
}: PersonaScreenProps<'Dialpad'>): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { colours } = useTheme();
  const keySize = useKeySize();
  const { clipboard } = useDevice();
  const { id: personaId, number } = useActivePersona();
  const country = number?.country ?? 'US';
  const isOffline = useConnectionStatus() !== 'connected';
  const findContact = useContactLookup(personaId);
  const dial = useDial();
  const [input, setInput] = useState(() =>
    parsePastedText(route.params?.input ?? '', country).slice(
      0,
      MAX_INPUT_LENGTH,
    ),
  );
  const updateInput = (text: string): void =>
    setInput(text.slice(0, MAX_INPUT_LENGTH));
  const paste = useMutation({
    mutationFn: () => clipboard.readText(),
    onSuccess: text => updateInput(parsePastedText(text, country)),
  });

  const formattedInput = formatInput(input, country);
  const dialled = parseDialledNumber(input, country);
  const caption =
    dialled.kind === 'number'
      ? [findContact(dialled.e164)?.name, formatNumber(dialled.e164)]
          .filter(part => part && part !== formattedInput)
          .join(' · ')
      : '';
  // These are refused with a way to the phone's own dialler, so they stay enabled offline.
  const needsPhoneDialler =
    dialled.kind === 'emergency' || dialled.kind === 'short-code';

  return (
    <Screen
      scroll
      gutter="list"
      background="surface"
      header={<ActivePersonaHeader title={t('dialpad.title')} />}
    >
      <View style={styles.display}>
        <TextInput
          aria-label={t('dialpad.field')}
          autoComplete="off"
          keyboardType="phone-pad"
          showSoftInputOnFocus={false}
          allowFontScaling={false}
          cursorColor={colours.text.accent}
          placeholder={t('dialpad.placeholder')}
          placeholderTextColor={colours.text.muted}
          value={formattedInput}
          onChangeText={text => updateInput(applyEdit(input, text, country))}
          style={styles.input}
        />
        <View style={styles.caption}>
          <ForeignNumberSuggestion
            input={input}
            onSelect={updateInput}
            fallback={
              <Text
                variant="label"
                tone={isOffline ? 'warning' : 'accent'}
                align="center"
              >
                {isOffline ? t('noConnection') : caption}
              </Text>
            }
          />
        </View>
      </View>
      <Keypad allowsPlus onPressKey={key => updateInput(input + key)} />
      <View style={styles.actions}>
        <IconButton
          icon={ClipboardPaste}
          label={t('dialpad.paste')}
          variant="plain"
          size={keySize}
          onPress={() => paste.mutate()}
        />
        <IconButton
          round
          icon={Phone}
          label={t('call')}
          variant="accent"
          size={keySize}
          disabled={
            !input || dial.isPending || (isOffline && !needsPhoneDialler)
          }
          onPress={() =>
            dial.mutate(
              { personaId, input },
              { onSuccess: () => navigation.goBack() },
            )
          }
        />
        <IconButton
          icon={Delete}
          label={t('dialpad.deleteDigit')}
          variant="plain"
          size={keySize}
          disabled={!input}
          onPress={() => updateInput(input.slice(0, -1))}
        />
      </View>
    </Screen>
  );
}
