import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedbackStatus, FeedbackTopic } from '@/api/types.gen';
import { ScreenshotThumbnail } from '@/components/feedback/screenshot-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { spacing, type Tone } from '@/constants/theme';
import { TOPIC_LABELS } from '@/data/feedback';
import { formatRelativeTime } from '@/data/time';
import { useNow } from '@/hooks/use-now';
import type { QueuedNote } from '@/store/feedback-outbox';

type NoteStatus = FeedbackStatus | QueuedNote['status'];

const STATUS_TAGS: Record<NoteStatus, { label: string; tone: Tone; icon: IconName }> = {
  pending: { label: 'Waiting', tone: 'neutral', icon: 'time-outline' },
  refused: { label: 'Not sent', tone: 'danger', icon: 'alert-circle-outline' },
  sent: { label: 'Sent', tone: 'neutral', icon: 'checkmark' },
  replied: { label: 'Replied', tone: 'success', icon: 'checkmark-done' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'archive-outline' },
};

type NoteCardProps = {
  status: NoteStatus;
  topic?: FeedbackTopic | null;
  createdAt: string;
  title?: string | null;
  body: string;
  screenshotUrl?: string | null;
  children?: ReactNode;
};

export function NoteCard({
  status,
  topic,
  createdAt,
  title,
  body,
  screenshotUrl,
  children,
}: NoteCardProps): ReactNode {
  const now = useNow();

  return (
    <Card role="article" variant="outlined" style={styles.card}>
      <View style={styles.header}>
        {topic && <Tag label={TOPIC_LABELS[topic]} />}
        <AppText variant="caption" color="textSecondary" style={styles.time}>
          {formatRelativeTime(createdAt, now)}
        </AppText>
        <Tag {...STATUS_TAGS[status]} />
      </View>
      <View style={styles.content}>
        <View style={styles.text}>
          {title ? <AppText variant="calloutStrong">{title}</AppText> : null}
          <AppText selectable variant="callout">
            {body}
          </AppText>
        </View>
        {screenshotUrl ? <ScreenshotThumbnail url={screenshotUrl} /> : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  time: { flexGrow: 1 },
  content: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
});
