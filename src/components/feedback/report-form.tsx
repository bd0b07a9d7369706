import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReportReasonSchema } from '@/api/schemas.gen';
import type { ReportReason } from '@/api/types.gen';
import { FeedbackDisclosure } from '@/components/feedback/feedback-disclosure';
import { ReportSubjectCard } from '@/components/feedback/report-subject-card';
import { ScreenshotField } from '@/components/feedback/screenshot-field';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { TextField } from '@/components/ui/text-field';
import { getTooLongError } from '@/data/feedback';
import { MAX_DETAILS_LENGTH, REASON_LABELS, type ReportTarget } from '@/data/report';
import { useFeedbackDraft } from '@/hooks/use-feedback-draft';
import type { FeedbackDraft } from '@/store/feedback-drafts';

const REASON_OPTIONS = ReportReasonSchema.enum.map((value) => ({
  value,
  label: REASON_LABELS[value],
}));

type ReportFormProps = {
  target: ReportTarget;
  onSubmit: (reason: ReportReason, draft: FeedbackDraft) => void;
};

export function ReportForm({ target, onSubmit }: ReportFormProps): ReactNode {
  const { draft, updateDraft, clearDraft } = useFeedbackDraft(target);
  const tooLongError = getTooLongError(draft.text, MAX_DETAILS_LENGTH);

  function submitReport(): void {
    if (draft.reason === null) return;
    onSubmit(draft.reason, draft);
    clearDraft();
  }

  const sendButton = (
    <Button
      label="Send report"
      icon="paper-plane"
      disabled={draft.reason === null || tooLongError !== undefined}
      onPress={submitReport}
    />
  );

  return (
    <ScrollContent footer={sendButton}>
      <ReportSubjectCard target={target} />
      <ChipGroup
        twoColumns
        label="What’s wrong?"
        options={REASON_OPTIONS}
        value={draft.reason}
        onChange={(reason) => updateDraft({ reason })}
      />
      {!target.isBlocked && (
        <SettingsGroup>
          <SettingsRow
            icon="ban-outline"
            tone="danger"
            label={`Also block ${target.dog.name}`}
            subtitle="Hides you from each other"
            checkRole="checkbox"
            checked={draft.shouldBlock}
            onPress={() => updateDraft({ shouldBlock: !draft.shouldBlock })}
          />
        </SettingsGroup>
      )}
      <View>
        <TextField
          multiline
          label="Anything to add? (optional)"
          placeholder="What happened, and when?"
          value={draft.text}
          maxCharacters={MAX_DETAILS_LENGTH}
          error={tooLongError}
          onChangeText={(text) => updateDraft({ text })}
        />
        <ScreenshotField
          screenshot={draft.screenshot}
          onChange={(screenshot) => updateDraft({ screenshot })}
        />
        <FeedbackDisclosure />
      </View>
    </ScrollContent>
  );
}
