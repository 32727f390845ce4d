import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';
import { parseRecoveryKey } from '../../../services/keys/writtenKey';
import { createStyles } from '../../../theme';
import type { KeyFormValues } from './useKeyForm';

interface KeyFieldProps {
  control: Control<KeyFormValues>;
  /** The server's refusal of a well-formed key. */
  error?: string;
}

export function KeyField({ control, error }: KeyFieldProps): ReactElement {
  const { t } = useTranslation('recovery');
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'writtenKey' });
  const message = field.value ? fieldState.error?.message : t('field.hint');
  // A key that is correct so far is not shown as an error.
  const isIncomplete =
    parseRecoveryKey(field.value).problem?.type === 'tooShort';
  return (
    <TextField
      ref={field.ref}
      label={t('key.title')}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      hint={isIncomplete ? message : undefined}
      error={isIncomplete ? undefined : (message ?? error)}
      multiline
      autoCapitalize="characters"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      style={styles.input}
    />
  );
}

const useStyles = createStyles(() => ({ input: { minHeight: 124 } }));
