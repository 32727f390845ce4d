import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import { Avatar, Card, Icon, Text, Touchable } from '../../../components';
import type { CallEntry } from '../../../modules/calls/types';
import { useIsBlocked } from '../../../modules/contacts/hooks';
import { useFormatMoney } from '../../../modules/credit/hooks';
import { useMediaFile } from '../../../modules/media/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { formatDuration, formatListTimestamp } from '../../../utils';
import { VoicePlayer } from '../../media';
import { CallButton } from '../components/CallButton';
import { useRemoteName } from '../hooks';
import { useStyles } from './styles';

interface CallCardProps {
  call: CallEntry;
  onPress(event: GestureResponderEvent): void;
  /** Called in place of dialling if `call` used a number that the persona no longer has. */
  onConfirmCallBack(remoteE164: string): void;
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

export function CallCard({
  call,
  onPress,
  onConfirmCallBack,
}: CallCardProps): ReactElement {
  const { t } = useTranslation(['calls', 'contacts']);
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const name = useRemoteName(call);
  const { remoteE164 } = call;
  const usesCurrentNumber = useActivePersona().number?.lineId === call.lineId;
  const isBlocked = useIsBlocked(call.personaId, remoteE164 ?? '');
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
            <Text variant="row" numberOfLines={2}>
              {name}
            </Text>
            <View style={styles.line}>
              <Icon
                icon={DIRECTION_ICONS[call.direction]}
                size={16}
                tone={tone}
              />
              <Text variant="label" tone={tone} style={styles.fill}>
                {details.filter(Boolean).join(' · ')}
              </Text>
              <Text variant="meta" tone="muted">
                {formatListTimestamp(call.startedAt)}
              </Text>
            </View>
          </View>
        </Touchable>
        <View style={styles.action}>
          {isBlocked && (
            <View accessible role="img" aria-label={t('contacts:block.status')}>
              <Icon icon={Ban} size={20} tone="muted" />
            </View>
          )}
          {remoteE164 ? (
            <CallButton
              e164={remoteE164}
              variant="plain"
              onPress={
                usesCurrentNumber
                  ? undefined
                  : () => onConfirmCallBack(remoteE164)
              }
            />
          ) : null}
        </View>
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
