import { Platform } from 'react-native';

import { createFeedback } from '@/api/sdk.gen';
import type { FeedbackInput } from '@/api/types.gen';
import { APP_VERSION } from '@/lib/app-version';
import { ERROR_MESSAGES } from '@/lib/error-messages';
import { prependItem } from '@/lib/pagination';
import { invalidateKeys } from '@/lib/query-invalidation';
import { queryKeys } from '@/lib/query-keys';
import type { Core } from '@/store/core';
import { createOutbox, type Outbox, type OutboxEntry } from '@/store/outbox';

type FeedbackPayload = Pick<FeedbackInput, 'body' | 'topic' | 'report'>;

export type QueuedNote = OutboxEntry<FeedbackPayload>;

export type FeedbackOutbox = Outbox<FeedbackPayload>;

export function createFeedbackOutbox(core: Core): FeedbackOutbox {
  return createOutbox(core, 'feedback', async ({ clientId, payload, photoUrl }) => {
    const { data: note } = await createFeedback({
      body: {
        ...payload,
        client_id: clientId,
        screenshot_url: photoUrl,
        app_version: APP_VERSION,
        platform: Platform.OS,
      },
    });
    core.queryClient.setQueryData(queryKeys.feedback, prependItem(note));
    void invalidateKeys(core.queryClient, [queryKeys.feedback]);
  });
}

/** Tells the owner why a note has not arrived. */
export function describeQueuedNote({ status, errorCode }: QueuedNote): string {
  if (status === 'refused' || errorCode === 'too_many_notes') {
    return ERROR_MESSAGES[errorCode ?? 'unknown'];
  }
  return 'Saved. We’ll send it when we can.';
}
