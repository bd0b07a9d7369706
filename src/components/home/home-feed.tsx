import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlipPupButton } from '@/components/flip-pup/flip-pup-button';
import { HomeHeader } from '@/components/home/home-header';
import { PostList } from '@/components/posts/post-list';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import { useContainer } from '@/hooks/use-container';
import { useMe, useMyDog } from '@/hooks/use-me';
import { useOutboxEntries } from '@/hooks/use-outbox';
import { useFeed } from '@/hooks/use-posts';
import { openHomeArea } from '@/lib/navigation';
import { type ListedPost, prependQueuedPosts } from '@/store/post-outbox';

export function HomeFeed(): ReactNode {
  const dog = useMyDog();
  const query = useFeed();
  const queuedPosts = useOutboxEntries(useContainer().postOutbox);
  const posts = prependQueuedPosts(query.data ?? [], queuedPosts, dog);
  const listRef = useRef<FlashListRef<ListedPost>>(null);
  useScrollToTop(listRef);

  // New Post also opens from a profile, while Home may be scrolled far down.
  const newestClientId = queuedPosts.at(-1)?.clientId;
  const shownClientId = useRef(newestClientId);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !newestClientId || newestClientId === shownClientId.current) return;
    shownClientId.current = newestClientId;
    listRef.current?.scrollToTop({ animated: false });
  }, [isFocused, newestClientId]);

  return (
    <PostList
      ref={listRef}
      isFeed
      query={query}
      posts={posts}
      header={<HomeHeader isFeedEmpty={query.data !== undefined && posts.length === 0} />}
      footer={<FeedEnd />}
      emptyState={<EmptyFeed />}
    />
  );
}

function EmptyFeed(): ReactNode {
  return (
    <Card padded={false} style={styles.empty}>
      <EmptyState title="No posts yet – play Flip Pup to find friends.">
        <FlipPupButton />
      </EmptyState>
    </Card>
  );
}

function FeedEnd(): ReactNode {
  const hasHomeArea = useMe().home_area !== null;
  return (
    <View style={styles.end}>
      <Icon name="paw" color="textAccent" />
      <AppText variant="callout" color="textSecondary">
        You’re all caught up
      </AppText>
      {!hasHomeArea && (
        <Button variant="link" label="Set a home area to see nearby posts" onPress={openHomeArea} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  end: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
