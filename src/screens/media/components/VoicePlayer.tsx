import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SECOND_MS } from '../../../../common/clock';
import { decodeBase64 } from '../../../../common/encoding';
import { Text, Touchable } from '../../../components';
import { usePlayback, useStopSound } from '../../../modules/media/hooks';
import type { MediaFile } from '../../../modules/media/types';
import { createStyles, useTheme } from '../../../theme';
import { formatDurationMs } from '../formatting';
import { ActionDisc } from './ActionDisc';
import type { BubbleProps } from './bubbleStyles';
import { Waveform } from './Waveform';

interface VoicePlayerProps extends Pick<BubbleProps, 'onLongPress'> {
  file: MediaFile;
  /** For use on the accent colour. */
  onAccent?: boolean;
}

const SEEK_STEP_MS = 5 * SECOND_MS;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function VoicePlayer({
  file,
  onAccent = false,
  onLongPress,
}: VoicePlayerProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const stopSound = useStopSound();
  const { isPlaying, positionMs, play, pause } = usePlayback(file.id);
  const track = useRef({ width: 1, pressX: 0 }).current;
  const durationMs = file.durationMs ?? 0;
  const elapsedMs = positionMs ?? 0;
  const levels = Array.from(
    decodeBase64(file.waveform ?? ''),
    byte => byte / 255,
  );

  const seekTo = (targetMs: number): void =>
    play(Math.min(Math.max(targetMs, 0), durationMs));

  useEffect(() => {
    const subscriptions = (['blur', 'beforeRemove'] as const).map(eventName =>
      navigation.addListener(eventName, () => stopSound()),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [navigation, stopSound]);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t(isPlaying ? 'voice.pause' : 'voice.play')}
        onPress={() => (isPlaying ? pause() : play())}
        onLongPress={onLongPress}
      >
        <ActionDisc
          icon={isPlaying ? Pause : Play}
          ground={onAccent ? 'accent' : 'tint'}
        />
      </Touchable>
      <Touchable
        accessibilityRole="adjustable"
        aria-label={t('voice.position')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationMs / SECOND_MS)}
        aria-valuenow={Math.floor(Math.min(elapsedMs, durationMs) / SECOND_MS)}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekTo(
            elapsedMs +
              (actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS),
          )
        }
        onLayout={event => (track.width = event.nativeEvent.layout.width)}
        onPressIn={event => (track.pressX = event.nativeEvent.locationX ?? 0)}
        onPress={() => seekTo((track.pressX / track.width) * durationMs)}
        onLongPress={onLongPress}
        style={styles.track}
      >
        <Waveform
          levels={levels}
          colour={colours.text[onAccent ? 'onAccent' : 'accent']}
          progress={
            positionMs !== null && durationMs > 0 ? positionMs / durationMs : 1
          }
        />
      </Touchable>
      <Text
        variant="metaStrong"
        tone={onAccent ? 'onAccent' : 'primary'}
        tabular
      >
        {formatDurationMs(positionMs ?? durationMs)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  track: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
  },
}));
