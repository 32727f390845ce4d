import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, Touchable } from '../../../components';
import { useMediaFile } from '../../../modules/media/hooks';
import { createStyles } from '../../../theme';
import { BUBBLE_WIDTH, useBubbleStyles } from './bubbleStyles';
import type { BubbleProps } from './bubbleStyles';
import { FileBubble } from './FileBubble';
import { PictureBubble } from './PictureBubble';

interface MediaBubbleProps extends BubbleProps {
  fileId: string;
  /** Sizes the placeholder while the file's row loads. */
  kind?: string;
}

const isPicture = (kind?: string): boolean =>
  kind === 'photo' || kind === 'video' || kind === 'gif';

export function MediaBubble({
  fileId,
  kind,
  ...bubbleProps
}: MediaBubbleProps): ReactElement {
  const styles = useStyles();
  const bubbleStyles = useBubbleStyles();
  const { t } = useTranslation(['media', 'common']);
  const { data: file, isError } = useMediaFile(fileId);

  if (!file) {
    return (
      <Touchable
        aria-label={isError ? t('unavailable') : t('common:loading')}
        onLongPress={bubbleProps.onLongPress}
        style={[
          bubbleProps.isOutgoing
            ? bubbleStyles.outgoing
            : bubbleStyles.incoming,
          styles.placeholder,
          isPicture(kind) && styles.picturePlaceholder,
        ]}
      >
        {isError && (
          <Text variant="label" tone="muted">
            {t('unavailable')}
          </Text>
        )}
      </Touchable>
    );
  }
  return isPicture(file.kind) ? (
    <PictureBubble {...bubbleProps} file={file} />
  ) : (
    <FileBubble {...bubbleProps} file={file} />
  );
}

const useStyles = createStyles(({ colours }) => ({
  picturePlaceholder: { minHeight: 180 },
  placeholder: {
    width: BUBBLE_WIDTH,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.background.muted,
  },
}));
