import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PackMember } from '@/api/types.gen';
import { PackRow } from '@/components/pack/pack-row';
import { PackShortcuts } from '@/components/pack/pack-shortcuts';
import { GroupCell } from '@/components/ui/group-cell';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { SectionHeading } from '@/components/ui/section-heading';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';
import { buildPackListItems, formatMemberSubtitle, type PackListItem } from '@/data/pack-list';
import { useIsLive } from '@/hooks/use-is-live';
import { useLivePins } from '@/hooks/use-pins';

type PackListProps = { members: PackMember[]; onBlock: (member: PackMember) => void };

export function PackList({ members, onBlock }: PackListProps): ReactNode {
  const padding = useContentPadding();
  const isLive = useIsLive();
  const pins = useLivePins();
  const [swipedDogId, setSwipedDogId] = useState<string | null>(null);

  function renderItem({ item }: { item: PackListItem }): ReactElement {
    if (item.type === 'heading') {
      return <SectionHeading small title={item.title} style={styles.heading} />;
    }
    const { member, isFirst, isLast } = item;
    return (
      <GroupCell isFirst={isFirst} isLast={isLast}>
        <PackRow
          member={member}
          subtitle={formatMemberSubtitle(member, pins)}
          isSwiped={member.id === swipedDogId}
          onSwipeStart={() => setSwipedDogId(member.id)}
          onSwipeClose={() => setSwipedDogId((dogId) => (dogId === member.id ? null : dogId))}
          onBlock={() => {
            setSwipedDogId(null);
            onBlock(member);
          }}
        />
      </GroupCell>
    );
  }

  return (
    <FlashList
      data={buildPackListItems(members, isLive)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={PackListHeader}
      onScrollBeginDrag={() => setSwipedDogId(null)}
      // Otherwise a member who starts Wagging is inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
    />
  );
}

function PackListHeader(): ReactNode {
  return (
    <View style={styles.header}>
      <PackShortcuts />
      <OfflineBanner message="You’re offline, so we can’t tell who’s out." />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
