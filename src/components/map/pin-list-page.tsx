import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OpenChatButton } from '@/components/chat/open-chat-button';
import { HomeAreaOffer } from '@/components/map/home-area-offer';
import { NoPinsNotice } from '@/components/map/no-pins-notice';
import { SharingBanner } from '@/components/map/sharing-banner';
import { DogRow } from '@/components/ui/dog-row';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupCell } from '@/components/ui/group-cell';
import { IconButton } from '@/components/ui/icon-button';
import { SectionHeading } from '@/components/ui/section-heading';
import { SkeletonRows } from '@/components/ui/skeleton';
import { TabPage } from '@/components/ui/tab-page';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';
import { formatPinDetails } from '@/data/pins';
import type { MapData } from '@/hooks/use-map-data';
import { useWagPhase } from '@/hooks/use-wag';
import { loadNextPage } from '@/lib/pagination';

type PinListPageProps = {
  data: MapData;
  card: ReactNode;
  onSelectDog: (dogId: string) => void;
  /** Absent on a device that cannot show a map. */
  onShowMap?: () => void;
};

function getListTitle({ napFix, needsHomeArea }: MapData, isWagging: boolean): string {
  if (isWagging || napFix) return 'Nearest to you';
  return needsHomeArea ? 'Wagging now' : 'Nearest to your home area';
}

export function PinListPage({ data, card, onSelectDog, onShowMap }: PinListPageProps): ReactNode {
  const { pins, status, query, needsHomeArea } = data;
  const isWagging = useWagPhase() === 'wag';
  const padding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(padding.paddingBottom);
  const hasPins = pins.length > 0;

  return (
    <TabPage
      overline="Map"
      title="Out now"
      action={
        onShowMap && <IconButton icon="map-outline" label="Show the map" onPress={onShowMap} />
      }
    >
      <FlashList
        data={pins}
        keyExtractor={(pin) => pin.dog.id}
        contentContainerStyle={{ ...padding, paddingBottom: footerHeight }}
        // Rows change places as the dogs move, and the scroll position must not follow one.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => loadNextPage(query)}
        ListHeaderComponent={
          <View style={styles.header}>
            <SharingBanner />
            {hasPins && needsHomeArea && <HomeAreaOffer />}
            {hasPins && <SectionHeading small title={getListTitle(data, isWagging)} />}
          </View>
        }
        ListEmptyComponent={
          status === 'loading' ? <SkeletonRows /> : <NoPinsNotice data={data} Notice={EmptyState} />
        }
        renderItem={({ item: pin, index }) => (
          <GroupCell isFirst={index === 0} isLast={index === pins.length - 1}>
            <DogRow
              isWagging
              dog={pin.dog}
              subtitle={[formatPinDetails(pin), pin.note && `“${pin.note}”`]
                .filter(Boolean)
                .join('\n')}
              onPress={() => onSelectDog(pin.dog.id)}
              trailing={<OpenChatButton dog={pin.dog} />}
            />
          </GroupCell>
        )}
      />
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, padding]}
      >
        {card}
      </View>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
