import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text } from '../../../../components';
import type { IconComponent } from '../../../../components';
import { createStyles } from '../../../../theme';

interface ComposerHeadingProps {
  icon: IconComponent;
  title: string;
  text: string;
  onCancel(): void;
}

/** Names the message that is being answered or edited. */
export function ComposerHeading({
  icon,
  title,
  text,
  onCancel,
}: ComposerHeadingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Icon icon={icon} size={20} tone="accent" />
      <View style={styles.texts}>
        <Text variant="labelStrong" tone="accent" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="meta" tone="muted" numberOfLines={3}>
          {text}
        </Text>
      </View>
      <IconButton
        icon={X}
        label={t('cancel')}
        variant="plain"
        size={44}
        onPress={onCancel}
      />
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.xs,
    marginBottom: 0,
    paddingStart: 12,
    borderRadius: radii.card,
    backgroundColor: colours.background.surface,
  },
  texts: { flex: 1, paddingStart: spacing.sm, paddingVertical: spacing.sm },
}));
