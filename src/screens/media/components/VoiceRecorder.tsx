import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '../../../components';
import { useVoiceRecording } from '../../../modules/media/hooks';
import type { MediaFile } from '../../../modules/media/types';
import { createStyles, useTheme } from '../../../theme';
import { formatDurationMs } from '../formatting';
import { FailureNotice } from './FailureNotice';
import { Waveform } from './Waveform';

interface VoiceRecorderProps {
  personaId: string;
  onRecorded(file: MediaFile): void;
  /** Called after a recording is sent or discarded. */
  onClose(): void;
}

/** Android's recorder fails if it is stopped before it has written any audio. */
const MIN_DURATION_MS = 500;

/** Replaces the composer's row, and records for as long as it is mounted. */
export function VoiceRecorder({
  personaId,
  onRecorded,
  onClose,
}: VoiceRecorderProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { t } = useTranslation(['media', 'common']);
  const { durationMs, finish, isStarted, isStopped, levels, startError } =
    useVoiceRecording(personaId);

  if (startError) {
    return (
      <View style={styles.row}>
        <View style={styles.notice}>
          <FailureNotice error={startError} />
        </View>
        <IconButton
          icon={X}
          label={t('common:close')}
          variant="plain"
          onPress={onClose}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        <IconButton
          round
          icon={Trash}
          label={t('voice.discard')}
          disabled={finish.isPending}
          onPress={onClose}
        />
        {isStarted && !isStopped && <View style={styles.indicator} />}
        <Text role="timer" variant="row" tabular>
          {formatDurationMs(durationMs)}
        </Text>
        <Waveform levels={levels} colour={colours.text.accent} />
      </View>
      <IconButton
        round
        icon={ArrowUp}
        label={t('voice.send')}
        variant="inverse"
        size={52}
        disabled={durationMs < MIN_DURATION_MS || finish.isPending}
        onPress={() =>
          finish.mutate(undefined, {
            onSuccess: file => file && onRecorded(file),
            onSettled: onClose,
          })
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  notice: { flex: 1 },
  pill: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.xs,
    paddingEnd: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colours.background.muted,
  },
  indicator: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colours.danger.fill,
  },
}));
