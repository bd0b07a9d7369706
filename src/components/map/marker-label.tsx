import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const PILL_HEIGHT = 22;
const TOP_MARGIN = 2;
export const MARKER_LABEL_HEIGHT = PILL_HEIGHT + TOP_MARGIN;

type MarkerLabelProps = { text: string; isInverted?: boolean };

/** Its text does not scale, because Android clips a marker to its fixed size. */
export function MarkerLabel({ text, isInverted = false }: MarkerLabelProps): ReactNode {
  const { colors } = useTheme();
  const pillColors = isInverted
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <View style={[styles.pill, pillColors]}>
      <AppText
        variant="headingSmall"
        color={isInverted ? 'textInverse' : 'text'}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    maxWidth: '100%',
    height: PILL_HEIGHT,
    marginTop: TOP_MARGIN,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
