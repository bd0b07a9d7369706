import { useStore } from 'zustand';

import type { Outbox, OutboxEntry } from '@/store/outbox';

export function useOutboxEntries<Payload>(outbox: Outbox<Payload>): OutboxEntry<Payload>[] {
  return useStore(outbox.store, (state) => state.entries);
}

/** The uploaded fraction of the entry's photo, or null when it is not being uploaded. */
export function useUploadProgress<Payload>(
  outbox: Outbox<Payload>,
  clientId: string,
): number | null {
  return useStore(outbox.uploadStore, (upload) =>
    upload.clientId === clientId ? upload.fraction : null,
  );
}
