import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/app-text';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const SLIDE_DURATION_MS = 220;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export type SheetPanelProps = {
  visible: boolean;
  title: string;
  message?: string;
  /** Shown above the title, such as the mascot or an avatar. */
  illustration?: ReactNode;
  /** Asks the owner of `visible` to close: the backdrop, a drag down or Android's back button. */
  onClose: () => void;
  onHidden: () => void;
  children: ReactNode;
};

export function SheetPanel({
  visible,
  title,
  message,
  illustration,
  onClose,
  onHidden,
  children,
}: SheetPanelProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const panelHeight = useSharedValue(windowHeight);
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  const notifyHidden = useEffectEvent(onHidden);
  useEffect(() => {
    progress.set(
      withTiming(visible ? 1 : 0, {
        duration: SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
    if (visible) return;
    const timer = setTimeout(() => notifyHidden(), SLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visible, progress]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragDistance.get() }],
  }));

  return (
    <View onAccessibilityEscape={onClose} style={styles.fill}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[styles.closeArea, { minHeight: insets.top + sizes.touchTarget }]}
        />
        <Animated.View
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
          style={[styles.panel, { backgroundColor: colors.card }, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <View style={styles.header}>
              {illustration ? <View style={styles.illustration}>{illustration}</View> : null}
              <AppText role="heading" variant={illustration ? 'display' : 'title'} align="center">
                {title}
              </AppText>
              {message ? (
                <AppText variant="callout" color="textSecondary" align="center">
                  {message}
                </AppText>
              ) : null}
            </View>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      {/* Absorbs taps while the panel slides out, so that a double tap acts once. */}
      {!visible && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closeArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  handleArea: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.lg },
  handle: { width: 40, height: 5, borderRadius: radii.pill },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  illustration: { alignItems: 'center' },
});
