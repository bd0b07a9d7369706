import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteCard } from '@/components/feedback/note-card';
import { AppText } from '@/components/ui/app-text';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { radii, spacing, tones } from '@/constants/theme';
import { useContainer } from '@/hooks/use-container';
import { useTheme } from '@/hooks/use-theme';
import { describeQueuedNote, type QueuedNote } from '@/store/feedback-outbox';

export function QueuedNotes({ notes }: { notes: QueuedNote[] }): ReactNode {
  const { feedbackOutbox } = useContainer();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // The sheet closes by itself when its note leaves the outbox, deleted or delivered.
  const noteToDelete = notes.find(({ clientId }) => clientId === selectedId);

  return (
    <>
      {notes.map((note) => (
        <QueuedNoteCard
          key={note.clientId}
          note={note}
          onRetry={() => feedbackOutbox.retryEntry(note.clientId)}
          onDelete={() => setSelectedId(note.clientId)}
        />
      ))}
      <ConfirmSheet
        destructive
        visible={noteToDelete !== undefined}
        title="Delete this note?"
        message="We’ll stop trying to send it, and its text will be gone."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        onConfirm={() => noteToDelete && feedbackOutbox.removeEntry(noteToDelete.clientId)}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}

type QueuedNoteCardProps = { note: QueuedNote; onRetry: () => void; onDelete: () => void };

function QueuedNoteCard({ note, onRetry, onDelete }: QueuedNoteCardProps): ReactNode {
  const { colors } = useTheme();
  const isRefused = note.status === 'refused';
  const tone = tones[isRefused ? 'danger' : 'neutral'];

  return (
    <NoteCard
      status={note.status}
      topic={note.payload.topic}
      createdAt={note.createdAt}
      body={note.payload.body}
      screenshotUrl={note.photo?.uri}
    >
      <View style={[styles.delivery, { backgroundColor: colors[tone.background] }]}>
        <AppText variant="caption" color={tone.foreground} style={styles.description}>
          {describeQueuedNote(note)}
        </AppText>
        {isRefused && (
          <IconButton variant="plain" icon="refresh" label="Send again" onPress={onRetry} />
        )}
        <IconButton variant="plain" icon="trash-outline" label="Delete note" onPress={onDelete} />
      </View>
    </NoteCard>
  );
}

const styles = StyleSheet.create({
  delivery: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.md },
  description: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
