import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { useActivePersona } from '../../../modules/personas/hooks';
import {
  ConnectionBanner,
  HubHeader,
  NoNumberState,
} from '../../hub/components';

export function CallHistoryScreen(): ReactElement {
  const { t } = useTranslation('hub');
  const { number } = useActivePersona();
  return (
    <Screen
      header={
        <>
          <HubHeader />
          <ConnectionBanner />
        </>
      }
      scroll
    >
      {number ? (
        <EmptyState
          illustration="calls"
          title={t('noCalls.title')}
          message={t('noCalls.message')}
        />
      ) : (
        <NoNumberState purpose="calls" />
      )}
    </Screen>
  );
}
