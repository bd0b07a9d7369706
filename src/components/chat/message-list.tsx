import { type ReactNode, type RefObject, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MessageRow } from '@/components/chat/message-row';
import { MessageSkeletons } from '@/components/chat/message-skeletons';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FullScreenPhoto } from '@/components/ui/full-screen-photo';
import { IconButton } from '@/components/ui/icon-button';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';
import type { ThreadItem } from '@/data/chat-thread';
import type { Chat } from '@/hooks/use-chat';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { loadNextPage } from '@/lib/pagination';

/** Within this distance of the newest message, the list scrolls to each new one. */
const AUTOSCROLL_DISTANCE = 120;

type MessageListProps = {
  chat: Chat;
  dogName: string;
  listRef: RefObject<FlatList<ThreadItem> | null>;
};

/** FlashList 2 has no `inverted`, which is what keeps the newest message above the keyboard. */
export function MessageList({ chat, dogName, listRef }: MessageListProps): ReactNode {
  const { items, messagesQuery, missingQuery } = chat;
  const { paddingHorizontal } = useContentPadding();
  const now = useNow();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [viewedKey, setViewedKey] = useState<string | null>(null);
  const olderQuery = messagesQuery.hasNextPage ? messagesQuery : missingQuery;

  async function retryLoading(): Promise<void> {
    await olderQuery?.refetch();
    await loadNextPage(messagesQuery);
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        aria-label={`Messages with ${dogName}`}
        tabIndex={0}
        data={items}
        renderItem={({ item }) => (
          <MessageRow item={item} dogName={dogName} now={now} onOpenPhoto={setViewedKey} />
        )}
        ListFooterComponent={
          olderQuery && (
            <OlderMessagesStatus
              hasFailed={olderQuery.isError && !olderQuery.isFetching}
              onRetry={retryLoading}
            />
          )
        }
        initialNumToRender={16}
        onEndReached={() => loadNextPage(messagesQuery)}
        onEndReachedThreshold={0.5}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > nativeEvent.layoutMeasurement.height)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_DISTANCE,
        }}
        // Android's default of true stops text in the rows from being selectable.
        removeClippedSubviews={false}
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingHorizontal }]}
      />
      {isScrolledUp && (
        <IconButton
          raised
          icon="chevron-down"
          label="Go to the newest message"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={[styles.scrollButton, { right: paddingHorizontal }]}
        />
      )}
      <FullScreenPhoto
        url={items.find(({ key }) => key === viewedKey)?.photoUrl ?? null}
        onClose={() => setViewedKey(null)}
      />
    </View>
  );
}

type OlderMessagesStatusProps = { hasFailed: boolean; onRetry: () => void };

function OlderMessagesStatus({ hasFailed, onRetry }: OlderMessagesStatusProps): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline && !hasFailed) return <MessageSkeletons />;
  return (
    <View style={styles.status}>
      <AppText variant="caption" color="textSecondary" align="center">
        {isOnline
          ? 'We couldn’t load earlier messages.'
          : 'Any earlier messages will load when you’re back.'}
      </AppText>
      {isOnline && <Button variant="link" label="Try again" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingVertical: spacing.sm },
  scrollButton: { position: 'absolute', bottom: spacing.md },
  status: { alignItems: 'center', paddingVertical: spacing.md },
});
