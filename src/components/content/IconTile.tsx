import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import type { StatusTone } from '../../theme';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/Icon';

interface IconTileProps {
  icon: IconComponent;
  size?: number;
  tone?: StatusTone;
  round?: boolean;
}

export function IconTile({
  icon,
  size = 32,
  tone = 'accent',
  round = false,
}: IconTileProps): ReactElement {
  const { colours, radii } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: round ? radii.pill : radii.thumbnail,
          backgroundColor: colours[tone].tint,
        },
      ]}
    >
      <Icon icon={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
