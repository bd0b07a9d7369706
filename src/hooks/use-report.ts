import { type MutationStatus, useMutation } from '@tanstack/react-query';

import type { ReportReason } from '@/api/types.gen';
import { buildReportBody, type ReportTarget } from '@/data/report';
import { useBlockDog } from '@/hooks/use-blocks';
import { useContainer } from '@/hooks/use-container';
import { useOutboxEntries } from '@/hooks/use-outbox';
import type { FeedbackDraft } from '@/store/feedback-drafts';
import type { QueuedNote } from '@/store/feedback-outbox';
import { showToast } from '@/store/toast-store';

const MAX_BLOCK_DELAY_MS = 2000;

export interface ReportSubmission {
  deliveryStatus: MutationStatus;
  /** The report's outbox entry, from a failed first attempt until it is delivered. */
  queuedReport: QueuedNote | undefined;
  blockStatus: MutationStatus;
  blockError: Error | null;
  sendReport(reason: ReportReason, draft: FeedbackDraft): void;
  retryBlock(): void;
}

export function useReportSubmission(target: ReportTarget): ReportSubmission {
  const { dog, subject, postId, isBlocked } = target;
  const { feedbackOutbox } = useContainer();
  const queuedNotes = useOutboxEntries(feedbackOutbox);
  const blockDog = useBlockDog();

  const delivery = useMutation({
    mutationFn: ({ reason, draft }: { reason: ReportReason; draft: FeedbackDraft }) =>
      feedbackOutbox.enqueueEntry(
        {
          body: buildReportBody(reason, draft.text),
          topic: 'safety',
          report: { dog_id: dog.id, subject, reason, post_id: postId },
        },
        draft.screenshot,
      ),
  });

  const block = useMutation({
    mutationFn: async (firstAttempt: Promise<unknown> | null) => {
      // A block hides the pin whose note the server copies, so the report goes first if it is quick.
      const timeout = new Promise((resolve) => setTimeout(resolve, MAX_BLOCK_DELAY_MS));
      await Promise.race([firstAttempt, timeout]);
      await blockDog.mutateAsync(dog.id);
    },
    // The owner may have left the screen by now.
    onError: () => showToast({ message: `${dog.name} isn’t blocked yet. Please try again.` }),
    meta: { handlesError: true },
  });

  return {
    deliveryStatus: delivery.status,
    queuedReport: queuedNotes.find(({ clientId }) => clientId === delivery.data?.clientId),
    blockStatus: block.status,
    blockError: block.error,
    sendReport(reason, draft) {
      const firstAttempt = delivery.mutateAsync({ reason, draft });
      if (draft.shouldBlock && !isBlocked) block.mutate(firstAttempt);
    },
    retryBlock: () => block.mutate(null),
  };
}
