import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { Mascot } from '@/components/mascot/mascot';
import { PawPattern } from '@/components/mascot/paw-pattern';
import { AppText } from '@/components/ui/app-text';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { MAX_FIXED_FONT_SCALE, sizes, spacing, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The mascot gets the height that the title and a form of this height leave, within limits. */
const FORM_HEIGHT = 630;
const MIN_MASCOT_SIZE = 104;
const MAX_MASCOT_SIZE = 220;
/** Room below the focused input for the next input and the submit button. */
const KEYBOARD_CLEARANCE = 3 * sizes.control + spacing.xxl;

type AuthPageProps = {
  title: string;
  titleVariant?: TextVariant;
  subtitle: string;
  children: ReactNode;
};

export function AuthPage({
  title,
  titleVariant = 'display',
  subtitle,
  children,
}: AuthPageProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = useContentPadding();
  const freeHeight = useWindowDimensions().height - insets.top - FORM_HEIGHT;
  const mascotSize = Math.min(Math.max(freeHeight, MIN_MASCOT_SIZE), MAX_MASCOT_SIZE);

  return (
    <View style={[styles.page, { backgroundColor: colors.primaryTint, paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={{ backgroundColor: colors.background }}
      >
        <View aria-hidden style={styles.header}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 100 100"
            preserveAspectRatio="none"
            style={StyleSheet.absoluteFill}
          >
            <Path d="M0 0H100V76Q50 124 0 76Z" fill={colors.primaryTint} />
          </Svg>
          <View style={[StyleSheet.absoluteFill, styles.pattern]}>
            <PawPattern color={colors.primary} />
          </View>
          <View style={styles.mascot}>
            <Mascot pose="wag" size={mascotSize} />
          </View>
        </View>
        <View style={[styles.content, padding]}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant={titleVariant}
              align="center"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {subtitle}
            </AppText>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { alignItems: 'center' },
  pattern: { opacity: 0.45 },
  mascot: { marginTop: spacing.xl, marginBottom: spacing.md },
  content: { gap: spacing.md, marginHorizontal: spacing.sm },
  titles: { marginVertical: spacing.sm },
});
