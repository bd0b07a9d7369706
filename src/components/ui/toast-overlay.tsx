import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { dismissToast, useToastStore } from '@/store/toast-store';

/** Draws the current toast below the header, where it leaves the WAG switch uncovered. */
export function ToastOverlay(): ReactNode {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  const { id, message, action } = toast;

  return (
    <View style={[styles.overlay, { top: insets.top + sizes.header }]}>
      <Animated.View
        key={id}
        role="status"
        entering={FadeInUp.duration(180)}
        style={[
          styles.toast,
          action ? styles.withAction : styles.withoutAction,
          { backgroundColor: colors.text, boxShadow: shadows.floating },
        ]}
      >
        <AppText
          variant="calloutStrong"
          color="textInverse"
          accessibilityRole="text"
          suppressHighlighting
          onPress={action && dismissToast}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Button
            compact
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            style={styles.action}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  withAction: { paddingRight: spacing.md },
  // Taps pass through to the content below.
  withoutAction: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.xs },
  action: { maxWidth: 160, paddingHorizontal: spacing.md, borderRadius: radii.lg },
});
