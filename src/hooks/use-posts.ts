import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { deletePost, listDogPosts, listFeed } from '@/api/sdk.gen';
import type { PostView } from '@/api/types.gen';
import { useContainer } from '@/hooks/use-container';
import { parseError } from '@/lib/api-error';
import { createPagedQuery, type Pages, updatePages } from '@/lib/pagination';
import { invalidateKeys } from '@/lib/query-invalidation';
import { queryKeys } from '@/lib/query-keys';
import type { ListedPost } from '@/store/post-outbox';
import { showToast } from '@/store/toast-store';

export type PostsQuery = UseInfiniteQueryResult<PostView[]>;

export function useFeed(): PostsQuery {
  return useInfiniteQuery(
    createPagedQuery(queryKeys.feed, (cursor) => listFeed({ query: { cursor } })),
  );
}

export function useHashtagPosts(hashtag: string): PostsQuery {
  return useInfiniteQuery(
    createPagedQuery([...queryKeys.hashtagPosts, hashtag], (cursor) =>
      listFeed({ query: { hashtag, cursor } }),
    ),
  );
}

export function useDogPosts(dogId: string): PostsQuery {
  return useInfiniteQuery(
    createPagedQuery([...queryKeys.dogPosts, dogId], (cursor) =>
      listDogPosts({ path: { dog_id: dogId }, query: { cursor } }),
    ),
  );
}

async function deletePublishedPost(postId: string): Promise<void> {
  try {
    await deletePost({ path: { post_id: postId } });
  } catch (error) {
    // Another phone, or a request whose response was lost, has already deleted it.
    if (parseError(error).code !== 'not_found') throw error;
  }
}

export function useDeletePost(): UseMutationResult<void, Error, ListedPost> {
  const { queryClient, postOutbox } = useContainer();
  return useMutation({
    mutationFn: async (post) => {
      if (!post.outboxEntry) await deletePublishedPost(post.id);
      // A published post is still queued if the response to it was lost.
      postOutbox.removeEntry(post.client_id);
    },
    onSuccess: (_result, post) => {
      queryClient.setQueriesData(
        { queryKey: queryKeys.posts },
        updatePages<PostView>((posts) => posts.filter(({ id }) => id !== post.id)),
      );
      void invalidateKeys(queryClient, [queryKeys.posts]);
      showToast({ message: 'Post deleted.' });
    },
  });
}

/** The post as one of the loaded lists holds it. */
export function useCachedPost(postId: string | undefined): PostView | undefined {
  return useQueryClient()
    .getQueriesData<Pages<PostView>>({ queryKey: queryKeys.posts })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((post) => post.id === postId);
}
