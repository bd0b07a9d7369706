import { type CSSProperties, type ReactNode, useImperativeHandle, useState } from 'react';
import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getMapColors } from '@/constants/map-colors';
import type { Coordinates } from '@/data/position';
import type { MapMarker, MapViewProps } from '@/lib/services';

import { TOWN_CENTER } from '../town-center';
import { type Camera, fitCamera, panCamera, type Size, zoomCamera } from './camera';
import { MarkerView } from './marker-view';
import { METERS_PER_DEGREE, projectPosition, unprojectPoint } from './projection';
import { TownDrawing } from './town-drawing';

const TAP_SLOP_PX = 5;
const MAX_TAP_DURATION_MS = 5000;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** Whole degrees from the demo town, so that all maps of one region show the same streets. */
function getTownOrigin(position: Coordinates): Coordinates {
  return {
    lat: TOWN_CENTER.lat + Math.round(position.lat - TOWN_CENTER.lat),
    lng: TOWN_CENTER.lng + Math.round(position.lng - TOWN_CENTER.lng),
  };
}

export function TownMap({
  ref,
  initialCenter,
  initialLatitudeSpan,
  markers,
  accuracyCircle,
  highlightedArea,
  padding = { top: 0, bottom: 0 },
  onPress,
}: MapViewProps): ReactNode {
  const colors = getMapColors(useColorScheme());
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [initial] = useState({ center: initialCenter, latitudeSpan: initialLatitudeSpan });
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);

  const origin = getTownOrigin(initial.center);
  const camera = movedCamera ?? {
    center: projectPosition(origin, initial.center),
    metersPerPixel: (initial.latitudeSpan * METERS_PER_DEGREE) / size.height,
  };
  const { metersPerPixel } = camera;
  const uncoveredHeight = size.height - padding.top - padding.bottom;
  const leftM = camera.center.x - (size.width / 2) * metersPerPixel;
  const topM = camera.center.y - (padding.top + uncoveredHeight / 2) * metersPerPixel;
  const widthM = size.width * metersPerPixel;
  const heightM = size.height * metersPerPixel;

  function updateCamera(update: (current: Camera) => Camera): void {
    setMovedCamera((current) => update(current ?? camera));
  }

  useImperativeHandle(ref, () => ({
    centerOn(position) {
      updateCamera((current) => ({ ...current, center: projectPosition(origin, position) }));
    },
    fitPositions(positions) {
      if (positions.length === 0) return;
      const points = positions.map((position) => projectPosition(origin, position));
      setMovedCamera(fitCamera(points, { width: size.width, height: uncoveredHeight }));
    },
  }));

  function getMarkerStyle(marker: MapMarker): ViewStyle {
    const point = projectPosition(origin, marker.position);
    return {
      position: 'absolute',
      left: (point.x - leftM) / metersPerPixel - marker.anchor.x * marker.size.width,
      top: (point.y - topM) / metersPerPixel - marker.anchor.y * marker.size.height,
      zIndex: marker.zIndex,
      pointerEvents: marker.onPress ? 'auto' : 'none',
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(TAP_SLOP_PX)
      .onChange(({ changeX, changeY }) =>
        updateCamera((current) => panCamera(current, changeX, changeY)),
      ),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => updateCamera((current) => zoomCamera(current, scaleChange))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLOP_PX)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onStart(({ x, y }) => {
        const point = { x: leftM + x * metersPerPixel, y: topM + y * metersPerPixel };
        onPress?.(unprojectPoint(origin, point));
      }),
  );

  const circleCenter = accuracyCircle && projectPosition(origin, accuracyCircle.center);
  const areaPoints = highlightedArea?.map((corner) => projectPosition(origin, corner));

  return (
    <div
      data-testid="map"
      style={{ ...frameStyle, background: colors.land }}
      onWheel={({ deltaY }) =>
        updateCamera((current) => zoomCamera(current, 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)))
      }
    >
      <GestureDetector gesture={gesture}>
        <View
          style={StyleSheet.absoluteFill}
          onLayout={(event) => setSize(event.nativeEvent.layout)}
        >
          <svg
            aria-hidden
            width="100%"
            height="100%"
            viewBox={`${leftM} ${topM} ${widthM} ${heightM}`}
          >
            <TownDrawing
              colors={colors}
              center={{ x: leftM + widthM / 2, y: topM + heightM / 2 }}
              radiusM={Math.hypot(widthM, heightM) / 2}
            />
            {areaPoints && (
              <polygon
                data-testid="map-highlighted-area"
                points={areaPoints.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill={colors.areaFill}
                stroke={colors.areaEdge}
                strokeWidth={2 * metersPerPixel}
                strokeLinejoin="round"
              />
            )}
            {circleCenter && (
              <circle
                data-testid="map-accuracy-circle"
                cx={circleCenter.x}
                cy={circleCenter.y}
                r={accuracyCircle.radiusM}
                fill={colors.accuracyFill}
                stroke={colors.accuracyEdge}
                strokeWidth={metersPerPixel}
              />
            )}
          </svg>
        </View>
      </GestureDetector>
      {markers.map((marker) => (
        <MarkerView key={marker.id} marker={marker} style={getMarkerStyle(marker)} />
      ))}
    </div>
  );
}

const frameStyle: CSSProperties = {
  flex: 1,
  position: 'relative',
  overflow: 'clip',
  isolation: 'isolate',
};
