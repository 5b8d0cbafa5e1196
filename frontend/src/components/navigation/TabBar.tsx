import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import type { TabParamList } from '../../navigation/types';
import {
  fontFamily,
  radius,
  size,
  spacing,
  useLayout,
  useTheme,
} from '../../theme';
import { Icon, Text, type IconName } from '../common';

const TABS: Record<keyof TabParamList, { label: string; icon: IconName }> = {
  Dashboard: { label: 'Home', icon: 'home' },
  Usage: { label: 'Usage', icon: 'chart-bar' },
  Cycle: { label: 'Cycle', icon: 'autorenew' },
  Events: { label: 'Events', icon: 'history' },
  Settings: { label: 'Settings', icon: 'cog' },
};

const RAIL_WIDTH = 92;

/** iOS has no trait for `tablist`, and Android throws on `tabbar`. */
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** A bottom bar on a phone and a rail on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const railStyle = {
    width: RAIL_WIDTH + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top + size.header - spacing.sm,
    borderRightWidth: 1,
  };
  const barStyle = {
    flexDirection: 'row',
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    borderTopWidth: 1,
  } as const;

  return (
    <View
      collapsable={false}
      accessibilityRole={BAR_ROLE}
      style={[
        isTablet ? railStyle : barStyle,
        { backgroundColor: colors.card, borderColor: colors.outline },
      ]}
    >
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={[styles.tab, isTablet ? styles.railTab : styles.barTab]}
          >
            {({ pressed }) => (
              <>
                <View
                  collapsable={false}
                  style={[
                    styles.pill,
                    pressed && { backgroundColor: colors.pressed },
                    isSelected && { backgroundColor: colors.primary },
                  ]}
                >
                  <Icon
                    name={icon}
                    color={isSelected ? 'onPrimary' : 'muted'}
                  />
                </View>
                <Text
                  variant="small"
                  color={isSelected ? 'text' : 'muted'}
                  maxFontSizeMultiplier={1.25}
                  style={isSelected && { fontFamily: fontFamily.semiBold }}
                >
                  {label}
                </Text>
              </>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  barTab: { flex: 1 },
  railTab: { marginBottom: spacing.xs },
  pill: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
