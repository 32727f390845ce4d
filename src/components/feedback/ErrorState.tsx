import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="error"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
