import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import { Avatar, Card, Icon, Text, Touchable } from '../../../components';
import type { CallEntry } from '../../../modules/calls/types';
import { useFormatMoney } from '../../../modules/credit/hooks';
import { useMediaFile } from '../../../modules/media/hooks';
import { formatDuration, formatListTimestamp } from '../../../utils';
import { VoicePlayer } from '../../media';
import { CallButton } from '../components/CallButton';
import { useRemoteName } from '../hooks';
import { useStyles } from './styles';

interface CallCardProps {
  call: CallEntry;
  onPress(event: GestureResponderEvent): void;
}

type Outcome =
  | 'incoming'
  | 'outgoing'
  | 'missed'
  | 'declined'
  | 'unanswered'
  | 'cancelled'
  | 'failed'
  | 'voicemail';

const DIRECTION_ICONS = { in: ArrowDownLeft, out: ArrowUpRight };

function getOutcome(call: CallEntry): Outcome {
  const isIncoming = call.direction === 'in';
  if (call.voicemailSeconds !== null) {
    return 'voicemail';
  }
  if (call.seconds > 0 || call.endReason === 'hungUp') {
    return isIncoming ? 'incoming' : 'outgoing';
  }
  if (call.endReason === 'declined') {
    return 'declined';
  }
  if (isIncoming) {
    return 'missed';
  }
  if (call.state === 'failed') {
    return 'failed';
  }
  return call.endReason === 'cancelled' ? 'cancelled' : 'unanswered';
}

function VoicemailPlayer({ fileId }: { fileId: string }): ReactElement | null {
  const { data: file } = useMediaFile(fileId);
  return file ? <VoicePlayer file={file} /> : null;
}

export function CallCard({ call, onPress }: CallCardProps): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const name = useRemoteName(call);
  const outcome = getOutcome(call);
  const tone =
    outcome === 'missed' || outcome === 'voicemail' ? 'danger' : 'muted';
  const details = [
    t(`history.${outcome}`),
    call.seconds > 0 && formatDuration(call.seconds),
    call.costCents > 0 && formatMoney(call.costCents),
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable onPress={onPress} style={styles.summary}>
          <Avatar name={call.remoteE164 ? name : ''} />
          <View style={styles.fill}>
            <Text variant="row" numberOfLines={1}>
              {name}
            </Text>
            <View style={styles.line}>
              <Icon
                icon={DIRECTION_ICONS[call.direction]}
                size={16}
                tone={tone}
              />
              <Text
                variant="label"
                tone={tone}
                numberOfLines={1}
                style={styles.fill}
              >
                {details.filter(Boolean).join(' · ')}
              </Text>
            </View>
          </View>
          <Text variant="meta" tone="muted">
            {formatListTimestamp(call.startedAt)}
          </Text>
        </Touchable>
        {call.remoteE164 ? (
          <CallButton e164={call.remoteE164} variant="plain" />
        ) : (
          <View style={styles.endPadding} />
        )}
      </View>
      {outcome === 'voicemail' && (
        <View style={styles.endPadding}>
          {call.voicemailFileId ? (
            <VoicemailPlayer fileId={call.voicemailFileId} />
          ) : (
            <Text variant="label" tone="muted">
              {t('history.voicemailPending')}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}
