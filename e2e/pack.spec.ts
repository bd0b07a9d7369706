import type { Page } from '@playwright/test';

import { formPack } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getPackMember } from './support/pack';
import { switchToFirstWag } from './support/wag';

async function swipeRowLeft(page: Page, dogName: string) {
  const row = page.getByRole('button', { name: new RegExp(`^${dogName}`) });
  await row.hover();
  const box = await row.boundingBox();
  if (box === null) throw new Error(`The row of ${dogName} has no bounding box`);
  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
}

test('acceptance check 6: an accepted request puts each dog in the other’s Pack', async ({
  createOwner,
}) => {
  const biscuit = await createOwner();
  const zoe = await createOwner({ dogName: 'Lady Zoë' });
  const { page: biscuitPage } = await biscuit.openApp('/search');
  const { page: zoePage } = await zoe.openApp('/messages');

  await biscuitPage.getByRole('searchbox').fill(' ZOE lady');
  // Nearby dogs come first, ahead of any namesake from another test.
  await biscuitPage.getByRole('button', { name: 'Invite to Pack' }).first().click();
  await biscuitPage.getByRole('tab', { name: 'Pack' }).click();
  await zoePage.getByRole('button', { name: 'Accept Biscuit' }).click();
  await zoePage.getByRole('tab', { name: 'Pack' }).click();

  await expect(getPackMember(zoePage, 'Biscuit')).toBeVisible();
  await expect(getPackMember(biscuitPage, 'Lady Zoë')).toBeVisible();
});

test('acceptance check 7: a block removes a member from the Pack and from both Maps', async ({
  createOwner,
}) => {
  const biscuit = await createOwner();
  const scout = await createOwner({ dogName: 'Scout' });
  await formPack(biscuit, scout);
  const { page: biscuitPage } = await biscuit.openApp('/pack');
  const { page: scoutPage } = await scout.openApp('/pack');
  for (const page of [biscuitPage, scoutPage]) {
    await switchToFirstWag(page);
    await page.getByRole('tab', { name: 'Map' }).click();
  }
  const scoutPin = biscuitPage.getByRole('button', { name: 'Scout, Wagging' });
  const biscuitPin = scoutPage.getByRole('button', { name: 'Biscuit, Wagging' });
  await expect(scoutPin).toBeVisible();
  await expect(biscuitPin).toBeVisible();

  await biscuitPage.getByRole('tab', { name: 'Pack' }).click();
  await swipeRowLeft(biscuitPage, 'Scout');
  await biscuitPage.getByRole('button', { name: 'Block Scout' }).click();
  await biscuitPage.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(biscuitPage.getByText('No Pack members yet')).toBeVisible();
  await expect(biscuitPin).toBeHidden();
  await biscuitPage.getByRole('tab', { name: 'Map' }).click();
  await expect(biscuitPage.getByText('No one’s out right now')).toBeVisible();
  await expect(scoutPin).toBeHidden();
});

test('swiping a second Pack row closes the first', async ({ createOwner }) => {
  const biscuit = await createOwner();
  await formPack(biscuit, await createOwner({ dogName: 'Scout' }));
  await formPack(biscuit, await createOwner({ dogName: 'Luna' }));
  const { page } = await biscuit.openApp('/pack');
  await swipeRowLeft(page, 'Scout');
  await expect(page.getByRole('button', { name: 'Block Scout' })).toBeVisible();

  await swipeRowLeft(page, 'Luna');

  await expect(page.getByRole('button', { name: /^Block/ })).toHaveAccessibleName('Block Luna');
});
