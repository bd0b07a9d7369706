import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { BackButton } from '@/components/ui/back-button';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { MAX_FIXED_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const FADE_DURATION_MS = 150;

type ProfileTopBarProps = {
  /** While it is null, the bar is transparent and its buttons float on the picture. */
  title: string | null;
  action: ReactNode;
};

export function ProfileTopBar({ title, action }: ProfileTopBarProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useContentPadding();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(title === null ? 0 : 1, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View style={[styles.bar, { paddingTop: insets.top, paddingHorizontal }]}>
      {/* Keeps the status bar legible on any photo. */}
      <LinearGradient
        colors={[colors.background, `${colors.background}00`]}
        style={[styles.backdrop, { height: 1.5 * insets.top }]}
      />
      <Animated.View style={[styles.backdrop, { backgroundColor: colors.background }, fadeStyle]} />
      <View style={styles.row}>
        <BackButton />
        {title !== null && (
          <AppText
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={styles.action}>{action}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  backdrop: { position: 'absolute', inset: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    height: sizes.header,
  },
  title: { flexShrink: 1 },
  action: { minWidth: sizes.touchTarget },
});
