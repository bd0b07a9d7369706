import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';

import { NewPostButton } from '@/components/posts/new-post-button';
import { NextPageFooter } from '@/components/posts/next-page-footer';
import { PostTile } from '@/components/posts/post-tile';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { QueryFallback } from '@/components/ui/query-fallback';
import { SectionHeading } from '@/components/ui/section-heading';
import { Skeleton } from '@/components/ui/skeleton';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { radii, spacing } from '@/constants/theme';
import { useMyDog } from '@/hooks/use-me';
import { useDogPosts } from '@/hooks/use-posts';
import { loadNextPage } from '@/lib/pagination';

type DogPostsListProps = Pick<ScrollViewProps, 'onScroll'> & {
  dogId: string;
  /** Scrolls above the grid, at the full width of the screen. */
  header: ReactElement;
};

export function DogPostsList({ dogId, header, onScroll }: DogPostsListProps): ReactNode {
  const query = useDogPosts(dogId);
  const isMyDog = useMyDog().id === dogId;
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  // A tile's own padding makes up the rest.
  const gridPadding = paddingHorizontal - spacing.xs;

  return (
    <FlashList
      data={query.data ?? []}
      numColumns={2}
      keyExtractor={(post) => post.id}
      renderItem={({ item: post }) => <PostTile post={post} />}
      ListHeaderComponent={
        <>
          <View style={{ marginHorizontal: -gridPadding }}>{header}</View>
          <SectionHeading
            title="Posts"
            action={isMyDog && <NewPostButton />}
            style={styles.heading}
          />
        </>
      }
      ListEmptyComponent={
        query.data ? <EmptyGrid /> : <QueryFallback query={query} skeleton={<GridSkeleton />} />
      }
      ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : null}
      onEndReached={() => loadNextPage(query)}
      onScroll={onScroll}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: gridPadding, paddingBottom }}
    />
  );
}

function EmptyGrid(): ReactNode {
  return (
    <Card variant="outlined" style={styles.empty}>
      <Icon name="images-outline" size={28} color="textAccent" />
      <AppText variant="callout" color="textSecondary" align="center">
        No play photos yet
      </AppText>
    </Card>
  );
}

function GridSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeletonRow}>
      <Skeleton height={180} radius={radii.lg} style={styles.skeletonTile} />
      <Skeleton height={180} radius={radii.lg} style={styles.skeletonTile} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs, paddingRight: spacing.xs },
  empty: { alignItems: 'center', gap: spacing.sm, margin: spacing.xs, paddingVertical: spacing.xl },
  skeletonRow: { flexDirection: 'row' },
  skeletonTile: { flex: 1, margin: spacing.xs },
});
