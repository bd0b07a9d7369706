import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewPostButton } from '@/components/posts/new-post-button';
import { PostList } from '@/components/posts/post-list';
import { EmptyState } from '@/components/ui/empty-state';
import { StackPage } from '@/components/ui/stack-page';
import { useHashtagPosts } from '@/hooks/use-posts';

export default function HashtagScreen(): ReactNode {
  const { tag } = useLocalSearchParams<{ tag: string }>();
  const query = useHashtagPosts(tag);

  return (
    <StackPage title={`#${tag}`} background="surface">
      <PostList
        isFeed
        query={query}
        posts={query.data ?? []}
        emptyState={
          <EmptyState
            title="No posts with this hashtag"
            text="Be the first in your Pack or neighbourhood to use it."
          >
            <NewPostButton />
          </EmptyState>
        }
      />
    </StackPage>
  );
}
