import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Text } from '../../../components';
import { useDeviceViews } from '../../../hooks';
import { useMediaFile, usePlaintextUri } from '../../../modules/media/hooks';
import { useTheme } from '../../../theme';
import { getErrorMessage } from '../../../utils';
import { useStyles } from './styles';
import { ZoomableImage } from './ZoomableImage';

export function ViewerContent({ fileId }: { fileId: string }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { t } = useTranslation(['media', 'common']);
  const { VideoView } = useDeviceViews();
  const { data: file, error: fileError } = useMediaFile(fileId);
  const { uri, error: decryptionError } = usePlaintextUri(fileId);
  const [isUndecodable, setIsUndecodable] = useState(false);
  const error = fileError ?? decryptionError;
  const markUndecodable = (): void => setIsUndecodable(true);

  if (error || isUndecodable) {
    return (
      <Text role="alert" tone="onAccent" align="center" style={styles.message}>
        {error ? getErrorMessage(error) : t('viewer.failed')}
      </Text>
    );
  }
  if (!file || !uri) {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        size="large"
        color={colours.call.text}
      />
    );
  }
  return file.kind === 'video' ? (
    <VideoView uri={uri} onError={markUndecodable} />
  ) : (
    <ZoomableImage
      uri={uri}
      label={t(`kinds.${file.kind}`)}
      onError={markUndecodable}
    />
  );
}
