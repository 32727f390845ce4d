import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Touchable } from '../../../../components';
import type { IconComponent } from '../../../../components';
import { createStyles } from '../../../../theme';
import { FORMATS } from '../editorDocument';
import type { Format } from '../editorDocument';

interface FormatToolbarProps {
  activeFormats: Format[];
  onToggleFormat(format: Format): void;
  onAddLink(): void;
  onAttach(): void;
}

const FORMAT_ICONS: Record<Format, IconComponent> = {
  bold: Bold,
  italic: Italic,
  insertUnorderedList: List,
  insertOrderedList: ListOrdered,
};

export function FormatToolbar({
  activeFormats,
  onToggleFormat,
  onAddLink,
  onAttach,
}: FormatToolbarProps): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton
        round
        size={44}
        icon={Paperclip}
        label={t('composer.attach')}
        onPress={onAttach}
      />
      {FORMATS.map(format => {
        const isActive = activeFormats.includes(format);
        return (
          <Touchable
            key={format}
            role="checkbox"
            aria-checked={isActive}
            aria-label={t(`format.${format}`)}
            onPress={() => onToggleFormat(format)}
            style={[styles.toggle, isActive && styles.active]}
          >
            <Icon
              icon={FORMAT_ICONS[format]}
              tone={isActive ? 'onAccent' : 'muted'}
            />
          </Touchable>
        );
      })}
      <IconButton
        variant="plain"
        size={44}
        icon={Link}
        label={t('format.link')}
        onPress={onAddLink}
      />
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, sizes, spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: spacing.md,
    marginVertical: spacing.sm,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colours.background.muted,
  },
  toggle: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  active: { backgroundColor: colours.accent.fill },
}));
