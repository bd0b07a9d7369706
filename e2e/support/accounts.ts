import { randomUUID } from 'node:crypto';

import type { Coordinates } from '@/data/position';

import { createApi } from './api';

export const PASSWORD = 'correct-horse-battery';

export interface AccountOptions {
  dogName: string;
  /** The position of the owner's phone and home area. */
  position: Coordinates;
  hasHomeArea?: boolean;
  /** More fields of `PUT /me/dog`. */
  dog?: object;
  /** The body of `PATCH /me`. */
  settings?: object;
}

export function generateEmail() {
  return `owner-${randomUUID()}@example.com`;
}

export async function createAccount(options: AccountOptions) {
  const { dogName, position, hasHomeArea = true, settings } = options;
  const email = generateEmail();
  const { token } = await createApi().post('/auth/signup', { email, password: PASSWORD });
  const api = createApi(token);
  const dog = await api.put('/me/dog', { name: dogName, size: 'medium', ...options.dog });
  if (hasHomeArea) await api.put('/me/home-area', position);
  if (settings) await api.patch('/me', settings);
  return { email, password: PASSWORD, token, api, dog, position };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

export async function formPack(first: Account, second: Account) {
  await first.api.post('/pack-requests', { to_dog: second.dog.id });
  // A reverse request accepts the pending one.
  await second.api.post('/pack-requests', { to_dog: first.dog.id });
}

export async function startWagging(account: Account, position = account.position) {
  await account.api.put('/wag', { ...position, accuracy_m: 10 });
}
