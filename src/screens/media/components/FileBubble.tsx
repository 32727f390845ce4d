import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { useOpenFile } from '../../../modules/media/hooks';
import type { MediaFile } from '../../../modules/media/types';
import { createStyles } from '../../../theme';
import { formatByteSize } from '../../../utils';
import { ActionDisc } from './ActionDisc';
import { BUBBLE_WIDTH, useBubbleStyles } from './bubbleStyles';
import type { BubbleProps } from './bubbleStyles';
import { KIND_ICONS } from './kindIcons';
import { useTransferAction } from './useTransferAction';
import { VoicePlayer } from './VoicePlayer';

/** A voice note or a document. */
export function FileBubble({
  file,
  isOutgoing,
  onLongPress,
}: BubbleProps & { file: MediaFile }): ReactElement {
  const styles = useStyles();
  const bubbleStyles = useBubbleStyles();
  const { t } = useTranslation('media');
  const openFile = useOpenFile();
  const transfer = useTransferAction(file);
  const style = [
    isOutgoing ? bubbleStyles.outgoing : bubbleStyles.incoming,
    styles.bubble,
  ];

  if (file.kind === 'voice' && !transfer) {
    return (
      <View style={style}>
        <VoicePlayer
          file={file}
          onAccent={isOutgoing}
          onLongPress={onLongPress}
        />
      </View>
    );
  }
  const title = file.kind === 'voice' ? t('kinds.voice') : file.name;
  const caption = transfer?.caption ?? formatByteSize(file.sizeBytes);
  return (
    <Touchable
      aria-label={`${title}, ${transfer?.label ?? caption}`}
      onPress={transfer?.onPress ?? (() => openFile.mutate(file.id))}
      onLongPress={onLongPress}
      style={style}
    >
      <ActionDisc
        icon={transfer?.icon ?? KIND_ICONS[file.kind]}
        ground={isOutgoing ? 'accent' : 'tint'}
        progress={transfer?.progress}
      />
      <View style={styles.texts}>
        <Text
          variant="row"
          tone={isOutgoing ? 'onAccent' : 'primary'}
          numberOfLines={1}
        >
          {title}
        </Text>
        <Text variant="meta" tone={isOutgoing ? 'onAccent' : 'muted'} tabular>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  bubble: {
    width: BUBBLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingEnd: 14,
  },
  texts: { flex: 1 },
}));
