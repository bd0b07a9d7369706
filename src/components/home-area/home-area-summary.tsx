import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeAreaMap } from '@/components/home-area/home-area-map';
import { Banner } from '@/components/ui/banner';
import { radii } from '@/constants/theme';
import { type CachedHomeArea, getHomeAreaCenter } from '@/data/home-area';
import { useContainer } from '@/hooks/use-container';

export function HomeAreaSummary({ homeArea }: { homeArea: CachedHomeArea }): ReactNode {
  const { MapView } = useContainer().services;
  const center = getHomeAreaCenter(homeArea);
  return (
    <>
      {MapView && center && (
        <View aria-hidden style={styles.map}>
          <HomeAreaMap key={`${center.lat},${center.lng}`} area={center} initialCenter={center} />
        </View>
      )}
      <Banner
        tone="success"
        title="Home area set"
        message="You’ll meet pups who live within 10 km."
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1.4, borderRadius: radii.lg, overflow: 'hidden', pointerEvents: 'none' },
});
