import { expect, type Page } from '@playwright/test';

export function getWagSwitch(page: Page) {
  return page.getByRole('switch', { name: 'WAG' });
}

/** Goes through the introduction, and accepts the offer of background location. */
export async function switchToFirstWag(page: Page) {
  await getWagSwitch(page).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Allow in the background' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getWagSwitch(page)).toBeChecked();
}
