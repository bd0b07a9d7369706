import type { DeckCard } from '@/api/types.gen';
import { EMPTY_FILTERS } from '@/data/deck-filters';
import { createKeyedQueue } from '@/lib/keyed-queue';
import { createDeck, type Deck, selectCanUndo } from '@/store/deck';

import {
  acceptedRequest,
  buildDogs,
  createDeckResponses,
  luna,
  pendingRequest,
  requester,
  scout,
} from './deck-fixtures';
import { type FakeResponses, HttpFailure, NETWORK_FAILURE } from '../fakes/api';
import { advanceTime, createDeferred, getToastMessage } from '../support/environment';
import { buildPage } from '../support/factories';
import { startCore } from '../support/start-core';

/** Longer than the query client's automatic retries. */
const RETRY_PERIOD_MS = 10_000;

async function startDeck(responses: FakeResponses = {}, cards: DeckCard[] = [scout, luna]) {
  const requestQueue = createKeyedQueue();
  const { api, subject: deck } = await startCore(
    ({ queryClient }) => createDeck(queryClient, requestQueue),
    { responses: { ...createDeckResponses(cards), ...responses } },
  );
  const unsubscribe = deck.loadCards(EMPTY_FILTERS);
  await advanceTime();
  return { api, deck, unsubscribe };
}

function getCardIds(deck: Deck) {
  return deck.store.getState().cards.map((card) => card.id);
}

function skipCards(deck: Deck, count: number) {
  getCardIds(deck)
    .slice(0, count)
    .forEach((dogId) => deck.decideCard(dogId, 'next'));
}

describe('paging', () => {
  test('the next page loads when 30 cards remain', async () => {
    const { deck } = await startDeck({}, buildDogs(70));

    skipCards(deck, 29);
    await advanceTime();
    expect(getCardIds(deck)).toHaveLength(31);

    skipCards(deck, 1);
    await advanceTime();
    expect(getCardIds(deck)).toHaveLength(40);
  });

  test('a dog on two pages gets one card', async () => {
    const { deck } = await startDeck({
      'GET /deck': ({ query }) =>
        query.has('cursor') ? buildPage([scout, luna]) : buildPage([scout], 'second-page'),
    });

    expect(getCardIds(deck)).toEqual(['scout', 'luna']);
  });

  test('the next decision retries a failed page', async () => {
    const { api, deck } = await startDeck({}, buildDogs(70));
    api.setResponse('GET /deck', NETWORK_FAILURE);
    skipCards(deck, 58);
    await advanceTime(RETRY_PERIOD_MS);

    api.setResponse('GET /deck', buildPage([scout]));
    skipCards(deck, 1);
    await advanceTime();

    expect(getCardIds(deck)).toEqual(['dog-59', 'scout']);
  });

  test('a reload omits a dog whose decision is in flight', async () => {
    const { deck, unsubscribe } = await startDeck({ 'PUT /skips/{id}': createDeferred().promise });
    deck.decideCard('scout', 'next');

    unsubscribe();
    deck.loadCards(EMPTY_FILTERS);
    await advanceTime();

    expect(getCardIds(deck)).toEqual(['luna']);
  });
});

describe('a decision', () => {
  test('removes its card before the response arrives', async () => {
    const { deck } = await startDeck();

    deck.decideCard('scout', 'add');

    expect(getCardIds(deck)).toEqual(['luna']);
  });

  test('does not wait for the request of another dog', async () => {
    const { api, deck } = await startDeck({ 'PUT /skips/{id}': createDeferred().promise });

    skipCards(deck, 2);
    await advanceTime();

    expect(api.getRequests('PUT /skips/{id}')).toHaveLength(2);
  });

  test('on a card that is already decided is ignored', async () => {
    const { api, deck } = await startDeck();

    deck.decideCard('scout', 'next');
    deck.decideCard('scout', 'add');
    await advanceTime();

    expect(api.getRequests('POST /pack-requests')).toHaveLength(0);
  });

  test('that fails returns its card, with a toast', async () => {
    const { deck } = await startDeck({ 'POST /pack-requests': NETWORK_FAILURE });

    deck.decideCard('scout', 'add');
    await advanceTime();

    expect(getCardIds(deck)).toEqual(['scout', 'luna']);
    expect(getToastMessage()).toMatch('Scout wasn’t added.');
  });

  test.each([
    new HttpFailure(404, 'dog_not_found'),
    new HttpFailure(409, 'duplicate_request'),
    new HttpFailure(409, 'already_in_pack'),
  ])('refused with $code drops its card silently', async (failure) => {
    const { deck } = await startDeck({ 'POST /pack-requests': failure });

    deck.decideCard('scout', 'add');
    await advanceTime();

    expect(getCardIds(deck)).toEqual(['luna']);
    expect(getToastMessage()).toBeUndefined();
  });
});

describe('an undo', () => {
  test('of a skip removes the skip', async () => {
    const { api, deck } = await startDeck();
    deck.decideCard('scout', 'next');

    deck.undoDecision();
    await advanceTime();

    expect(api.getRequests('DELETE /skips/scout')).toHaveLength(1);
  });

  test('can be repeated, and restores the original order', async () => {
    const { deck } = await startDeck();
    skipCards(deck, 2);

    deck.undoDecision();
    deck.undoDecision();

    expect(getCardIds(deck)).toEqual(['scout', 'luna']);
  });

  test('of an Add in flight cancels the request once it exists', async () => {
    const response = createDeferred();
    const { api, deck } = await startDeck({ 'POST /pack-requests': response.promise });
    deck.decideCard('scout', 'add');
    deck.undoDecision();
    await advanceTime();

    response.resolve(pendingRequest);
    await advanceTime();

    expect(api.getRequests('POST /pack-requests/sent-request/cancel')).toHaveLength(1);
  });

  test('completes before the next decision on that dog is sent', async () => {
    const response = createDeferred();
    const { api, deck } = await startDeck({ 'DELETE /skips/{id}': response.promise });
    deck.decideCard('scout', 'next');
    deck.undoDecision();

    deck.decideCard('scout', 'add');
    await advanceTime();
    expect(api.getRequests('POST /pack-requests')).toHaveLength(0);

    response.resolve({});
    await advanceTime();
    expect(api.getRequests('POST /pack-requests')).toHaveLength(1);
  });

  test('of a decision that then fails leaves one card of that dog', async () => {
    const { deck } = await startDeck({ 'PUT /skips/{id}': NETWORK_FAILURE });
    deck.decideCard('scout', 'next');

    deck.undoDecision();
    await advanceTime();

    expect(getCardIds(deck)).toEqual(['scout', 'luna']);
  });

  test('that fails restores the decision, with a toast', async () => {
    const { deck } = await startDeck({ 'POST /pack-requests/{id}/cancel': NETWORK_FAILURE });
    deck.decideCard('scout', 'add');

    deck.undoDecision();
    await advanceTime();

    expect(deck.store.getState()).toMatchObject({ cards: [luna], decisions: [{ card: scout }] });
    expect(getToastMessage()).toMatch('That wasn’t undone.');
  });

  test('of a request that was accepted meanwhile cannot be tried again', async () => {
    const { deck } = await startDeck({
      'POST /pack-requests/{id}/cancel': new HttpFailure(409, 'request_not_pending'),
    });
    deck.decideCard('scout', 'add');

    deck.undoDecision();
    await advanceTime();

    expect(deck.store.getState()).toMatchObject({ cards: [luna], decisions: [] });
  });
});

describe('an Add that accepts a request', () => {
  test('has no undo, even while it is in flight', async () => {
    const { deck } = await startDeck({}, [scout, requester]);
    deck.decideCard('scout', 'next');

    deck.decideCard('waffles', 'add');

    expect(selectCanUndo(deck.store.getState())).toBe(false);
  });

  test('loses its undo when the request arrived after the card was loaded', async () => {
    const { deck } = await startDeck({ 'POST /pack-requests': acceptedRequest });

    deck.decideCard('scout', 'add');
    await advanceTime();

    expect(selectCanUndo(deck.store.getState())).toBe(false);
  });

  test('overrides an undo that preceded its response', async () => {
    const { deck } = await startDeck({ 'POST /pack-requests': acceptedRequest });
    deck.decideCard('scout', 'add');

    deck.undoDecision();
    await advanceTime();

    expect(deck.store.getState()).toMatchObject({ cards: [luna], newMembers: [scout] });
  });

  test('is celebrated after an earlier one', async () => {
    const { deck } = await startDeck({ 'POST /pack-requests': acceptedRequest });
    deck.decideCard('scout', 'add');
    deck.decideCard('luna', 'add');
    await advanceTime();

    deck.dismissCelebration();

    expect(deck.store.getState().newMembers).toEqual([luna]);
  });
});

describe('a check for a stale card', () => {
  test.each([
    ['blocked', new HttpFailure(404, 'dog_not_found')],
    ['invited', { ...scout, relation: 'request_sent' }],
    ['accepted', { ...scout, relation: 'member' }],
  ])('removes a dog that was %s', async (_change, response) => {
    const { deck } = await startDeck({ 'GET /dogs/{id}': response });

    deck.removeDogIfStale('scout');
    await advanceTime();

    expect(getCardIds(deck)).toEqual(['luna']);
  });

  test('keeps the dog when it gets no response', async () => {
    const { deck } = await startDeck({ 'GET /dogs/{id}': NETWORK_FAILURE });

    deck.removeDogIfStale('scout');
    await advanceTime();

    expect(getCardIds(deck)).toEqual(['scout', 'luna']);
  });
});
