import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useRecoveryStatus } from '../../../modules/recovery/hooks';

export function PendingReplacementNotice(): ReactElement | null {
  const { t } = useTranslation('recovery');
  const status = useRecoveryStatus().data;
  return status?.isReplacementPending ? (
    <Notice tone="warning" message={t('replace.pending')} />
  ) : null;
}
