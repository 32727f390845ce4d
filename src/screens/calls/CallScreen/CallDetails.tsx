import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countFreeUnits } from '../../../../common/charging';
import { SECOND_MS } from '../../../../common/clock';
import { formatNumber } from '../../../../common/dialling';
import { Icon, Notice, Text } from '../../../components';
import { useTickingTime } from '../../../modules/calls/hooks';
import type { LiveCall } from '../../../modules/calls/types';
import { useUsage } from '../../../modules/credit/hooks';
import { useIsUnlocked } from '../../../modules/lock/hooks';
import { formatDuration, formatMoney } from '../../../utils';
import { useApplyRemedy, useStatusText } from '../hooks';
import { useStyles } from './styles';

interface CallDetailsProps {
  call: LiveCall;
  title: string;
  /** Leaves room for the keypad. */
  isCompact: boolean;
  /** Called before another screen opens. */
  onLeave(): void;
}

function Balance(): ReactElement | null {
  const { t } = useTranslation('calls');
  const { data: usage } = useUsage();
  const isUnlocked = useIsUnlocked();
  if (!usage || !isUnlocked) {
    return null;
  }
  const count = countFreeUnits('call', usage);
  const amount = formatMoney(usage.creditCents, usage.currency);
  return (
    <Text variant="label" tone="muted" align="center" tabular>
      {t('screen.balance', { amount })}
      {count > 0 && ` · ${t('screen.freeMinutes', { count })}`}
    </Text>
  );
}

function CreditWarning({
  endsAt,
  onLeave,
}: { endsAt: number } & Pick<CallDetailsProps, 'onLeave'>): ReactElement {
  const { t } = useTranslation('calls');
  const applyRemedy = useApplyRemedy();
  const isUnlocked = useIsUnlocked();
  const topUpAction = {
    label: t('refusal.topUp'),
    onPress(): void {
      onLeave();
      applyRemedy({ name: 'topUp' });
    },
  };
  const remainingMs = Math.max(0, endsAt - useTickingTime());
  return (
    <Notice
      tone="warning"
      icon={Wallet}
      message={t('screen.creditEnds', {
        time: formatDuration(remainingMs / SECOND_MS),
      })}
      action={isUnlocked ? topUpAction : undefined}
    />
  );
}

export function CallDetails({
  call,
  title,
  isCompact,
  onLeave,
}: CallDetailsProps): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const statusText = useStatusText(call);
  const number = call.remoteE164 && formatNumber(call.remoteE164);
  const isEncrypted = call.type === 'app';
  return (
    <>
      <View style={styles.centred}>
        <Text
          role="heading"
          variant="heading2"
          align="center"
          numberOfLines={2}
        >
          {title}
        </Text>
        {!isCompact && number && number !== title ? (
          <Text tone="muted" tabular>
            {number}
          </Text>
        ) : null}
        <Text
          variant="row"
          align="center"
          tabular
          aria-live={call.phase === 'active' ? 'off' : 'polite'}
        >
          {statusText}
        </Text>
      </View>
      <View style={styles.centred}>
        {!isCompact && (
          <View style={styles.inline}>
            <Icon icon={isEncrypted ? Lock : LockOpen} size={16} tone="muted" />
            <Text variant="label" tone="muted">
              {t(isEncrypted ? 'screen.encrypted' : 'screen.plain')}
            </Text>
          </View>
        )}
        {!isEncrypted && <Balance />}
      </View>
      {call.creditEndsAt !== null && call.phase !== 'ended' && (
        <CreditWarning endsAt={call.creditEndsAt} onLeave={onLeave} />
      )}
    </>
  );
}
