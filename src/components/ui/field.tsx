import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';

type FieldProps = {
  label?: string;
  /** Shown at the end of the label's line, such as a character counter. */
  labelAccessory?: ReactNode;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The label above a form control and the hint or error below it. */
export function Field({
  label,
  labelAccessory,
  hint,
  error,
  style,
  children,
}: FieldProps): ReactNode {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={[styles.header, styles.inset]}>
          <AppText variant="captionStrong" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
          {labelAccessory}
        </View>
      ) : null}
      {children}
      {error ? (
        <View aria-live="polite">
          <AppText role="alert" variant="captionStrong" color="danger" style={styles.inset}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary" style={styles.inset}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  inset: { paddingHorizontal: spacing.xs },
});
