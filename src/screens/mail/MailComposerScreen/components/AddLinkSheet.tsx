import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  BottomSheet,
  Button,
  FormField,
  useDeferredAction,
} from '../../../../components';

interface AddLinkSheetProps {
  visible: boolean;
  onAdd(url: string): void;
  onClose(): void;
}

const linkSchema = z.object({
  url: z
    .string()
    .trim()
    .regex(/^(https?:\/\/)?[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?(\/\S*)?$/i)
    .transform(url =>
      url.replace(
        /^(https?:\/\/)?/i,
        scheme => scheme.toLowerCase() || 'https://',
      ),
    ),
});

export function AddLinkSheet({
  visible,
  onAdd,
  onClose,
}: AddLinkSheetProps): ReactElement {
  const { t } = useTranslation('mail');
  const { closeWithAction, runPendingAction } = useDeferredAction(onClose);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(linkSchema),
    defaultValues: { url: '' },
  });
  const submitLink = handleSubmit(({ url }) =>
    closeWithAction(() => {
      onAdd(url);
      reset();
    }),
  );
  return (
    <BottomSheet
      title={t('format.link')}
      visible={visible}
      onClose={onClose}
      onClosed={runPendingAction}
    >
      <FormField
        control={control}
        name="url"
        label={t('format.linkAddress')}
        error={formState.errors.url && t('format.linkInvalid')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        onSubmitEditing={() => submitLink()}
      />
      <Button label={t('format.addLink')} onPress={submitLink} />
    </BottomSheet>
  );
}
