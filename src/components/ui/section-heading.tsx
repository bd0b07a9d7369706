import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';

type SectionHeadingProps = {
  title: string;
  /** The quiet label above a bordered group. */
  small?: boolean;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeading({
  title,
  small = false,
  action,
  style,
}: SectionHeadingProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <AppText
        role="heading"
        variant={small ? 'captionStrong' : 'heading'}
        color={small ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
