import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../../../../common/dialling';
import { Avatar, Badge, Card, Icon, Text } from '../../../../components';
import type { IconComponent } from '../../../../components';
import type { Persona } from '../../../../modules/personas/types';
import { createStyles } from '../../../../theme';
import { formatDate, formatDateTime } from '../../../../utils';
import { formatAddress } from '../../formatAddress';

interface PersonaCardProps {
  persona: Persona;
  unreadCount: number;
  onPress(): void;
}

interface DetailRowProps {
  icon: IconComponent;
  text: string;
  tone: 'primary' | 'muted' | 'warning';
}

function DetailRow({ icon, text, tone }: DetailRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.detail, tone === 'warning' && styles.warning]}>
      <Icon icon={icon} size={16} tone={tone === 'primary' ? 'accent' : tone} />
      <Text
        variant={tone === 'warning' ? 'labelStrong' : 'label'}
        tone={tone}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

/** Render it inside the persona's `AccentProvider`. */
export function PersonaCard({
  persona,
  unreadCount,
  onPress,
}: PersonaCardProps): ReactElement {
  const { t } = useTranslation('personas');
  const styles = useStyles();
  const { name, note, colour, number, address, expiresAt, status } = persona;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <Avatar name={name} colour={colour} size={44} />
        <View style={styles.text}>
          <Text variant="subhead" numberOfLines={2}>
            {name}
          </Text>
          {note !== '' && (
            <Text variant="label" tone="muted" numberOfLines={1}>
              {note}
            </Text>
          )}
        </View>
        {unreadCount > 0 ? (
          <Badge count={unreadCount} />
        ) : (
          <Icon icon={ChevronRight} size={20} tone="muted" />
        )}
      </View>
      <View style={styles.details}>
        <DetailRow
          icon={Phone}
          text={number ? formatNumber(number.e164) : t('list.noNumber')}
          tone={number ? 'primary' : 'muted'}
        />
        <DetailRow
          icon={AtSign}
          text={address ? formatAddress(address.address) : t('list.noAddress')}
          tone={address ? 'primary' : 'muted'}
        />
        {status === 'active' && expiresAt !== null && (
          <DetailRow
            icon={CalendarX}
            tone="primary"
            text={t('until', { date: formatDate(expiresAt) })}
          />
        )}
      </View>
      {address?.status === 'expiring' && address.expiresAt !== null && (
        <DetailRow
          icon={Hourglass}
          tone="warning"
          text={t('list.addressExpiring', {
            date: formatDateTime(address.expiresAt),
          })}
        />
      )}
      {status === 'expiring' && expiresAt !== null && (
        <DetailRow
          icon={CalendarX}
          tone="warning"
          text={t('list.personaExpiring', { date: formatDateTime(expiresAt) })}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(theme => ({
  card: { paddingVertical: 6, paddingHorizontal: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  text: { flex: 1 },
  details: {
    gap: 6,
    padding: 12,
    borderRadius: theme.radii.menu,
    backgroundColor: theme.colours.accent.tint,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  warning: {
    paddingHorizontal: 12,
    paddingTop: theme.spacing.sm,
    paddingBottom: 2,
  },
}));
