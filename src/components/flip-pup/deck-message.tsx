import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Mascot, type MascotPose } from '@/components/mascot/mascot';
import { AppText } from '@/components/ui/app-text';
import { ScrollContent } from '@/components/ui/scroll-content';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The height that the header, the text and the buttons need. The drawn card gets the rest. */
const RESERVED_HEIGHT = 460;
const MIN_CARD_HEIGHT = 140;
const MAX_CARD_HEIGHT = 290;
const CARD_ASPECT_RATIO = 0.83;
const MASCOT_HEIGHT_RATIO = 0.72;

type DeckMessageProps = {
  pose: MascotPose;
  title: string;
  text: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

/** Fills the screen while there is no card to show: the mascot on an empty stack. */
export function DeckMessage({ pose, title, text, children }: DeckMessageProps): ReactNode {
  const { colors } = useTheme();
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const cardHeight = Math.min(MAX_CARD_HEIGHT, Math.max(MIN_CARD_HEIGHT, freeHeight));
  const cardStyle = [styles.card, { borderColor: colors.border }];

  return (
    <ScrollContent>
      <View style={styles.message}>
        <View style={{ height: cardHeight, aspectRatio: CARD_ASPECT_RATIO }}>
          <View style={[cardStyle, styles.outline, styles.tiltedLeft]} />
          <View style={[cardStyle, styles.outline, styles.tiltedRight]} />
          <View style={[cardStyle, { backgroundColor: colors.surface }]}>
            <Mascot pose={pose} size={cardHeight * MASCOT_HEIGHT_RATIO} />
          </View>
        </View>
        <View aria-live="polite" style={styles.text}>
          <AppText role="heading" variant="display" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {text}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingTop: spacing.lg,
  },
  card: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.xl,
  },
  outline: { borderWidth: 2, borderStyle: 'dashed' },
  tiltedLeft: { transform: [{ rotate: '-8deg' }] },
  tiltedRight: { transform: [{ rotate: '7deg' }] },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { gap: spacing.md },
});
