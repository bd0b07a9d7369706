import { type StoreApi, useStore } from 'zustand';

export interface DraftState<Draft> {
  draft: Draft;
  updateDraft(changes: Partial<Draft>): void;
  clearDraft(): void;
}

/** The draft that `store` holds under `key`, or `emptyDraft` when it holds none. */
export function useDraft<Draft extends object>(
  store: StoreApi<Partial<Record<string, Draft>>>,
  key: string,
  emptyDraft: Draft,
): DraftState<Draft> {
  const savedDraft = useStore(store, (drafts) => drafts[key]);

  return {
    draft: savedDraft ?? emptyDraft,
    updateDraft: (changes) =>
      store.setState((drafts) => ({ [key]: { ...emptyDraft, ...drafts[key], ...changes } })),
    clearDraft: () => store.setState({ [key]: undefined }),
  };
}
