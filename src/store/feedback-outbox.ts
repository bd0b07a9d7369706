import { createFeedback } from '@/api/sdk.gen';
import type { FeedbackInput, FeedbackView } from '@/api/types.gen';
import { updatePages } from '@/lib/pagination';
import { queryKeys } from '@/lib/query-keys';
import type { Core } from '@/store/core';
import { createOutbox, type Outbox } from '@/store/outbox';

export type FeedbackPayload = Omit<FeedbackInput, 'client_id' | 'screenshot_url'>;

export type FeedbackOutbox = Outbox<FeedbackPayload>;

export function createFeedbackOutbox(core: Core): FeedbackOutbox {
  return createOutbox(core, 'feedback', async ({ clientId, payload, photoUrl }) => {
    const { data: note } = await createFeedback({
      body: { ...payload, client_id: clientId, screenshot_url: photoUrl },
    });
    core.queryClient.setQueryData(
      queryKeys.feedback,
      updatePages<FeedbackView>((notes, pageIndex) => {
        const otherNotes = notes.filter(({ id }) => id !== note.id);
        return pageIndex === 0 ? [note, ...otherNotes] : otherNotes;
      }),
    );
  });
}
