import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedbackView } from '@/api/types.gen';
import { NoteCard } from '@/components/feedback/note-card';
import { DogFace } from '@/components/mascot/dog-face';
import { AppText } from '@/components/ui/app-text';
import { radii, spacing } from '@/constants/theme';
import { formatReportSubject } from '@/data/report';
import { useTheme } from '@/hooks/use-theme';

type SentNoteCardProps = { note: FeedbackView; isReplyNew: boolean };

export function SentNoteCard({ note, isReplyNew }: SentNoteCardProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NoteCard
      status={note.status}
      topic={note.topic}
      createdAt={note.created_at}
      title={
        note.report_subject && formatReportSubject(note.report_subject, note.reported_dog_name)
      }
      body={note.body}
      screenshotUrl={note.screenshot_url}
    >
      {note.reply ? (
        <View style={[styles.reply, { backgroundColor: colors.surface }]}>
          <View style={[styles.avatar, { backgroundColor: colors.primaryTint }]}>
            <DogFace size={32} />
          </View>
          <View style={styles.text}>
            <View style={styles.author}>
              <AppText variant="captionStrong" color="textAccent">
                Wagalong team
              </AppText>
              {isReplyNew && (
                <AppText variant="captionStrong" color="success">
                  New
                </AppText>
              )}
            </View>
            <AppText selectable variant="callout">
              {note.reply}
            </AppText>
          </View>
        </View>
      ) : null}
    </NoteCard>
  );
}

const styles = StyleSheet.create({
  reply: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  avatar: { padding: spacing.xs, borderRadius: radii.pill },
  text: { flex: 1 },
  author: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
});
