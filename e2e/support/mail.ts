import { expect } from '@playwright/test';

import { API_URL } from './environment';

/** Waits until `address` has mail, and returns the text of the newest one. */
export async function readNewestMail(address: string) {
  const url = `${API_URL}/e2e/mail?to=${encodeURIComponent(address)}`;
  await expect.poll(async () => (await fetch(url)).status, `mail to ${address}`).toBe(200);
  return (await fetch(url)).text();
}
