import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccentProvider, createStyles, useTheme } from '../../theme';
import { getInitials } from '../../utils';
import { GradientFill } from '../primitives/GradientFill';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface AvatarProps {
  name?: string;
  /** Shown when `name` has no letters. */
  icon?: IconComponent;
  /** Defaults to the current accent. */
  colour?: string;
  size?: number;
}

const FONT_SIZE_RATIO = 0.38;

export function Avatar({
  name = '',
  icon = UserRound,
  colour,
  size = 44,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme().colours;
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colour ?? accent.fill },
      ]}
    >
      <AccentProvider colour={colour}>
        <GradientFill />
      </AccentProvider>
      {initials ? (
        <Text
          variant="subhead"
          tone="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={icon} size={size / 2} tone="onAccent" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
}));
