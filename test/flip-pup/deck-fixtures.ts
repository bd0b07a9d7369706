import type { DeckCard } from '@/api/types.gen';

import type { FakeRequest, FakeResponses } from '../fakes/api';
import { buildDog, buildPackRequest, buildPage } from '../support/factories';

export const scout = buildDog({ id: 'scout', name: 'Scout' });
export const luna = buildDog({ id: 'luna', name: 'Luna' });
export const requester = buildDog({ id: 'waffles', name: 'Waffles', has_requested: true });

export const pendingRequest = buildPackRequest({ id: 'sent-request' });
export const acceptedRequest = buildPackRequest({ status: 'accepted' });

export function buildDogs(count: number) {
  return Array.from({ length: count }, (_, index) => buildDog({ id: `dog-${index}` }));
}

/** A server that pages through `cards` and accepts every decision and undo. */
export function createDeckResponses(cards: DeckCard[]): FakeResponses {
  function getPage({ query }: FakeRequest) {
    const start = Number(query.get('cursor'));
    const end = start + Number(query.get('limit'));
    return buildPage(cards.slice(start, end), end < cards.length ? String(end) : null);
  }

  return {
    'GET /deck': getPage,
    'PUT /skips/{id}': {},
    'DELETE /skips/{id}': {},
    'POST /pack-requests': pendingRequest,
    'POST /pack-requests/{id}/cancel': {},
  };
}
