import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

type ContentPadding = { paddingHorizontal: number; paddingBottom: number };

/** Returns the distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/**
 * Returns a `contentContainerStyle` that centres content at its maximum width and clears the
 * tab bar, or the home bar on a screen without tabs.
 */
export function useContentPadding(): ContentPadding {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const coveredHeight = hasTabBar ? tabBarOffset + sizes.tabBar : insets.bottom;

  return {
    paddingHorizontal: Math.max(spacing.lg, (width - sizes.maxContentWidth) / 2),
    paddingBottom: coveredHeight + spacing.lg,
  };
}
