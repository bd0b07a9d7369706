import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FeedbackTopic } from '@/api/types.gen';
import { FeedbackDisclosure } from '@/components/feedback/feedback-disclosure';
import { ScreenshotField } from '@/components/feedback/screenshot-field';
import { Button } from '@/components/ui/button';
import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { getTooLongError, getTooShortHint, MAX_NOTE_LENGTH, TOPIC_LABELS } from '@/data/feedback';
import { useContainer } from '@/hooks/use-container';
import { useFeedbackDraft } from '@/hooks/use-feedback-draft';
import { describeQueuedNote } from '@/store/feedback-outbox';
import { showToast } from '@/store/toast-store';

const TOPIC_OPTIONS: ChipOption<FeedbackTopic>[] = [
  { value: 'idea', label: TOPIC_LABELS.idea, icon: 'bulb-outline' },
  { value: 'problem', label: TOPIC_LABELS.problem, icon: 'construct-outline' },
  { value: 'safety', label: TOPIC_LABELS.safety, icon: 'shield-checkmark-outline' },
  { value: 'other', label: TOPIC_LABELS.other, icon: 'chatbox-outline' },
];

const TEXT_ONLY_TOPIC_OPTIONS = TOPIC_OPTIONS.map(({ value, label }) => ({ value, label }));
/** The narrowest window in which the topics fit on one row with their icons. */
const MIN_WIDTH_FOR_ICONS = 390;

const THANK_YOU_MESSAGE = 'Thank you! Your note is with the team.';

export function NoteForm(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { feedbackOutbox, session } = useContainer();
  const { draft, updateDraft, clearDraft } = useFeedbackDraft();
  const { text, topic, screenshot } = draft;
  const tooShortHint = getTooShortHint(text);
  const tooLongError = getTooLongError(text, MAX_NOTE_LENGTH);

  async function sendNote(): Promise<void> {
    Keyboard.dismiss();
    const firstAttempt = feedbackOutbox.enqueueEntry({ body: text.trim(), topic }, screenshot);
    clearDraft();
    const queuedNote = await firstAttempt;
    // An ended session empties the outbox, which must not be taken for a delivery.
    if (!session.isSignedIn()) return;
    showToast({ message: queuedNote ? describeQueuedNote(queuedNote) : THANK_YOU_MESSAGE });
  }

  return (
    <View style={styles.form}>
      <ChipGroup
        label="What’s it about?"
        options={width / fontScale < MIN_WIDTH_FOR_ICONS ? TEXT_ONLY_TOPIC_OPTIONS : TOPIC_OPTIONS}
        value={topic}
        onChange={(value) => updateDraft({ topic: value === topic ? null : value })}
      />
      <View>
        <TextField
          multiline
          label="Your note"
          placeholder="Tell us what you love, or what we could do better."
          value={text}
          maxCharacters={MAX_NOTE_LENGTH}
          error={tooLongError}
          onChangeText={(value) => updateDraft({ text: value })}
        />
        <ScreenshotField
          textHint={tooShortHint}
          screenshot={screenshot}
          onChange={(value) => updateDraft({ screenshot: value })}
        />
        <Button
          label="Send"
          icon="paper-plane"
          disabled={Boolean(tooShortHint ?? tooLongError)}
          onPress={sendNote}
          style={styles.send}
        />
        <FeedbackDisclosure />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  send: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
