import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { NextPageFooter } from '@/components/posts/next-page-footer';
import { PostCard, PostCardSkeleton } from '@/components/posts/post-card';
import { PostMenu } from '@/components/posts/post-menu';
import { StalePostsBanner } from '@/components/posts/stale-posts-banner';
import { FullScreenPhoto } from '@/components/ui/full-screen-photo';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';
import type { PostsQuery } from '@/hooks/use-posts';
import { useTheme } from '@/hooks/use-theme';
import { loadNextPage } from '@/lib/pagination';
import { getPostKey, type ListedPost } from '@/store/post-outbox';

type PostListProps = {
  query: PostsQuery;
  posts: ListedPost[];
  /** Whether `posts` come from the owner's feed. */
  isFeed?: boolean;
  header?: ReactNode;
  /** Shown below the oldest post. */
  footer?: ReactNode;
  emptyState: ReactElement;
  ref?: Ref<FlashListRef<ListedPost>>;
};

export function PostList({
  query,
  posts,
  isFeed = false,
  header,
  footer,
  emptyState,
  ref,
}: PostListProps): ReactNode {
  const { colors } = useTheme();
  const padding = useContentPadding();
  const [isPulled, setIsPulled] = useState(false);
  // The modals belong to the list, because a row can be recycled or removed while one is open.
  const [menu, setMenu] = useState({ postKey: '', visible: false });
  const [viewedPhotoUrl, setViewedPhotoUrl] = useState<string | null>(null);

  async function refreshPosts(): Promise<void> {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  return (
    <>
      <FlashList
        ref={ref}
        data={posts}
        keyExtractor={getPostKey}
        renderItem={({ item: post }) => (
          <View style={styles.row}>
            <PostCard
              post={post}
              isInFeed={isFeed}
              onOpenMenu={() => setMenu({ postKey: getPostKey(post), visible: true })}
              onOpenPhoto={() => setViewedPhotoUrl(post.image_url)}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <StalePostsBanner query={query} />
          </View>
        }
        ListEmptyComponent={
          query.data ? emptyState : <QueryFallback query={query} skeleton={<PostCardSkeleton />} />
        }
        ListFooterComponent={
          query.data?.length ? (
            <View>{query.hasNextPage ? <NextPageFooter query={query} /> : footer}</View>
          ) : null
        }
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={2}
        refreshControl={
          <RefreshControl
            // Offline, the refetch is paused and its promise stays pending.
            refreshing={isPulled && query.isFetching}
            onRefresh={refreshPosts}
            tintColor={colors.textAccent}
            colors={[colors.textAccent]}
            progressBackgroundColor={colors.card}
          />
        }
        // Otherwise a new post would be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.content, ...padding }}
      />
      <PostMenu
        post={posts.find((post) => getPostKey(post) === menu.postKey)}
        visible={menu.visible}
        onClose={() => setMenu({ ...menu, visible: false })}
      />
      <FullScreenPhoto url={viewedPhotoUrl} onClose={() => setViewedPhotoUrl(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { paddingTop: spacing.xs },
  row: { paddingBottom: spacing.lg },
});
