import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../components';
import type { DiscardGuard } from './useDiscardGuard';

interface DiscardConfirmationProps {
  guard: DiscardGuard;
}

export function DiscardConfirmation({
  guard,
}: DiscardConfirmationProps): ReactElement {
  const { t } = useTranslation('hub');
  return (
    <ConfirmationSheet
      visible={guard.isConfirming}
      icon={PencilOff}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      destructive
      onConfirm={guard.discardInput}
      onClose={guard.closeConfirmation}
    />
  );
}
