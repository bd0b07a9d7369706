import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PostList } from '@/components/posts/post-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackPage } from '@/components/ui/stack-page';
import { useDogPosts } from '@/hooks/use-posts';
import { navigateBack } from '@/lib/navigation';

/** The post that was tapped in a profile's grid, followed by that dog's older posts. */
export default function DogPostsScreen(): ReactNode {
  const { dogId, firstPostId } = useLocalSearchParams<{ dogId: string; firstPostId?: string }>();
  const query = useDogPosts(dogId);
  const posts = query.data ?? [];
  const firstIndex = posts.findIndex((post) => post.id === firstPostId);

  return (
    <StackPage title="Posts" background="surface">
      <PostList
        query={query}
        posts={firstIndex === -1 ? posts : posts.slice(firstIndex)}
        emptyState={
          <EmptyState title="No posts here">
            <Button label="Go back" onPress={navigateBack} />
          </EmptyState>
        }
      />
    </StackPage>
  );
}
