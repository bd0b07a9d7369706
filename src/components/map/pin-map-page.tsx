import { type ComponentType, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createDogMarker } from '@/components/map/dog-marker';
import { MapStatusNotice } from '@/components/map/map-status-notice';
import { createOwnMarker } from '@/components/map/own-marker';
import { SharingBanner } from '@/components/map/sharing-banner';
import { useMapCamera } from '@/components/map/use-map-camera';
import { IconButton } from '@/components/ui/icon-button';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';
import { getHomeAreaCenter } from '@/data/home-area';
import { getInitialRegion } from '@/data/map-region';
import type { MapData } from '@/hooks/use-map-data';
import { useMe } from '@/hooks/use-me';
import { useRequestNapFix } from '@/hooks/use-nap-fix';
import { useTheme } from '@/hooks/use-theme';
import { useWagFix, useWagPhase } from '@/hooks/use-wag';
import type { MapViewProps } from '@/lib/services';

type PinMapPageProps = {
  MapView: ComponentType<MapViewProps>;
  data: MapData;
  card: ReactNode;
  onSelectDog: (dogId: string) => void;
  onPressMap: () => void;
  onShowList: () => void;
};

export function PinMapPage({
  MapView,
  data,
  card,
  onSelectDog,
  onPressMap,
  onShowList,
}: PinMapPageProps): ReactNode {
  const { pins, selectedPin, napFix } = data;
  const ownFix = useWagFix() ?? napFix;
  const { isDark, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const isWagging = useWagPhase() === 'wag';
  const homeCenter = getHomeAreaCenter(useMe().home_area);
  const mapRef = useMapCamera(data, ownFix, homeCenter);
  const requestNapFix = useRequestNapFix();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(paddingBottom);

  function recenterMap(): void {
    if (ownFix) mapRef.current?.fitPositions([ownFix]);
    if (isWagging && ownFix) return;
    requestNapFix.mutate(undefined, {
      onSuccess: (fix) => {
        const center = fix ?? homeCenter;
        if (center) mapRef.current?.fitPositions([center]);
      },
    });
  }

  // In distance order, the native map would remove and add a marker whenever two dogs pass.
  const pinsInIdOrder = [...pins].sort((first, second) => (first.dog.id < second.dog.id ? -1 : 1));
  const dogMarkers = pinsInIdOrder.map((pin) =>
    createDogMarker(pin, {
      isSelected: pin === selectedPin,
      isDark,
      onPress: () => onSelectDog(pin.dog.id),
    }),
  );
  const ownMarkers = ownFix ? [createOwnMarker(ownFix, { isWagging, isDark })] : [];

  return (
    <View style={styles.page}>
      <MapView
        ref={mapRef}
        {...getInitialRegion(ownFix ?? homeCenter)}
        markers={[...ownMarkers, ...dogMarkers]}
        accuracyCircle={
          ownFix?.accuracyM ? { center: ownFix, radiusM: ownFix.accuracyM } : undefined
        }
        padding={{ top: headerHeight, bottom: footerHeight }}
        onPress={onPressMap}
      />
      <View
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[styles.header, { paddingHorizontal, paddingTop: insets.top + spacing.md }]}
      >
        <SharingBanner style={{ boxShadow: shadows.floating }} />
      </View>
      <View style={[styles.controls, { right: paddingHorizontal, bottom: footerHeight }]}>
        <IconButton raised icon="list" label="Show as a list" onPress={onShowList} />
        <IconButton raised icon="locate" label="Show where I am" onPress={recenterMap} />
      </View>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingHorizontal, paddingBottom }]}
      >
        {card ?? <MapStatusNotice data={data} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  footer: { position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  controls: { position: 'absolute', gap: spacing.sm, marginBottom: spacing.md },
});
