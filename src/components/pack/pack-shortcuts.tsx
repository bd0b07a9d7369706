import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlipPupButton } from '@/components/flip-pup/flip-pup-button';
import { SentRequestsButton } from '@/components/pack/sent-requests-button';
import { spacing } from '@/constants/theme';

export function PackShortcuts(): ReactNode {
  return (
    <View style={styles.row}>
      <FlipPupButton compact style={styles.flipPupButton} />
      <SentRequestsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  flipPupButton: { flexGrow: 1 },
});
