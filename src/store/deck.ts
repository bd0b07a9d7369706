import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { DeckCard } from '@/api/types.gen';
import type { DeckFilters } from '@/data/deck-filters';
import type { Choice } from '@/data/swipe';
import { parseError } from '@/lib/api-error';
import { createDeckPager, type DeckPager, type DeckPages } from '@/lib/deck-pager';
import {
  checkIsCardStale,
  isStaleCardError,
  revertDecision,
  type SavedDecision,
  saveDecision,
} from '@/lib/deck-requests';
import { getErrorMessage } from '@/lib/error-messages';
import type { KeyedQueue } from '@/lib/keyed-queue';
import type { Unsubscribe } from '@/lib/services';
import { showToast } from '@/store/toast-store';

/** The next page loads once this few cards remain. Its request can queue behind many decisions. */
const PREFETCH_THRESHOLD = 30;

export type Decision = { card: DeckCard; choice: Choice; canUndo: boolean };

export interface DeckState {
  /** The undecided cards, top first. */
  cards: DeckCard[];
  /** Newest last. */
  decisions: Decision[];
  /** Dogs whose request an Add accepted, and whose celebration is not dismissed yet. */
  newMembers: DeckCard[];
  hasLoadedAllPages: boolean;
  pageError: Error | null;
}

export interface Deck {
  store: StoreApi<DeckState>;
  /** Replaces the cards with those that match `filters`, and pages until unsubscribed. */
  loadCards(filters: DeckFilters): Unsubscribe;
  loadNextPage(): void;
  decideCard(dogId: string, choice: Choice): void;
  undoDecision(): void;
  removeDog(dogId: string): void;
  /** Removes the dog if it was invited or blocked on another screen. */
  removeDogIfStale(dogId: string): void;
  dismissCelebration(): void;
}

const UNLOADED_STATE = { cards: [], decisions: [], hasLoadedAllPages: false, pageError: null };

export function selectCanUndo({ decisions }: DeckState): boolean {
  return decisions.at(-1)?.canUndo ?? false;
}

function reportFailure(summary: string, error: unknown): void {
  if (parseError(error).isSessionError) return;
  showToast({ message: `${summary} ${getErrorMessage(error)}` });
}

/**
 * Decisions and undos change the state at once, and are rolled back if their request fails.
 * `requestQueue` orders the requests of each dog, and outlives the deck as those requests do.
 */
export function createDeck(queryClient: QueryClient, requestQueue: KeyedQueue): Deck {
  const store = createStore<DeckState>(() => ({ ...UNLOADED_STATE, newMembers: [] }));
  const savedDecisions = new Map<Decision, SavedDecision>();
  let loadedDogIds = new Set<string>();
  let pager: DeckPager | null = null;

  function loadCards(filters: DeckFilters): Unsubscribe {
    pager = createDeckPager(queryClient, filters);
    return pager.subscribe(handlePages);
  }

  function handlePages({ data, error, hasNextPage }: DeckPages): void {
    if (data === undefined) {
      // The server still lists a dog whose decision is in flight.
      loadedDogIds = new Set(requestQueue.listPendingKeys());
      store.setState({ ...UNLOADED_STATE, pageError: error });
      return;
    }
    const newCards = data.filter((card) => !loadedDogIds.has(card.id));
    newCards.forEach((card) => loadedDogIds.add(card.id));
    store.setState(({ cards }) => ({
      cards: [...cards, ...newCards],
      hasLoadedAllPages: !hasNextPage,
      pageError: error,
    }));
    if (!error) prefetchPage();
  }

  function prefetchPage(): void {
    if (store.getState().cards.length <= PREFETCH_THRESHOLD) pager?.loadNextPage();
  }

  function applyDecision(decision: Decision): void {
    store.setState(({ cards, decisions }) => ({
      cards: cards.filter((card) => card.id !== decision.card.id),
      decisions: [...decisions, decision],
    }));
  }

  function restoreCard(decision: Decision): void {
    store.setState(({ cards, decisions }) => ({
      cards: [decision.card, ...cards],
      decisions: decisions.filter((other) => other !== decision),
    }));
  }

  function removeDog(dogId: string): void {
    store.setState(({ cards, decisions }) => ({
      cards: cards.filter((card) => card.id !== dogId),
      decisions: decisions.map((decision) =>
        decision.card.id === dogId ? { ...decision, canUndo: false } : decision,
      ),
    }));
    prefetchPage();
  }

  function decideCard(dogId: string, choice: Choice): void {
    const card = store.getState().cards.find(({ id }) => id === dogId);
    if (!card) return;
    const acceptsRequest = choice === 'add' && card.has_requested;
    const decision = { card, choice, canUndo: !acceptsRequest };
    applyDecision(decision);
    prefetchPage();
    void requestQueue.enqueueTask(dogId, () => sendDecision(decision));
  }

  function undoDecision(): void {
    const decision = store.getState().decisions.at(-1);
    if (!decision?.canUndo) return;
    restoreCard(decision);
    void requestQueue.enqueueTask(decision.card.id, () => sendUndo(decision));
  }

  async function sendDecision(decision: Decision): Promise<void> {
    const { card, choice } = decision;
    try {
      const savedDecision = await saveDecision(card.id, choice);
      savedDecisions.set(decision, savedDecision);
      if (savedDecision.kind === 'membership') {
        removeDog(card.id);
        store.setState(({ newMembers }) => ({ newMembers: [...newMembers, card] }));
      }
    } catch (error) {
      if (isStaleCardError(error)) return removeDog(card.id);
      if (store.getState().decisions.includes(decision)) restoreCard(decision);
      reportFailure(`${card.name} wasn’t ${choice === 'add' ? 'added' : 'skipped'}.`, error);
    }
  }

  async function sendUndo(decision: Decision): Promise<void> {
    const { card } = decision;
    const savedDecision = savedDecisions.get(decision);
    if (!savedDecision) return;
    try {
      await revertDecision(card.id, savedDecision);
    } catch (error) {
      if (isStaleCardError(error)) return removeDog(card.id);
      reportFailure('That wasn’t undone.', error);
      if (parseError(error).code === 'request_not_pending') return removeDog(card.id);
      if (store.getState().cards.includes(card)) applyDecision(decision);
    }
  }

  function removeDogIfStale(dogId: string): void {
    void requestQueue.enqueueTask(dogId, async () => {
      if (await checkIsCardStale(dogId)) removeDog(dogId);
    });
  }

  return {
    store,
    loadCards,
    loadNextPage: () => pager?.loadNextPage(),
    decideCard,
    undoDecision,
    removeDog,
    removeDogIfStale,
    dismissCelebration: () =>
      store.setState(({ newMembers }) => ({ newMembers: newMembers.slice(1) })),
  };
}
