import { expect } from '@playwright/test';

import { API_URL } from './environment';

async function fetchNewestMail(address: string) {
  const response = await fetch(`${API_URL}/e2e/mail?to=${encodeURIComponent(address)}`);
  return response.text();
}

/** Waits until `address` has mail, and returns the text of the newest one. */
export async function readNewestMail(address: string) {
  await expect.poll(() => fetchNewestMail(address), `mail to ${address}`).not.toBe('');
  return fetchNewestMail(address);
}
