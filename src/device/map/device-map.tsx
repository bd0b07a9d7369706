import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import MapView, { Circle, type LatLng, type MapPressEvent, Polygon } from 'react-native-maps';

import { getMapColors } from '@/constants/map-colors';
import type { Coordinates } from '@/data/position';
import { DeviceMarker } from '@/device/map/device-marker';
import { createGoogleMapStyle } from '@/device/map/google-style';
import { convertToLatLng } from '@/device/map/lat-lng';
import { getMapProvider } from '@/device/map/provider';
import type { MapViewProps } from '@/lib/services';

const FIT_EDGE_PADDING = { top: 64, right: 64, bottom: 64, left: 64 };
const FIT_MARGIN_DEGREES = 0.003;

type CameraTarget = { center: Coordinates } | { positions: Coordinates[] };

/** Keeps the map from zooming in fully on one position, or on several that are close together. */
function addFitMargin({ lat, lng }: Coordinates): LatLng[] {
  return [
    { latitude: lat - FIT_MARGIN_DEGREES, longitude: lng },
    { latitude: lat + FIT_MARGIN_DEGREES, longitude: lng },
  ];
}

function moveCamera(map: MapView, target: CameraTarget): void {
  if ('center' in target) {
    map.animateCamera({ center: convertToLatLng(target.center) });
  } else if (target.positions.length > 0) {
    map.fitToCoordinates(target.positions.flatMap(addFitMargin), { edgePadding: FIT_EDGE_PADDING });
  }
}

export function DeviceMap({
  ref,
  initialCenter,
  initialLatitudeSpan,
  markers,
  accuracyCircle,
  highlightedArea,
  padding,
  onPress,
}: MapViewProps): ReactNode {
  const colors = getMapColors(useColorScheme());
  const mapRef = useRef<MapView>(null);
  // Until it is ready, the Android map drops camera moves and has nothing to apply padding to.
  const [isReady, setIsReady] = useState(false);
  const [cameraTarget, setCameraTarget] = useState<CameraTarget | null>(null);

  useImperativeHandle(ref, () => ({
    centerOn: (center) => setCameraTarget({ center }),
    fitPositions: (positions) => setCameraTarget({ positions }),
  }));

  useEffect(() => {
    if (isReady && cameraTarget && mapRef.current) moveCamera(mapRef.current, cameraTarget);
  }, [isReady, cameraTarget]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={getMapProvider()}
      customMapStyle={createGoogleMapStyle(colors)}
      initialRegion={{
        ...convertToLatLng(initialCenter),
        latitudeDelta: initialLatitudeSpan,
        // The map fits both spans, and a portrait screen is about half as wide as it is high.
        longitudeDelta: initialLatitudeSpan / 2,
      }}
      mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      style={styles.map}
    >
      {highlightedArea && (
        <Polygon
          coordinates={highlightedArea.map(convertToLatLng)}
          fillColor={colors.areaFill}
          strokeColor={colors.areaEdge}
          strokeWidth={2}
        />
      )}
      {accuracyCircle && (
        <Circle
          center={convertToLatLng(accuracyCircle.center)}
          radius={accuracyCircle.radiusM}
          fillColor={colors.accuracyFill}
          strokeColor={colors.accuracyEdge}
        />
      )}
      {markers.map((marker) => (
        <DeviceMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
