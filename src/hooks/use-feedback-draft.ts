import type { ReportTarget } from '@/data/report';
import { useContainer } from '@/hooks/use-container';
import { type DraftState, useDraft } from '@/hooks/use-draft';
import type { FeedbackDraft } from '@/store/feedback-drafts';

const EMPTY_DRAFT: FeedbackDraft = {
  text: '',
  screenshot: null,
  topic: null,
  reason: null,
  shouldBlock: false,
};

/** The saved draft of the report about `target`, or of the ordinary note without one. */
export function useFeedbackDraft(target?: ReportTarget): DraftState<FeedbackDraft> {
  const { feedbackDrafts } = useContainer();
  const key = target ? `${target.subject}:${target.postId ?? target.dog.id}` : 'note';
  return useDraft(feedbackDrafts, key, EMPTY_DRAFT);
}
