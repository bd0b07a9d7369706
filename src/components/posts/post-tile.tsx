import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PostView } from '@/api/types.gen';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Photo } from '@/components/ui/photo';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { splitCaption } from '@/data/caption';
import { formatLongDate } from '@/data/time';

export function PostTile({ post }: { post: PostView }): ReactNode {
  const summary = post.caption || formatLongDate(new Date(post.created_at));

  function openPost(): void {
    router.navigate({
      pathname: '/dog-posts/[dogId]',
      params: { dogId: post.dog_id, firstPostId: post.id },
    });
  }

  return (
    <Touchable aria-label={`Open post: ${summary}`} onPress={openPost} style={styles.tile}>
      <Card variant="outlined" padded={false} style={styles.card}>
        <Photo url={post.image_url} style={styles.photo} />
        <View style={styles.summary}>
          <AppText variant="caption" numberOfLines={2}>
            {splitCaption(summary).map(({ text, hashtag }, index) =>
              hashtag === null ? (
                text
              ) : (
                <AppText key={index} variant="captionStrong" color="textAccent">
                  {text}
                </AppText>
              ),
            )}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.xs },
  card: { flexGrow: 1 },
  photo: { aspectRatio: 4 / 3 },
  summary: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
