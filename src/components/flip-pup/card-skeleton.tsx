import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';

export function CardSkeleton(): ReactNode {
  return (
    <Card accessible role="progressbar" aria-label="Loading" padded={false} style={styles.fill}>
      <Skeleton radius={0} style={styles.fill} />
      <View style={styles.lines}>
        <Skeleton width="50%" height={28} />
        <Skeleton width="70%" height={16} />
        <Skeleton width="40%" height={16} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lines: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
