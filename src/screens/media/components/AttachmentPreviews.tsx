import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, Touchable } from '../../../components';
import { useDiscardFile } from '../../../modules/media/hooks';
import type { MediaFile } from '../../../modules/media/types';
import { createStyles } from '../../../theme';
import { FileImage } from './FileImage';

interface AttachmentPreviewsProps {
  files: MediaFile[];
  onRemove(file: MediaFile): void;
}

const TILE_SIZE = 56;
const BADGE_SIZE = 20;

export function AttachmentPreviews({
  files,
  onRemove,
}: AttachmentPreviewsProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('media');
  const discardFile = useDiscardFile();
  if (files.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {files.map(file => (
        <Touchable
          key={file.id}
          aria-label={t('remove', { name: file.name })}
          onPress={() => {
            onRemove(file);
            discardFile.mutate(file.id);
          }}
          style={styles.tile}
        >
          <FileImage small file={file} />
          <View style={styles.badge}>
            <Icon icon={X} size={14} tone="inverse" />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  list: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'flex-end',
    padding: 3,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.background.inverse,
  },
}));
