import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportSubject } from '@/api/types.gen';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Photo } from '@/components/ui/photo';
import { radii, spacing } from '@/constants/theme';
import { formatReportSubject, type ReportTarget } from '@/data/report';
import { useCachedPost } from '@/hooks/use-posts';
import { useTheme } from '@/hooks/use-theme';

const PICTURE_SIZE = 64;

const COPIED_CONTENT: Record<ReportSubject, string> = {
  profile: 'this profile',
  pin: 'this profile and its note',
  post: 'this post',
  conversation: 'their latest messages to you',
};

export function ReportSubjectCard({ target }: { target: ReportTarget }): ReactNode {
  const { colors } = useTheme();
  const post = useCachedPost(target.postId);

  return (
    <View style={[styles.card, { backgroundColor: colors.primaryTint }]}>
      {post ? (
        <Photo url={post.image_url} style={styles.postPhoto} />
      ) : (
        <Avatar dog={target.dog} size={PICTURE_SIZE} ring="card" />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {formatReportSubject(target.subject, target.dog.name)}
        </AppText>
        {post?.caption ? (
          <AppText variant="callout" numberOfLines={2}>
            {post.caption}
          </AppText>
        ) : null}
        <AppText variant="caption" color="textAccent">
          {`The team will see ${COPIED_CONTENT[target.subject]}. Your report is confidential.`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl,
  },
  postPhoto: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.sm },
  text: { flex: 1, gap: spacing.xs },
});
