import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components';
import type { MediaFile } from '../../../modules/media/types';
import type { PersonaNavigation } from '../../../navigation/types';
import { applyOpacity, createStyles } from '../../../theme';
import { formatDurationMs } from '../formatting';
import { ActionDisc } from './ActionDisc';
import { BUBBLE_WIDTH, useBubbleStyles } from './bubbleStyles';
import type { BubbleProps } from './bubbleStyles';
import { FileImage } from './FileImage';
import { useTransferAction } from './useTransferAction';

const GIF_WIDTH = 180;
const MAX_HEIGHT = 280;
const MIN_SIDE = 132;

/** Extreme shapes are cropped, so that the controls always fit. */
function getBubbleSize({ kind, width, height }: MediaFile): {
  width: number;
  height: number;
} {
  const aspectRatio = width && height ? width / height : 4 / 3;
  const fittedWidth = Math.min(
    kind === 'gif' ? GIF_WIDTH : BUBBLE_WIDTH,
    MAX_HEIGHT * aspectRatio,
  );
  return {
    width: Math.max(MIN_SIDE, fittedWidth),
    height: Math.max(MIN_SIDE, fittedWidth / aspectRatio),
  };
}

/** A photo, a GIF or the first frame of a video. */
export function PictureBubble({
  file,
  isOutgoing,
  onLongPress,
}: BubbleProps & { file: MediaFile }): ReactElement {
  const styles = useStyles();
  const bubbleStyles = useBubbleStyles();
  const { t } = useTranslation('media');
  const navigation = useNavigation<PersonaNavigation>();
  const transfer = useTransferAction(file);
  const isVideo = file.kind === 'video';
  const icon = transfer?.icon ?? (isVideo ? Play : null);
  const caption =
    transfer?.caption ??
    (file.durationMs ? formatDurationMs(file.durationMs) : null);
  const openViewer = (): void =>
    navigation.navigate('MediaViewer', { fileId: file.id });

  return (
    <Touchable
      aria-label={[t(`kinds.${file.kind}`), transfer?.label ?? caption]
        .filter(Boolean)
        .join(', ')}
      onPress={transfer?.onPress ?? openViewer}
      onLongPress={onLongPress}
      style={[
        isOutgoing ? bubbleStyles.outgoing : bubbleStyles.incoming,
        styles.bubble,
        getBubbleSize(file),
      ]}
    >
      <FileImage file={file} />
      {icon && (
        <ActionDisc
          icon={icon}
          ground="picture"
          progress={transfer?.progress}
        />
      )}
      {caption !== null && (
        <View style={styles.caption}>
          <Text variant="metaStrong" tone="onAccent" tabular numberOfLines={1}>
            {caption}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accent.tint,
  },
  caption: {
    position: 'absolute',
    top: spacing.sm,
    start: spacing.sm,
    maxWidth: '90%',
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colours.call.capsule, 0.6),
  },
}));
