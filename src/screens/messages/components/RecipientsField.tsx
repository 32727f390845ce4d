import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Keyboard from 'lucide-react-native/icons/keyboard';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../../../common/dialling';
import { Chip, IconButton, Text, TextField } from '../../../components';
import { useContacts } from '../../../modules/contacts/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { createStyles } from '../../../theme';
import { formatInlineNumber } from '../../../utils';
import { ContactPicker } from '../../contacts/components/ContactPicker';
import { ForeignNumberSuggestion } from '../../contacts/components/ForeignNumberSuggestion';
import { useFormatContext } from '../hooks/useFormatContext';
import type { Recipients } from '../hooks/useRecipients';

interface RecipientsFieldProps {
  recipients: Recipients;
  /** Numbers that the contact list leaves out. */
  excluded?: string[];
  /** Rendered between the field and the contacts. */
  children?: ReactNode;
}

export function RecipientsField({
  recipients,
  excluded = [],
  children,
}: RecipientsFieldProps): ReactElement {
  const { t, getName } = useFormatContext();
  const styles = useStyles();
  const persona = useActivePersona();
  const { input, typedNumber, chosenNumbers } = recipients;
  const { data: matchingContacts = [] } = useContacts(persona.id, input);
  const [usesKeypad, setUsesKeypad] = useState(true);
  const isContactSearch =
    input !== '' && !typedNumber && matchingContacts.length > 0;

  function addTypedNumber(): void {
    if (typedNumber) {
      recipients.addNumber(typedNumber);
    }
  }

  return (
    <View style={styles.form}>
      {chosenNumbers.length > 0 && (
        <View style={styles.chips}>
          {chosenNumbers.map(number => (
            <Chip
              key={number}
              icon={X}
              label={getName(number)}
              onPress={() => recipients.removeNumber(number)}
            />
          ))}
        </View>
      )}
      <TextField
        label={t(
          usesKeypad
            ? 'newConversation.numberLabel'
            : 'newConversation.nameLabel',
        )}
        hint={t('newConversation.numberHint')}
        error={isContactSearch ? undefined : recipients.error}
        value={input}
        onChangeText={recipients.changeInput}
        onSubmitEditing={addTypedNumber}
        submitBehavior="submit"
        keyboardType={usesKeypad ? 'phone-pad' : 'default'}
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        trailing={
          <View style={styles.keyboardButton}>
            <IconButton
              icon={usesKeypad ? Keyboard : Grid3x3}
              label={t(
                usesKeypad
                  ? 'newConversation.useLetters'
                  : 'newConversation.useKeypad',
              )}
              variant="plain"
              onPress={() => setUsesKeypad(!usesKeypad)}
            />
          </View>
        }
      />
      <ForeignNumberSuggestion
        input={input}
        onSelect={e164 => recipients.changeInput(formatNumber(e164))}
      />
      {typedNumber && persona.number && (
        <View style={styles.preview} aria-live="polite">
          <Text variant="label">{t('newConversation.recipient')}</Text>
          <Text variant="heading3" tabular>
            {formatNumber(typedNumber)}
          </Text>
          <Text variant="label">
            {t('newConversation.sender', {
              number: formatInlineNumber(persona.number.e164),
            })}
          </Text>
          <Chip
            icon={UserPlus}
            label={t('newConversation.addAnother')}
            onPress={addTypedNumber}
          />
        </View>
      )}
      {children}
      <ContactPicker
        field="number"
        query={input}
        excluded={[...excluded, ...chosenNumbers]}
        onSelect={recipients.addNumber}
      />
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  form: { gap: spacing.md, paddingTop: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  keyboardButton: { marginEnd: -spacing.md },
  preview: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colours.accent.tint,
  },
}));
