import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MAX_PERSONA_NAME_LENGTH,
  MAX_PERSONA_NOTE_LENGTH,
} from '../../../../common/limits';
import { FormField } from '../../../components';
import type { PersonaFormValues } from '../formSchemas';
import { ColourPicker } from './ColourPicker';
import { ExpiryField } from './ExpiryField';

/** The fields that creating and editing share. `children` go before the end date. */
export function PersonaFields({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('personas');
  const { control } = useFormContext<PersonaFormValues>();
  const { errors } = useFormState({ control });
  const colour = useController({ control, name: 'colour' }).field;
  const expiry = useController({ control, name: 'expiresAt' }).field;
  const nameError =
    errors.name?.type === 'too_small'
      ? t('form.nameRequired')
      : t('form.tooLong', { max: MAX_PERSONA_NAME_LENGTH });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        hint={t('form.nameHint')}
        error={errors.name && nameError}
        returnKeyType="done"
      />
      <ColourPicker value={colour.value} onChange={colour.onChange} />
      <FormField
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        error={
          errors.note && t('form.tooLong', { max: MAX_PERSONA_NOTE_LENGTH })
        }
        multiline
        style={styles.note}
      />
      {children}
      <ExpiryField
        subject="persona"
        icon={CalendarX}
        value={expiry.value}
        isInPast={Boolean(errors.expiresAt)}
        onChange={expiry.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Starts as one line, which keeps the toggles on the first screenful.
  note: { minHeight: 0, paddingVertical: 16 },
});
