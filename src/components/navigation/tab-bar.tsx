import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { TabButton } from '@/components/navigation/tab-button';
import type { IconName } from '@/components/ui/icon';
import { useContentPadding, useTabBarOffset } from '@/components/ui/use-content-padding';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const iconsByRoute: Record<string, { selected: IconName; unselected: IconName }> = {
  index: { selected: 'home', unselected: 'home-outline' },
  map: { selected: 'map', unselected: 'map-outline' },
  pack: { selected: 'paw', unselected: 'paw-outline' },
  search: { selected: 'search', unselected: 'search-outline' },
  messages: { selected: 'chatbubbles', unselected: 'chatbubbles-outline' },
  more: {
    selected: 'ellipsis-horizontal-circle',
    unselected: 'ellipsis-horizontal-circle-outline',
  },
};

/** `Tabs` calls its `tabBar` prop as a plain function, so that prop must render this as JSX. */
export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { colors, shadows } = useTheme();
  const { paddingHorizontal } = useContentPadding();
  const bottom = useTabBarOffset();
  // Tabs are as wide as their labels need, so the indicator follows their measured layouts.
  const [layouts, setLayouts] = useState<Partial<Record<number, LayoutRectangle>>>({});
  const selectedLayout = layouts[state.index];

  function selectTab(index: number): void {
    const route = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        styles.bar,
        { bottom, left: paddingHorizontal, right: paddingHorizontal },
        { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadows.floating },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {selectedLayout && <TabIndicator x={selectedLayout.x} width={selectedLayout.width} />}
        {state.routes.map((route, index) => {
          const { title, tabBarBadge } = descriptors[route.key].options;
          const icons = iconsByRoute[route.name];
          const selected = index === state.index;
          return (
            <TabButton
              key={route.key}
              label={title ?? route.name}
              icon={selected ? icons.selected : icons.unselected}
              badge={tabBarBadge}
              selected={selected}
              onPress={() => selectTab(index)}
              onLayout={(layout) => setLayouts((current) => ({ ...current, [index]: layout }))}
            />
          );
        })}
      </View>
    </View>
  );
}

function TabIndicator({ x, width }: { x: number; width: number }): ReactNode {
  const { colors } = useTheme();
  const slideStyle = useAnimatedStyle(() => ({
    width: withSpring(width),
    transform: [{ translateX: withSpring(x) }],
  }));

  return (
    <Animated.View
      style={[styles.indicator, { backgroundColor: colors.primaryTint }, slideStyle]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    height: sizes.tabBar,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  indicator: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: radii.pill },
});
