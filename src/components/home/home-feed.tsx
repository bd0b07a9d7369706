import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { prependQueuedPosts } from '@/store/post-outbox';

export function HomeFeed(): ReactNode {
  const dog = useMyDog();
  const query = useFeed();
  const queuedPosts = useOutboxEntries(useContainer().postOutbox);
  const posts = prependQueuedPosts(query.data ?? [], queuedPosts, dog);

  return (
    <PostList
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
        <Button label="Play Flip Pup" icon="paw" onPress={() => router.navigate('/flip-pup')} />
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
        <Button
          variant="link"
          label="Set a home area to see nearby posts"
          onPress={() => router.navigate('/home-area')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  end: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
