import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE, useTheme } from '../../theme';
import { Badge } from '../content/Badge';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface TabProps {
  options: BottomTabNavigationOptions;
  isFocused: boolean;
  onPress(): void;
}

const BAR_HEIGHT = 63;
const ICON_SIZE = 24;

function Tab({ options, isFocused, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours } = useTheme();
  const tone = isFocused ? 'accent' : 'muted';
  const count = Number(options.tabBarBadge ?? 0);
  const label =
    count > 0 ? `${options.title}, ${t('unread', { count })}` : options.title;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isFocused && styles.focusedIndicator]}>
        {options.tabBarIcon?.({
          focused: isFocused,
          color: colours.text[tone],
          size: ICON_SIZE,
        })}
        <View style={styles.badge}>
          <Badge count={count} />
        </View>
      </View>
      <Text
        variant="tab"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {options.title}
      </Text>
    </Touchable>
  );
}

function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(index: number): void {
    const route = state.routes[index];
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isFocused={index === state.index}
          onPress={() => selectTab(index)}
        />
      ))}
    </View>
  );
}

/** For a navigator's `tabBar`. Reads the options `title`, `tabBarIcon` and `tabBarBadge`. */
export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function createTabIcon(
  icon: IconComponent,
): BottomTabNavigationOptions['tabBarIcon'] {
  return ({ color, size }) => <Icon icon={icon} colour={color} size={size} />;
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colours.background.surface,
  },
  tab: {
    flex: 1,
    minHeight: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radii.menu,
  },
  focusedIndicator: { backgroundColor: colours.accent.tint },
  badge: { position: 'absolute', top: -4, right: 0 },
}));
