import type { Page } from '@playwright/test';

/** A browser cannot open the app's scheme, so this opens the same route in the preview. */
export async function followAppLink(page: Page) {
  const appLink = await page.getByRole('link', { name: 'Open Wagalong' }).getAttribute('href');
  await page.goto(String(appLink).replace('wagalong://', '/'));
}
