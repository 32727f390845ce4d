import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MONTHLY_FREE_MINUTES,
  MONTHLY_FREE_TEXTS,
} from '../../../../../common/limits';
import {
  Card,
  IconTile,
  ProgressMeter,
  SectionTitle,
  Text,
} from '../../../../components';
import type { Usage } from '../../../../modules/credit/types';
import { formatDateTime } from '../../../../utils';
import { useStyles } from '../styles';

const METERS = [
  {
    kind: 'text',
    icon: MessageCircle,
    field: 'textsUsed',
    total: MONTHLY_FREE_TEXTS,
  },
  {
    kind: 'call',
    icon: Phone,
    field: 'minutesUsed',
    total: MONTHLY_FREE_MINUTES,
  },
] as const;

export function AllowanceCard({ usage }: { usage: Usage }): ReactElement {
  const { t } = useTranslation('credit');
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionTitle>{t('allowance.title')}</SectionTitle>
      <Card style={styles.panel}>
        {METERS.map(({ kind, icon, field, total }) => {
          const used = usage[field];
          const tone = used >= total ? 'warning' : 'accent';
          return (
            <View key={kind} style={styles.row}>
              <IconTile icon={icon} size={32} tone={tone} />
              <View style={styles.fill}>
                <ProgressMeter
                  label={t(`allowance.${kind}`)}
                  value={used}
                  max={total}
                  valueLabel={t('allowance.used', { used, total })}
                  tone={tone}
                />
              </View>
            </View>
          );
        })}
        <Text variant="meta" tone="muted">
          {t('allowance.resets', { date: formatDateTime(usage.resetsAt) })}
        </Text>
      </Card>
    </View>
  );
}
