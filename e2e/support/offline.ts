import type { Page } from '@playwright/test';

import { PREVIEW_URL } from './environment';

/** Restarts the app in an offline context. Its own files still load, as they do on a phone. */
export async function reloadOffline(page: Page) {
  await page.route(`${PREVIEW_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}
