import type { Page } from '@playwright/test';

import { formPack, generateEmail, startWagging } from './support/accounts';
import { createApi } from './support/api';
import { followAppLink } from './support/app-link';
import { expect, test } from './support/fixtures';
import { readNewestMail } from './support/mail';

async function requestMail(page: Page, email: string, buttonName: string) {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
}

async function submitMailedCode(page: Page, email: string) {
  const [code] = (await readNewestMail(email)).match(/\d{8}/) ?? [''];
  await page.getByRole('textbox', { name: '8-digit code' }).fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function saveNewPassword(page: Page, password: string) {
  await page.getByRole('button', { name: 'Set a new password' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', { name: 'New password' }).fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('Password saved.')).toBeVisible();
}

test('the mailed link signs a new address up', async ({ page }) => {
  const email = `dog+${generateEmail()}`;
  await requestMail(page, email, 'Email me a magic link');
  const [link] = (await readNewestMail(email)).match(/http\S+/) ?? [''];

  await page.goto(link);
  await followAppLink(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page).toHaveURL('/create-dog');
});

test('a forgotten password is replaced through the mailed code', async ({ page, createOwner }) => {
  const { email } = await createOwner();
  await requestMail(page, email, 'Forgot password?');
  await submitMailedCode(page, email);

  await saveNewPassword(page, 'a new password');

  const session = await createApi().post('/auth/login', { email, password: 'a new password' });
  expect(session).toHaveProperty('token');
});

test('a first mail sign-in from Settings ends on the Pack for review', async ({ createOwner }) => {
  const owner = await createOwner();
  const { page } = await owner.openApp('/settings');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await submitMailedCode(page, owner.email);

  await saveNewPassword(page, 'a new password');

  await expect(page).toHaveURL('/pack');
});

test('signing out removes the pin from a Pack member’s map', async ({ createOwner }) => {
  const owner = await createOwner();
  const member = await createOwner({ dogName: 'Scout' });
  await formPack(owner, member);
  const { page } = await owner.openApp('/more');
  const { token } = await createApi().post('/auth/login', {
    email: owner.email,
    password: owner.password,
  });
  await startWagging({ ...owner, api: createApi(token) });
  expect((await member.api.get('/map/pins')).items).toHaveLength(1);

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(async () => (await member.api.get('/map/pins')).items).toEqual([]);
});

test('a deleted account leaves a member’s open Pack', async ({ createOwner }) => {
  const owner = await createOwner({ dogName: 'Waffles' });
  const member = await createOwner({ dogName: 'Scout' });
  await formPack(owner, member);
  const memberApp = await member.openApp('/pack');
  await expect(memberApp.page.getByText('Waffles')).toBeVisible();
  const { page } = await owner.openApp('/more');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete forever' }).click();

  await expect(page).toHaveURL('/sign-in');
  await expect(memberApp.page.getByText('Waffles')).toBeHidden();
});
