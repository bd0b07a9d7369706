import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test('an email in capitals and with spaces signs in', async ({ page, createOwner }) => {
  const { email, password } = await createOwner();
  await page.goto('/');
  await signIn(page, { email: ` ${email.toUpperCase()} `, password });
  await expect(page.getByRole('heading', { name: 'Home', exact: true })).toBeVisible();
});

test('a wrong password says so and keeps the email', async ({ page, createOwner }) => {
  const { email } = await createOwner();
  await page.goto('/');
  await signIn(page, { email, password: 'not the password' });
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('an unreachable server shows a retry message', async ({ page, createOwner }) => {
  await page.route('**/auth/login', (route) => route.abort());
  await page.goto('/');
  await signIn(page, await createOwner());
  await expect(page.getByText('Check your connection and try again.')).toBeVisible();
});

test('a session revoked on the server returns an idle app to Sign-in', async ({ createOwner }) => {
  const owner = await createOwner();
  const { page } = await owner.openApp();
  await expect(page.getByRole('heading', { name: 'Home', exact: true })).toBeVisible();
  await owner.api.post('/auth/logout');
  await expect(page).toHaveURL('/sign-in');
});
