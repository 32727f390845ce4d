import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, TextField } from '../../../components';
import { useBlockParty } from '../../../modules/contacts/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { getErrorMessage } from '../../../utils';
import { useStyles } from '../styles';

export function BlockForm(): ReactElement {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const [party, setParty] = useState('');
  const blockParty = useBlockParty(useActivePersona().id, {
    suppressErrorToast: true,
  });
  const submitParty = (): void =>
    blockParty.mutate({ party }, { onSuccess: () => setParty('') });

  function changeParty(text: string): void {
    setParty(text);
    blockParty.reset();
  }

  return (
    <View style={styles.toolbar}>
      <TextField
        label={t('blocked.field')}
        hint={t('blocked.hint')}
        error={blockParty.error ? getErrorMessage(blockParty.error) : undefined}
        value={party}
        onChangeText={changeParty}
        onSubmitEditing={submitParty}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        label={t('block.action')}
        disabled={!party.trim()}
        loading={blockParty.isPending}
        onPress={submitParty}
      />
    </View>
  );
}
