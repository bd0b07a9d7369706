import { expect, type Page } from '@playwright/test';

import { generateEmail, PASSWORD } from './accounts';

export async function signUp(page: Page) {
  await page.goto('/');
  await page.getByRole('link', { name: 'Create an account' }).click();
  await expect(page).toHaveURL('/sign-up');
  await page.getByRole('textbox', { name: 'Email' }).fill(generateEmail());
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
}

/** Creates an account, a dog and a home area through the screens, and waits for Home. */
export async function signUpWithDog(page: Page, dogName: string) {
  await signUp(page);
  await page.getByRole('textbox', { name: 'Name' }).fill(dogName);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Home area set')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Home', exact: true })).toBeVisible();
}
