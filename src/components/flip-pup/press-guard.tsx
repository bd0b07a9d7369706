import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentPadding } from '@/components/ui/use-content-padding';
import { sizes, spacing } from '@/constants/theme';

export const DOUBLE_TAP_INTERVAL_MS = 300;
const BUTTON_AREA_HEIGHT = 2 * sizes.control + spacing.md;

/**
 * Covers the buttons at the bottom of the screen for `DOUBLE_TAP_INTERVAL_MS` after it mounts.
 * Key it by what those buttons act on, so that a press meant for their previous target is ignored.
 */
export function PressGuard(): ReactNode {
  const { paddingBottom } = useContentPadding();
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isActive && (
      <View
        testID="press-guard"
        collapsable={false}
        style={[styles.guard, { bottom: paddingBottom }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', left: 0, right: 0, height: BUTTON_AREA_HEIGHT },
});
