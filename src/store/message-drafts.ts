import type { StoreApi } from 'zustand';

import type { LocalPhoto } from '@/lib/services';
import type { Core } from '@/store/core';

export interface MessageDraft {
  text: string;
  photo: LocalPhoto | null;
}

/** Keyed by the other dog's id. */
export type MessageDrafts = StoreApi<Partial<Record<string, MessageDraft>>>;

export function createMessageDrafts({ accountStorage }: Core): MessageDrafts {
  return accountStorage.createStore('message-drafts', {});
}
