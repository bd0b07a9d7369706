import type { StoreApi } from 'zustand';

import type { FeedbackTopic, ReportReason } from '@/api/types.gen';
import type { LocalPhoto } from '@/lib/services';
import type { Core } from '@/store/core';

export interface FeedbackDraft {
  text: string;
  screenshot: LocalPhoto | null;
  topic: FeedbackTopic | null;
  reason: ReportReason | null;
  shouldBlock: boolean;
}

/** One draft for the ordinary note, and one for each report that has been started. */
export type FeedbackDrafts = StoreApi<Partial<Record<string, FeedbackDraft>>>;

export function createFeedbackDrafts({ accountStorage }: Core): FeedbackDrafts {
  return accountStorage.createStore('feedback-drafts', {});
}
