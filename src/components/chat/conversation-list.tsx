import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConversationRow } from '@/components/chat/conversation-row';
import { PackRequestsSection } from '@/components/pack/pack-requests-section';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupCell } from '@/components/ui/group-cell';
import { QueryFallback } from '@/components/ui/query-content';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';
import { buildConversationItems } from '@/data/conversation-list';
import { useConversations } from '@/hooks/use-conversations';
import { useIsLive } from '@/hooks/use-is-live';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMyDog } from '@/hooks/use-me';
import { useQueuedMessages } from '@/hooks/use-messages';
import { useNow } from '@/hooks/use-now';
import { usePack } from '@/hooks/use-pack';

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
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      // Otherwise a conversation that moves to the top is inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
    />
  );
}

function ConversationListHeader(): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View style={styles.header}>
      {!isOnline && (
        <Banner
          tone="offline"
          message="You’re offline. New messages will arrive when you’re back."
        />
      )}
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
        <Button icon="paw" label="Find playmates" onPress={() => router.navigate('/flip-pup')} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
