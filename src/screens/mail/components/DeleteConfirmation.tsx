import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components';

interface DeleteConfirmationProps {
  visible: boolean;
  title: string;
  onConfirm(): void;
  onClose(): void;
}

export function DeleteConfirmation(
  props: DeleteConfirmationProps,
): ReactElement {
  const { t } = useTranslation('mail');
  return (
    <ConfirmationSheet
      {...props}
      destructive
      icon={Trash}
      message={t('deletion.message')}
      confirmLabel={t('actions.deleteForever')}
    />
  );
}
