import { cancelPackRequest, getDog, removeSkip, sendPackRequest, skipDog } from '@/api/sdk.gen';
import type { Choice } from '@/data/swipe';
import { type AppErrorCode, parseError } from '@/lib/api-error';

export type SavedDecision =
  | { kind: 'skip' }
  | { kind: 'request'; requestId: string }
  /** The Add accepted the other dog's request. */
  | { kind: 'membership' };

const STALE_CARD_CODES: AppErrorCode[] = [
  'dog_not_found',
  'request_not_found',
  'duplicate_request',
  'already_in_pack',
];

/** Whether the dog was deleted, blocked, requested or accepted after its card was loaded. */
export function isStaleCardError(error: unknown): boolean {
  return STALE_CARD_CODES.includes(parseError(error).code);
}

export async function saveDecision(dogId: string, choice: Choice): Promise<SavedDecision> {
  if (choice === 'next') {
    await skipDog({ path: { dog_id: dogId } });
    return { kind: 'skip' };
  }
  const { data: request } = await sendPackRequest({ body: { to_dog: dogId } });
  if (request.status === 'accepted') return { kind: 'membership' };
  return { kind: 'request', requestId: request.id };
}

export async function revertDecision(dogId: string, decision: SavedDecision): Promise<void> {
  if (decision.kind === 'skip') {
    await removeSkip({ path: { dog_id: dogId } });
  } else if (decision.kind === 'request') {
    await cancelPackRequest({ path: { request_id: decision.requestId } });
  }
}

/** Resolves to false when the request fails for any other reason, such as being offline. */
export async function checkIsCardStale(dogId: string): Promise<boolean> {
  try {
    const { data: dog } = await getDog({ path: { dog_id: dogId } });
    return dog.relation === 'member' || dog.relation === 'request_sent';
  } catch (error) {
    return isStaleCardError(error);
  }
}
