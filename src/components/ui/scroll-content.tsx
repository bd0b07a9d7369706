import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useContentPadding } from '@/components/ui/use-content-padding';
import { type ColorToken, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Room below the focused input for its error message. */
const ERROR_CLEARANCE = spacing.xxl;
/** Room below the focused input for a submit button that scrolls with it. */
const BUTTON_CLEARANCE = sizes.control + spacing.xl;

type ScrollContentProps = {
  /** Stays at the bottom of the screen, and above the keyboard while that is open. */
  footer?: ReactNode;
  footerBackground?: ColorToken;
  children: ReactNode;
};

export function ScrollContent({
  footer,
  footerBackground = 'background',
  children,
}: ScrollContentProps): ReactNode {
  const { colors } = useTheme();
  const padding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  // The open keyboard covers the home bar, so the footer's padding for it may be covered too.
  const keyboardOverlap = padding.paddingBottom - spacing.md;
  const submitClearance = hasFooter ? footerHeight - keyboardOverlap : BUTTON_CLEARANCE;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={submitClearance + ERROR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding, hasFooter && styles.contentAboveFooter]}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, padding, { backgroundColor: colors[footerBackground] }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs },
  contentAboveFooter: { paddingBottom: spacing.lg },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
