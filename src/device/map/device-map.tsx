import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import MapView, {
  Circle,
  type Details,
  type LatLng,
  type MapPressEvent,
  Polygon,
  type Region,
} from 'react-native-maps';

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

function createRegion(center: Coordinates, latitudeSpan: number): Region {
  return {
    ...convertToLatLng(center),
    latitudeDelta: latitudeSpan,
    // The map fits both spans, and a portrait screen is about half as wide as it is high.
    longitudeDelta: latitudeSpan / 2,
  };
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
  const [nativeMap, setNativeMap] = useState({
    key: 0,
    initialRegion: createRegion(initialCenter, initialLatitudeSpan),
  });
  const visibleRegion = useRef(nativeMap.initialRegion);

  useImperativeHandle(ref, () => ({
    centerOn: (center) => setCameraTarget({ center }),
    fitPositions: (positions) => setCameraTarget({ positions }),
  }));

  useEffect(() => {
    if (isReady && cameraTarget && mapRef.current) moveCamera(mapRef.current, cameraTarget);
  }, [isReady, cameraTarget]);

  // Android reports this again on each return to the screen, and then restores the markers that the
  // map had when it left, even those removed since. A new native map has only the current ones.
  function handleMapReady(): void {
    const isRestored = Platform.OS === 'android' && isReady;
    if (isRestored) setNativeMap({ key: nativeMap.key + 1, initialRegion: visibleRegion.current });
    setIsReady(!isRestored);
  }

  function handleRegionChange(region: Region, { isGesture }: Details): void {
    visibleRegion.current = region;
    if (isGesture) setCameraTarget(null);
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      key={nativeMap.key}
      ref={mapRef}
      provider={getMapProvider()}
      customMapStyle={createGoogleMapStyle(colors)}
      initialRegion={nativeMap.initialRegion}
      mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChange}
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
        // A new `zIndex` moves the native view, and Android then draws the marker twice.
        <DeviceMarker key={`${marker.id}:${marker.zIndex}`} marker={marker} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
