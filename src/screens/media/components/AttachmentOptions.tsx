import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import type { IconComponent } from '../../../components';
import type { FileSource } from '../../../modules/media/hooks';
import { createStyles } from '../../../theme';
import { KIND_ICONS } from './kindIcons';

export type AttachmentOption = FileSource | 'gif' | 'location';

interface AttachmentOptionsProps {
  options: AttachmentOption[];
  onSelect(option: AttachmentOption): void;
}

const OPTION_ICONS: Record<AttachmentOption, IconComponent> = {
  cameraPhoto: Camera,
  cameraVideo: KIND_ICONS.video,
  documents: KIND_ICONS.document,
  gif: KIND_ICONS.gif,
  library: KIND_ICONS.photo,
  location: MapPin,
};

export function AttachmentOptions({
  options,
  onSelect,
}: AttachmentOptionsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('media');
  return (
    <>
      <View style={styles.grid}>
        {options.map(option => (
          <Touchable
            key={option}
            onPress={() => onSelect(option)}
            style={[styles.tile, options.length === 4 && styles.halfWidth]}
          >
            <Icon icon={OPTION_ICONS[option]} size={32} tone="accent" />
            <Text variant="labelStrong" align="center">
              {t(`sheet.${option}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.footnote}>
        <Icon icon={ShieldCheck} size={18} tone="muted" />
        <Text variant="meta" tone="muted" style={styles.footnoteText}>
          {t('sheet.privacy')}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.menu,
    backgroundColor: colours.background.muted,
  },
  halfWidth: { flexBasis: '45%' },
  footnote: { flexDirection: 'row', gap: spacing.sm },
  footnoteText: { flex: 1 },
}));
