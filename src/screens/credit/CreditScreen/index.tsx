import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen } from '../../../components';

export function CreditScreen(): ReactElement {
  const { t } = useTranslation('hub');
  return (
    <Screen header={<Header title={t('tabs.credit')} />} scroll>
      <EmptyState
        illustration="credit"
        title={t('noCredit.title')}
        message={t('noCredit.message')}
      />
    </Screen>
  );
}
