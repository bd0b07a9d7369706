import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConversationRow } from '@/components/chat/conversation-row';
import { PackRequestsSection } from '@/components/pack/pack-requests-section';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupCell } from '@/components/ui/group-cell';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryFallback } from '@/components/ui/query-fallback';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';
import { buildConversationItems } from '@/data/conversation-list';
import { useConversations } from '@/hooks/use-conversations';
import { useIsLive } from '@/hooks/use-is-live';
import { useMyDog } from '@/hooks/use-me';
import { useQueuedMessages } from '@/hooks/use-messages';
import { useNow } from '@/hooks/use-now';
import { usePack } from '@/hooks/use-pack';
import { openFlipPup } from '@/lib/navigation';
import { loadNextPage } from '@/lib/pagination';

export function ConversationList(): ReactNode {
  const padding = useContentPadding();
  const now = useNow();
  const isLive = useIsLive();
  const myDog = useMyDog();
  const query = useConversations();
  const queuedMessages = useQueuedMessages();
  const items = buildConversationItems(query.data ?? [], queuedMessages, myDog.id);

  if (items.length === 0) {
    return (
      <ScrollContent>
        <PackRequestsSection />
        {query.data ? <NoConversations /> : <QueryFallback query={query} />}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.dog.id}
      renderItem={({ item, index }) => (
        <GroupCell isFirst={index === 0} isLast={index === items.length - 1}>
          <ConversationRow {...item} isWagging={isLive && item.isWagging} now={now} />
        </GroupCell>
      )}
      ListHeaderComponent={ConversationListHeader}
      onEndReached={() => loadNextPage(query)}
      // Otherwise a conversation that moves to the top is inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
    />
  );
}

function ConversationListHeader(): ReactNode {
  return (
    <View style={styles.header}>
      <OfflineBanner message="You’re offline. New messages will arrive when you’re back." />
      <PackRequestsSection />
      <SectionHeading small title="Conversations" />
    </View>
  );
}

function NoConversations(): ReactNode {
  const hasPackMembers = Boolean(usePack().data?.length);
  return (
    <EmptyState title="No chats yet" text="Plan a walk with another owner, or swap some advice.">
      {hasPackMembers ? (
        <Button icon="paw" label="Message your Pack" onPress={() => router.navigate('/pack')} />
      ) : (
        <Button icon="paw" label="Find playmates" onPress={openFlipPup} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
