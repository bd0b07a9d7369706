import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';

type RequestAnswerButtonsProps = {
  dogName: string;
  onAccept: () => void;
  onDecline: () => void;
  style?: StyleProp<ViewStyle>;
};

export function RequestAnswerButtons({
  dogName,
  onAccept,
  onDecline,
  style,
}: RequestAnswerButtonsProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <Button
        compact
        label="Accept"
        aria-label={`Accept ${dogName}`}
        onPress={onAccept}
        style={styles.button}
      />
      <Button
        compact
        variant="secondary"
        label="Decline"
        aria-label={`Decline ${dogName}`}
        onPress={onDecline}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
