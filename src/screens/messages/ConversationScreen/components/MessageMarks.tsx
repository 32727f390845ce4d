import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../../components';
import type { IconComponent } from '../../../../components';
import type {
  Message,
  MessageStatus,
  TransportName,
} from '../../../../modules/messages/types';
import { createStyles } from '../../../../theme';
import { formatTime } from '../../../../utils';
import { formatTimer } from '../../formatting';

interface MessageMarksProps {
  message: Message;
  transport: TransportName | null;
}

interface MarkProps {
  icon: IconComponent;
  label: string;
  tone?: 'muted' | 'danger';
}

const ICON_SIZE = 13;

const ICON_BY_TRANSPORT: Record<TransportName, IconComponent> = {
  encrypted: Lock,
  plain: LockOpen,
};

const ICON_BY_STATUS: Record<MessageStatus, IconComponent> = {
  sending: Clock,
  sent: Check,
  delivered: CheckCheck,
  failed: CircleAlert,
};

function Mark({ icon, label, tone = 'muted' }: MarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon icon={icon} size={ICON_SIZE} tone={tone} />
      <Text variant="meta" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function MessageMarks({
  message,
  transport,
}: MessageMarksProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const {
    deletedAt,
    editedAt,
    isIncomplete,
    isOutgoing,
    sentAt,
    status,
    timerMs,
  } = message;
  return (
    <View accessible style={[styles.marks, isOutgoing && styles.outgoing]}>
      <Text variant="meta" tone="muted" tabular>
        {formatTime(sentAt)}
      </Text>
      {transport && (
        <Mark
          icon={ICON_BY_TRANSPORT[transport]}
          label={t(`bubble.${transport}`)}
        />
      )}
      {timerMs !== null && (
        <Mark icon={Timer} label={formatTimer(timerMs, t)} />
      )}
      {editedAt !== null && <Mark icon={Pencil} label={t('bubble.edited')} />}
      {isIncomplete && (
        <Mark icon={CircleAlert} label={t('bubble.incomplete')} tone="danger" />
      )}
      {isOutgoing && deletedAt === null && (
        <Mark
          icon={ICON_BY_STATUS[status]}
          label={t(`status.${status}`)}
          tone={status === 'failed' ? 'danger' : 'muted'}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(theme => ({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.xs,
  },
  outgoing: { justifyContent: 'flex-end' },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
