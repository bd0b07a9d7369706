import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARKER_LABEL_HEIGHT, MarkerLabel } from '@/components/map/marker-label';
import { radii } from '@/constants/theme';
import type { Coordinates } from '@/data/position';
import { useTheme } from '@/hooks/use-theme';
import type { MapMarker } from '@/lib/services';

const HALO_SIZE = 44;
const MARKER_SIZE = { width: 52, height: HALO_SIZE + MARKER_LABEL_HEIGHT };

export function createOwnMarker(
  position: Coordinates,
  { isWagging, isDark }: { isWagging: boolean; isDark: boolean },
): MapMarker {
  return {
    id: 'own-position',
    position,
    accessibilityLabel: 'You are here',
    size: MARKER_SIZE,
    anchor: { x: 0.5, y: HALO_SIZE / 2 / MARKER_SIZE.height },
    contentKey: [isWagging, isDark].join(),
    renderContent: (onReady) => <OwnMarker isWagging={isWagging} onReady={onReady} />,
  };
}

function OwnMarker({ isWagging, onReady }: { isWagging: boolean; onReady: () => void }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isWagging ? colors.success : colors.nap;
  return (
    <View onLayout={onReady} style={styles.marker}>
      <View style={styles.circle}>
        <View style={[styles.halo, { backgroundColor }]} />
        <View style={[styles.dot, { backgroundColor, borderColor: colors.card }]} />
      </View>
      <MarkerLabel text="You" />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', width: HALO_SIZE, height: HALO_SIZE },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.2 },
  dot: { width: 22, height: 22, borderWidth: 3, borderRadius: radii.pill },
});
