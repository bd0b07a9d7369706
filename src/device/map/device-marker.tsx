import { type ComponentRef, Fragment, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import { convertToLatLng } from '@/device/map/lat-lng';
import type { MapMarker } from '@/lib/services';

export function DeviceMarker({ marker }: { marker: MapMarker }): ReactNode {
  const { anchor, size, contentKey } = marker;
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const [readyContentKey, setReadyContentKey] = useState<string | null>(null);
  const isReady = readyContentKey === contentKey;

  // Android ends tracking by itself when the layout settles, which can precede the photo's load.
  useEffect(() => {
    if (isReady) markerRef.current?.redraw();
  }, [isReady]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={convertToLatLng(marker.position)}
      accessibilityLabel={marker.accessibilityLabel}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height }}
      zIndex={marker.zIndex}
      tracksViewChanges={!isReady}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      <View collapsable={false} style={size}>
        {/* Remounting makes changed content call `onReady` again. */}
        <Fragment key={contentKey}>
          {marker.renderContent(() => setReadyContentKey(contentKey))}
        </Fragment>
      </View>
    </Marker>
  );
}
