import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { PostCaption } from '@/components/posts/post-caption';
import { QueuedPostStatus } from '@/components/posts/queued-post-status';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { Skeleton } from '@/components/ui/skeleton';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { formatRelativeTime } from '@/data/time';
import { useMyDog } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import { openDogProfile } from '@/lib/navigation';
import { getPostKey, type ListedPost } from '@/store/post-outbox';

const AVATAR_SIZE = 40;
/** A photo outside this range is cropped in the card, and whole in the viewer. */
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

type PostCardProps = {
  post: ListedPost;
  /** Only in the feed is an author outside the Pack known to be nearby. */
  isInFeed: boolean;
  onOpenMenu: () => void;
  onOpenPhoto: () => void;
};

function getAspectRatio({ image_width, image_height }: ListedPost): number {
  return Math.min(Math.max(image_width / image_height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

export function PostCard({ post, isInFeed, onOpenMenu, onOpenPhoto }: PostCardProps): ReactNode {
  const myDog = useMyDog();
  const time = formatRelativeTime(post.created_at, useNow());
  const { dog } = post;

  function formatSubtitle(): string {
    if (dog.id === myDog.id) return `You · ${time}`;
    if (post.is_pack_member) return `In your Pack · ${time}`;
    return isInFeed ? `Nearby · ${time}` : time;
  }

  return (
    <Card role="article" padded={false}>
      <View style={styles.header}>
        <Touchable role="link" onPress={() => openDogProfile(dog.id)} style={styles.author}>
          <Avatar dog={dog} size={AVATAR_SIZE} />
          <View style={styles.titles}>
            <AppText variant="heading" numberOfLines={1}>
              {dog.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatSubtitle()}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={`Options for ${dog.name}’s post`}
          onPress={onOpenMenu}
        />
      </View>
      {post.caption !== '' && <PostCaption caption={post.caption} />}
      <View>
        <Pressable
          role="button"
          aria-label={`View ${dog.name}’s photo`}
          onPress={onOpenPhoto}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <Photo
            url={post.image_url}
            recyclingKey={getPostKey(post)}
            style={{ aspectRatio: getAspectRatio(post) }}
          />
        </Pressable>
        {post.outboxEntry && <QueuedPostStatus entry={post.outboxEntry} />}
      </View>
    </Card>
  );
}

export function PostCardSkeleton(): ReactNode {
  return (
    <Card accessible role="progressbar" aria-label="Loading" padded={false}>
      <View style={styles.header}>
        <View style={styles.author}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
          <Skeleton width="45%" height={16} />
        </View>
      </View>
      <Skeleton height={280} radius={0} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    paddingTop: spacing.md,
  },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
  pressed: { opacity: 0.85 },
});
