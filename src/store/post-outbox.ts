import { createPost } from '@/api/sdk.gen';
import type { DogSummary, PostView } from '@/api/types.gen';
import { prependItem } from '@/lib/pagination';
import { invalidateKeys } from '@/lib/query-invalidation';
import { queryKeys } from '@/lib/query-keys';
import type { Core } from '@/store/core';
import { createOutbox, type Outbox, type OutboxEntry } from '@/store/outbox';

type PostPayload = Pick<PostView, 'caption'>;

export type QueuedPost = OutboxEntry<PostPayload>;

export type PostOutbox = Outbox<PostPayload>;

/** A published post, or a preview of `outboxEntry` in the same shape. */
export type ListedPost = Omit<PostView, 'hashtags'> & { outboxEntry?: QueuedPost };

export function createPostOutbox(core: Core): PostOutbox {
  return createOutbox(core, 'post', async ({ clientId, payload, photoUrl }) => {
    if (photoUrl === null) throw new Error(`Post ${clientId} was enqueued without a photo`);
    const { data: post } = await createPost({
      body: { ...payload, client_id: clientId, image_url: photoUrl },
    });
    core.queryClient.setQueryData(queryKeys.feed, prependItem(post));
    void invalidateKeys(core.queryClient, [queryKeys.posts]);
  });
}

/** Unlike `id`, this key stays the same when a queued post is published. */
export function getPostKey(post: ListedPost): string {
  return `${post.dog_id}:${post.client_id}`;
}

function buildPreview(entry: QueuedPost, author: DogSummary): ListedPost | null {
  if (entry.photo === null) return null;
  return {
    id: entry.clientId,
    client_id: entry.clientId,
    dog_id: author.id,
    dog: author,
    is_pack_member: false,
    image_url: entry.photo.uri,
    image_width: entry.photo.width,
    image_height: entry.photo.height,
    caption: entry.payload.caption,
    created_at: entry.createdAt,
    outboxEntry: entry,
  };
}

/** Puts `entries` above `posts`, newest first. After a lost response, `posts` may have one already. */
export function prependQueuedPosts(
  posts: PostView[],
  entries: QueuedPost[],
  author: DogSummary,
): ListedPost[] {
  const publishedKeys = new Set(posts.map(getPostKey));
  const previews = entries
    .flatMap((entry) => buildPreview(entry, author) ?? [])
    .filter((preview) => !publishedKeys.has(getPostKey(preview)));
  return [...previews.reverse(), ...posts];
}
