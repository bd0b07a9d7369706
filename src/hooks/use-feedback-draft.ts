import { useStore } from 'zustand';

import type { ReportTarget } from '@/data/report';
import { useContainer } from '@/hooks/use-container';
import type { FeedbackDraft } from '@/store/feedback-drafts';

const EMPTY_DRAFT: FeedbackDraft = {
  text: '',
  screenshot: null,
  topic: null,
  reason: null,
  shouldBlock: false,
};

interface FeedbackDraftState {
  draft: FeedbackDraft;
  updateDraft(changes: Partial<FeedbackDraft>): void;
  clearDraft(): void;
}

/** The saved draft of the report about `target`, or of the ordinary note without one. */
export function useFeedbackDraft(target?: ReportTarget): FeedbackDraftState {
  const { feedbackDrafts } = useContainer();
  const key = target ? `${target.subject}:${target.postId ?? target.dog.id}` : 'note';
  const draft = useStore(feedbackDrafts, (drafts) => drafts[key] ?? EMPTY_DRAFT);

  return {
    draft,
    updateDraft: (changes) =>
      feedbackDrafts.setState((drafts) => ({
        [key]: { ...EMPTY_DRAFT, ...drafts[key], ...changes },
      })),
    clearDraft: () => feedbackDrafts.setState({ [key]: undefined }),
  };
}
