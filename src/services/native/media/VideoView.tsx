import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { Text } from '../../../components';
import { useLiveCall } from '../../../modules/calls/hooks';
import { useConcealmentStore } from '../../../store/concealment.store';
import type { VideoViewProps } from '../../device/mediaViews';

export function VideoView({ uri, onError }: VideoViewProps): ReactNode {
  const { t } = useTranslation('errors');
  const hasCall = useLiveCall() !== null;
  const isConcealed = useConcealmentStore(state => state.isConcealed);
  const [wasInterrupted, setWasInterrupted] = useState(false);
  if ((hasCall || isConcealed) && !wasInterrupted) {
    setWasInterrupted(true);
  }

  // On iOS even a paused player sets the audio session to playback, which has no input.
  if (hasCall) {
    return (
      <Text role="alert" tone="onAccent" align="center">
        {t('CALL_IN_PROGRESS')}
      </Text>
    );
  }
  // The player resumes in the foreground, and would be audible under the app lock.
  if (isConcealed) {
    return null;
  }
  return (
    <Video
      controls
      source={{ uri }}
      paused={wasInterrupted}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      allowsExternalPlayback={false}
      onError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
