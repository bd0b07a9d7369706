import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';

export function MessageSkeletons(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading messages" style={styles.bubbles}>
      <Skeleton width="70%" height={62} radius={radii.lg} />
      <Skeleton width="55%" height={40} radius={radii.lg} style={styles.mine} />
      <Skeleton width="45%" height={40} radius={radii.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { gap: spacing.sm, paddingVertical: spacing.sm },
  mine: { alignSelf: 'flex-end' },
});
