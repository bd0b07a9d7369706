import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { FeedbackView } from '@/api/types.gen';
import { QueuedNotes } from '@/components/feedback/queued-notes';
import { SentNoteCard } from '@/components/feedback/sent-note-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { SectionHeading } from '@/components/ui/section-heading';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { radii, spacing } from '@/constants/theme';
import { useContainer } from '@/hooks/use-container';
import { useFeedbackNotes, useMarkRepliesRead } from '@/hooks/use-feedback';
import { useOutboxEntries } from '@/hooks/use-outbox';
import { useTheme } from '@/hooks/use-theme';
import { loadNextPage } from '@/lib/pagination';

/** The distance from a caret on the note's first line to just below Send. */
const KEYBOARD_CLEARANCE = 200;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 75, minimumViewTime: 0 };

function FormScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}

export function NoteList({ form }: { form: ReactNode }): ReactNode {
  const { shadows } = useTheme();
  const padding = useContentPadding();
  const listRef = useRef<FlashListRef<FeedbackView>>(null);
  const queuedNotes = useOutboxEntries(useContainer().feedbackOutbox);
  const query = useFeedbackNotes();
  // After a lost response, a note is on the server and still in the outbox.
  const queuedIds = queuedNotes.map((note) => note.clientId);
  const notes = (query.data ?? []).filter((note) => !queuedIds.includes(note.client_id));

  // FlashList reports a change of the visible indices, not a change of the notes at them.
  const [visibleIndices, setVisibleIndices] = useState<(number | null)[]>([]);
  const visibleNotes = notes.filter((_note, index) => visibleIndices.includes(index));
  const markedIds = useMarkRepliesRead(visibleNotes);
  const unseenNote = notes.find((note) => note.has_unread_reply && !visibleNotes.includes(note));

  function scrollToNote(note: FeedbackView): void {
    const index = notes.indexOf(note);
    void listRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.9 });
    // A card that is taller than the screen never reaches the viewability threshold.
    setVisibleIndices([index]);
  }

  const emptyState = query.data ? (
    <EmptyState pose="wag" title="No notes yet" text="Your notes and our replies will be here." />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={notes}
        keyExtractor={(note) => note.id}
        renderItem={({ item }) => (
          <SentNoteCard
            note={item}
            isReplyNew={item.has_unread_reply || markedIds.includes(item.id)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {form}
            <SectionHeading title="Your notes" style={styles.heading} />
            <QueuedNotes notes={queuedNotes} />
          </View>
        }
        ListEmptyComponent={queuedNotes.length === 0 ? emptyState : null}
        renderScrollComponent={FormScrollView}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a new first note scrolls the form out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleIndices(viewableItems.map(({ index }) => index))
        }
        onEndReached={() => loadNextPage(query)}
        contentContainerStyle={padding}
      />
      {unseenNote && (
        <Button
          compact
          icon="arrow-down"
          label="New reply"
          onPress={() => scrollToNote(unseenNote)}
          style={[
            styles.replyButton,
            { bottom: padding.paddingBottom, boxShadow: shadows.floating },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  heading: { marginTop: spacing.xl, marginBottom: spacing.sm },
  replyButton: { position: 'absolute', alignSelf: 'center', borderRadius: radii.pill },
});
