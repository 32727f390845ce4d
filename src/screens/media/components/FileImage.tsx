import { useState } from 'react';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components';
import { usePlaintextUri } from '../../../modules/media/hooks';
import type { MediaFile } from '../../../modules/media/types';
import { createStyles } from '../../../theme';
import { KIND_ICONS } from './kindIcons';

interface FileImageProps {
  file: MediaFile;
  /** Skips decrypting the picture if it has a thumbnail. */
  small?: boolean;
}

/** Larger pictures show only their thumbnail until they are opened. */
const MAX_INLINE_BYTES = 8 * 2 ** 20;

/** Hides a stranger's unwanted picture until the user downloads it. */
const PREVIEW_BLUR_RADIUS = 20;

/** Fills its parent with the best of the picture, its thumbnail and an icon. */
export function FileImage({
  file,
  small = false,
}: FileImageProps): ReactElement {
  const styles = useStyles();
  const isPicture = file.kind === 'photo' || file.kind === 'gif';
  const prefersThumbnail =
    file.thumbnail !== null && (small || file.sizeBytes > MAX_INLINE_BYTES);
  const { uri } = usePlaintextUri(
    isPicture && file.state === 'stored' && !prefersThumbnail ? file.id : null,
  );
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  // The icon and the opaque thumbnail would show through a transparent picture.
  const isLoaded = loadedUri === uri;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.placeholder]}>
      {!isLoaded && (small || (isPicture && file.state === 'stored')) && (
        <Icon icon={KIND_ICONS[file.kind]} tone="accent" />
      )}
      {!isLoaded && file.thumbnail !== null && (
        <Image
          source={{ uri: `data:image/jpeg;base64,${file.thumbnail}` }}
          blurRadius={file.state === 'stored' ? 0 : PREVIEW_BLUR_RADIUS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri !== undefined && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onLoad={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accent.tint,
  },
}));
