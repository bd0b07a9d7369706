import type { Page } from '@playwright/test';

import { PREVIEW_URL } from './environment';

/**
 * Restarts the app in an offline context. Its own files still load, as they do on a phone.
 * Chromium denies loopback requests to a page served this way, so go back online in a new page.
 */
export async function reloadOffline(page: Page) {
  await page.route(`${PREVIEW_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}

/** Waits for the throttled write that saves `text` with the query cache. */
export async function waitUntilCached(page: Page, text: string) {
  await page.waitForFunction(
    (value) => localStorage.getItem('account:queries')?.includes(value),
    text,
  );
}
