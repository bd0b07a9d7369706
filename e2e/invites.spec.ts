import { generateEmail, PASSWORD } from './support/accounts';
import { followAppLink } from './support/app-link';
import { type App, expect, test } from './support/fixtures';
import { getPackMember } from './support/pack';

/** Returns the link in the shared message. */
async function shareInvite({ page, device }: App) {
  await page.getByRole('button', { name: 'Invite a friend' }).click();
  await expect.poll(device.getShares).toHaveLength(1);
  const [message] = await device.getShares();
  return message.slice(message.indexOf('http'));
}

test('a shared invite leads through sign-up and an approval to both Packs', async ({
  createOwner,
  page: friendPage,
}) => {
  const biscuit = await createOwner();
  const biscuitApp = await biscuit.openApp('/search');
  const biscuitPage = biscuitApp.page;

  await friendPage.goto(await shareInvite(biscuitApp));
  await expect(friendPage.getByRole('heading')).toHaveText('Biscuit wants to play!');
  await followAppLink(friendPage);
  await expect(friendPage.getByText('Biscuit invited you')).toBeVisible();
  await friendPage.getByRole('textbox', { name: 'Email' }).fill(generateEmail());
  await friendPage.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await friendPage.getByRole('button', { name: 'Create account' }).click();
  await friendPage.getByRole('textbox', { name: 'Name' }).fill('Waffles');
  await friendPage.getByRole('button', { name: 'Save' }).click();
  await friendPage.getByRole('tab', { name: 'Pack' }).click();

  await biscuitPage.getByRole('tab', { name: 'Messages' }).click();
  await biscuitPage.getByRole('button', { name: 'Accept Waffles' }).click();
  await biscuitPage.getByRole('tab', { name: 'Pack' }).click();

  await expect(getPackMember(biscuitPage, 'Waffles')).toBeVisible();
  await expect(getPackMember(friendPage, 'Biscuit')).toBeVisible();
});
