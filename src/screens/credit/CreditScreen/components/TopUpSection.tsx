import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PACK_CENTS_BY_ID } from '../../../../../common/charging';
import { Notice, SectionTitle } from '../../../../components';
import { useConnectionStatus } from '../../../../modules/account/hooks';
import {
  useBuyPack,
  useHasPendingTopUp,
  usePacks,
} from '../../../../modules/credit/hooks';
import type { PurchaseOutcome } from '../../../../modules/credit/types';
import { showToast } from '../../../../services/toast';
import { getErrorMessage } from '../../../../utils';
import { useStyles } from '../styles';
import { PackTile } from './PackTile';

export function TopUpSection(): ReactElement {
  const { t } = useTranslation(['credit', 'common']);
  const styles = useStyles();
  const isConnected = useConnectionStatus() === 'connected';
  const { data: catalogue, error, refetch } = usePacks(isConnected);
  const buyPack = useBuyPack();
  const hasPendingTopUp = useHasPendingTopUp();

  function announceOutcome(outcome: PurchaseOutcome): void {
    if (outcome === 'paid' || outcome === 'cancelled') {
      showToast(t(`topUp.${outcome}`));
    }
  }

  function renderPacks(): ReactElement {
    if (error && !isConnected) {
      return <Notice tone="warning" icon={WifiOff} message={t('offline')} />;
    }
    if (error) {
      return (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: () => refetch() }}
        />
      );
    }
    if (!catalogue) {
      return (
        <View
          accessible
          role="progressbar"
          aria-label={t('common:loading')}
          style={styles.packs}
        >
          {[...PACK_CENTS_BY_ID.keys()].map(id => (
            <View key={id} style={[styles.pack, styles.packSkeleton]} />
          ))}
        </View>
      );
    }
    if (catalogue.status !== 'available') {
      return <Notice message={t(`topUp.${catalogue.status}`)} />;
    }
    return (
      <View style={styles.packs}>
        {catalogue.packs.map(pack => (
          <PackTile
            key={pack.id}
            pack={pack}
            isBuying={buyPack.isPending && buyPack.variables === pack.id}
            disabled={buyPack.isPending}
            onPress={() =>
              buyPack.mutate(pack.id, { onSuccess: announceOutcome })
            }
          />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <SectionTitle>{t('topUp.title')}</SectionTitle>
      {renderPacks()}
      {buyPack.error && (
        <Notice tone="danger" message={getErrorMessage(buyPack.error)} />
      )}
      {buyPack.data === 'deferred' && (
        <Notice icon={Clock} message={t('topUp.deferred')} />
      )}
      {hasPendingTopUp && (
        <Notice
          tone="warning"
          icon={Clock}
          title={t('topUp.pendingTitle')}
          message={t('topUp.pending')}
        />
      )}
    </View>
  );
}
