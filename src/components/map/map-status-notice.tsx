import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { HomeAreaOffer } from '@/components/map/home-area-offer';
import { MapNotice } from '@/components/map/map-notice';
import { NoPinsNotice } from '@/components/map/no-pins-notice';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/theme';
import type { MapData } from '@/hooks/use-map-data';
import { useTheme } from '@/hooks/use-theme';

/** What lies at the bottom of the map while no dog is selected. */
export function MapStatusNotice({ data }: { data: MapData }): ReactNode {
  const { colors } = useTheme();
  const { pins, status, query, needsHomeArea } = data;

  if (status === 'loading') {
    return (
      <Card style={[styles.centered, styles.loading]}>
        <ActivityIndicator aria-hidden color={colors.textAccent} />
        <AppText variant="calloutStrong">Looking for pups…</AppText>
      </Card>
    );
  }
  if (pins.length === 0) return <NoPinsNotice data={data} Notice={MapNotice} />;
  if (needsHomeArea) return <HomeAreaOffer />;
  if (!query.hasNextPage) return null;
  return (
    <Button
      compact
      label="Show more pups"
      variant="secondary"
      icon="add"
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
      style={styles.centered}
    />
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
  loading: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
});
