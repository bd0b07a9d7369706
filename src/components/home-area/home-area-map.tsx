import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { radii } from '@/constants/theme';
import { getHomeAreaCorners } from '@/data/home-area';
import { getInitialRegion } from '@/data/map-region';
import type { Coordinates } from '@/data/position';
import { useContainer } from '@/hooks/use-container';
import { useTheme } from '@/hooks/use-theme';
import type { MapMarker } from '@/lib/services';

const MARKER_SIZE = { width: 36, height: 36 };

type HomeAreaMapProps = {
  area: Coordinates | null;
  /** Null shows the world. */
  initialCenter: Coordinates | null;
  onPress?: (position: Coordinates) => void;
};

export function HomeAreaMap({ area, initialCenter, onPress }: HomeAreaMapProps): ReactNode {
  const { MapView } = useContainer().services;
  const { colors } = useTheme();
  if (MapView === null) return null;

  // The marker shows the choice at zoom levels where the area is too small to see.
  const marker: MapMarker | null = area && {
    id: 'home-area',
    position: area,
    accessibilityLabel: 'Your home area',
    size: MARKER_SIZE,
    anchor: { x: 0.5, y: 0.5 },
    contentKey: 'home-area',
    renderContent: (onReady) => (
      <View onLayout={onReady} style={[styles.marker, { backgroundColor: colors.primary }]}>
        <Icon name="home" color="onPrimary" />
      </View>
    ),
  };

  return (
    <MapView
      {...getInitialRegion(initialCenter)}
      markers={marker ? [marker] : []}
      highlightedArea={area ? getHomeAreaCorners(area) : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  marker: {
    ...MARKER_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
