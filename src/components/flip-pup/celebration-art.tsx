import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import type { DogSummary } from '@/api/types.gen';
import { Confetti } from '@/components/flip-pup/confetti';
import { Paw } from '@/components/mascot/paw';
import { AppText } from '@/components/ui/app-text';
import { DogPicture } from '@/components/ui/dog-picture';
import { lightTheme, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const MIN_SIZE = 260;
/** The outer circle may extend beyond both sides of the screen. */
const MAX_WIDTH_RATIO = 1.2;
const ENTRANCE_SPRING = { duration: 520, dampingRatio: 0.65 };
/** The confetti and the badge start when the two photos meet. */
const BURST_DELAY_MS = 160;
/** The photos and their badge look the same in light and dark mode, as the artwork does. */
const lightColors = lightTheme.colors;

type CelebrationArtProps = { myDog: DogSummary; newMember: DogSummary };

/** Scales to the height that the text and the buttons leave free. */
export function CelebrationArt({ myDog, newMember }: CelebrationArtProps): ReactNode {
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().width * MAX_WIDTH_RATIO;
  const [size, setSize] = useState(MIN_SIZE);
  const entranceProgress = useSharedValue(0);
  const burstProgress = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({ transform: [{ scale: burstProgress.get() }] }));

  useEffect(() => {
    entranceProgress.set(withSpring(1, ENTRANCE_SPRING));
    burstProgress.set(withDelay(BURST_DELAY_MS, withSpring(1, ENTRANCE_SPRING)));
  }, [entranceProgress, burstProgress]);

  return (
    <View
      aria-hidden
      onLayout={(event) => setSize(event.nativeEvent.layout.height)}
      style={[styles.art, { maxHeight }]}
    >
      {[1, 0.72].map((ratio) => (
        <Animated.View
          key={ratio}
          style={[
            styles.halo,
            { width: size * ratio, backgroundColor: colors.primary },
            burstStyle,
          ]}
        />
      ))}
      <Confetti radius={size / 2} burstProgress={burstProgress} />
      <FramedPicture dog={myDog} direction={-1} width={size / 3} progress={entranceProgress} />
      <FramedPicture dog={newMember} direction={1} width={size / 3} progress={entranceProgress} />
      <Animated.View style={[styles.badge, { top: size * 0.675, width: size * 0.14 }, burstStyle]}>
        <Paw size={size * 0.07} color={lightColors.textInverse} />
      </Animated.View>
    </View>
  );
}

type FramedPictureProps = {
  dog: DogSummary;
  /** -1 for the left picture, 1 for the right one. */
  direction: -1 | 1;
  width: number;
  progress: SharedValue<number>;
};

function FramedPicture({ dog, direction, width, progress }: FramedPictureProps): ReactNode {
  const { shadows } = useTheme();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: direction * width * interpolate(progress.get(), [0, 1], [2, 0.49]) },
      { rotate: `${direction * interpolate(progress.get(), [0, 1], [30, 8])}deg` },
    ],
  }));

  return (
    <Animated.View style={[styles.frame, { width, boxShadow: shadows.floating }, entranceStyle]}>
      <DogPicture dog={dog} style={styles.picture} />
      <AppText
        variant="heading"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, direction === 1 ? styles.rightName : styles.leftName]}
      >
        {dog.name}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  art: { flexGrow: 1, height: MIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', aspectRatio: 1, borderRadius: radii.pill, opacity: 0.15 },
  frame: {
    position: 'absolute',
    padding: 6,
    borderRadius: radii.xl,
    backgroundColor: lightColors.card,
  },
  picture: { aspectRatio: 0.82, borderRadius: radii.lg },
  name: { paddingTop: spacing.xs, color: lightColors.text },
  // The inner padding clears the badge.
  leftName: { paddingLeft: spacing.xs, paddingRight: spacing.lg },
  rightName: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderWidth: 4,
    borderColor: lightColors.card,
    borderRadius: radii.pill,
    backgroundColor: lightColors.success,
  },
});
