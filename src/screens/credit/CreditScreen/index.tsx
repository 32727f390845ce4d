import { useNavigation, useRoute } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header, Notice, QueryBoundary, Screen } from '../../../components';
import { useUsage } from '../../../modules/credit/hooks';
import { AllowanceCard } from './components/AllowanceCard';
import { BalanceHero } from './components/BalanceHero';
import { CommonRates } from './components/CommonRates';
import { DetailLinks } from './components/DetailLinks';
import { TopUpSection } from './components/TopUpSection';
import { useStyles } from './styles';

export function CreditScreen(): ReactElement {
  const { t } = useTranslation(['credit', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isPushed = useRoute().name === 'TopUp';
  const usageQuery = useUsage();
  return (
    <Screen
      scroll
      gutter="list"
      header={
        <Header
          title={t('title')}
          onBack={isPushed ? () => navigation.goBack() : undefined}
        />
      }
    >
      <QueryBoundary
        query={usageQuery}
        skeleton={
          <View
            accessible
            role="progressbar"
            aria-label={t('common:loading')}
            style={styles.sections}
          >
            <View style={styles.skeleton} />
            <View style={styles.skeleton} />
          </View>
        }
      >
        {usage => (
          <View style={styles.sections}>
            <BalanceHero usage={usage} />
            <TopUpSection />
            <AllowanceCard usage={usage} />
            <CommonRates />
            <DetailLinks />
            <Notice icon={Gift} message={t('alwaysFree')} />
          </View>
        )}
      </QueryBoundary>
    </Screen>
  );
}
