import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, Text } from '../../../../components';
import { useFormatMoney } from '../../../../modules/credit/hooks';
import type { HistoryItem } from '../../../../modules/credit/types';
import { formatDayLabel, formatTime } from '../../../../utils';

const ICONS = { text: MessageCircle, call: Phone, topUp: Plus };
const TOP_UP_TONES = {
  paid: 'success',
  pending: 'warning',
  failed: 'danger',
} as const;

export function HistoryCard({ item }: { item: HistoryItem }): ReactElement {
  const { t } = useTranslation('credit');
  const formatMoney = useFormatMoney();
  const tone = item.kind === 'topUp' ? TOP_UP_TONES[item.status] : undefined;

  function formatAmount(): string {
    if (item.kind !== 'topUp') {
      return item.costCents > 0
        ? `−${formatMoney(item.costCents)}`
        : t('history.free');
    }
    return item.status === 'paid'
      ? `+${formatMoney(item.amountCents ?? 0)}`
      : t(`history.${item.status}`);
  }

  return (
    <ListCard
      title={
        item.kind === 'topUp'
          ? t('history.topUp')
          : t(`history.${item.kind}`, { count: item.unitCount })
      }
      subtitle={`${formatDayLabel(item.createdAt)}, ${formatTime(item.createdAt)}`}
      leading={<IconTile icon={ICONS[item.kind]} size={32} tone={tone} />}
      trailing={
        <Text variant="row" tone={tone} tabular>
          {formatAmount()}
        </Text>
      }
    />
  );
}
