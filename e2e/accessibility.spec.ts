import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { formPack, startWagging } from './support/accounts';
import { sendMessage } from './support/chat';
import { runOperatorScript } from './support/database';
import { expect, test } from './support/fixtures';
import { signUp } from './support/sign-up';
import { getWagSwitch } from './support/wag';

/** Runs axe once `loadedText` shows that the screen has its data. */
async function auditScreen(page: Page, loadedText: string) {
  await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
  // Legacy mode saves opening a second page for each audit. The app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect.soft(findings, page.url()).toEqual([]);
}

async function auditRoutes(page: Page, loadedTextByPath: Record<string, string>) {
  for (const [path, loadedText] of Object.entries(loadedTextByPath)) {
    await navigateWithoutReload(page, path);
    await auditScreen(page, loadedText);
  }
}

async function navigateWithoutReload(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme });

    test('the signed-out screens are accessible', async ({ page }) => {
      await page.goto('/sign-in');

      await auditScreen(page, 'Forgot password?');
      await auditRoutes(page, {
        '/sign-up': 'Join the fun',
        '/sign-in-code?email=owner@example.com': 'Check your email',
        '/privacy': 'Privacy and rules',
        '/unknown-link': 'We lost the scent',
      });
    });

    test('the first dog form is accessible', async ({ page }) => {
      await signUp(page);

      await auditScreen(page, 'Who’s your pup?');
    });

    test('the WAG and Map screens are accessible', async ({ createOwner }) => {
      const biscuit = await createOwner();
      const scout = await createOwner({ dogName: 'Scout', settings: { visibility: 'all' } });
      await startWagging(scout);
      const { page } = await biscuit.openApp();

      await auditScreen(page, 'Scout');
      await getWagSwitch(page).click();
      await auditScreen(page, 'Ready to Wag?');
      await auditRoutes(page, { [`/map?dogId=${scout.dog.id}`]: 'Wagging for' });
    });

    test('the screens that find dogs are accessible', async ({ createOwner }) => {
      const biscuit = await createOwner();
      const scout = await createOwner({ dogName: 'Scout', dog: { temperament: ['playful'] } });
      const invite = await scout.api.post('/invites');
      const { page } = await biscuit.openApp('/search');

      await page.getByPlaceholder('Search by dog’s name').fill('Scout');
      await auditScreen(page, 'Invite to Pack');
      await auditRoutes(page, {
        '/flip-pup': 'Playful',
        [`/invite/${invite.code}`]: 'Scout wants to play!',
      });
    });

    test('the Pack screens are accessible', async ({ createOwner }) => {
      const biscuit = await createOwner();
      const scout = await createOwner({ dogName: 'Scout' });
      const luna = await createOwner({ dogName: 'Luna' });
      const ranger = await createOwner({ dogName: 'Ranger' });
      await formPack(biscuit, scout);
      await biscuit.api.post('/pack-requests', { to_dog: luna.dog.id });
      await biscuit.api.put(`/blocks/${ranger.dog.id}`);
      const { page } = await biscuit.openApp('/pack');

      await auditScreen(page, 'Scout');
      await auditRoutes(page, { '/sent-requests': 'Luna', '/blocked-dogs': 'Ranger' });
    });

    test('the message screens are accessible', async ({ createOwner }) => {
      const biscuit = await createOwner();
      const scout = await createOwner({ dogName: 'Scout' });
      await scout.api.post('/pack-requests', { to_dog: biscuit.dog.id });
      await sendMessage(biscuit, scout, 'Rematch today?');
      await sendMessage(scout, biscuit, 'Bring the ball');
      const { page } = await biscuit.openApp('/messages');

      await auditScreen(page, 'Bring the ball');
      await auditRoutes(page, { [`/chat/${scout.dog.id}`]: 'Rematch today?' });
    });

    test('the post screens are accessible', async ({ createOwner }) => {
      const biscuit = await createOwner();
      const { api, dog } = await createOwner({ dogName: 'Scout' });
      await api.post('/posts', { caption: 'Fun day #pond', image_url: await api.uploadPhoto() });
      const { page } = await biscuit.openApp();

      await auditScreen(page, 'Fun day');
      await auditRoutes(page, {
        '/hashtag/pond': 'Fun day',
        [`/dog/${dog.id}`]: 'Fun day',
        [`/dog-posts/${dog.id}`]: 'Fun day',
        '/new-post': 'Publish',
      });
    });

    test('the Feedback screens are accessible', async ({ createOwner }) => {
      const biscuit = await createOwner();
      const scout = await createOwner({ dogName: 'Scout' });
      const note = await biscuit.api.post('/feedback', {
        body: 'More parks',
        app_version: '1.0.0',
      });
      runOperatorScript('reply_to_feedback', { feedback_id: note.id, reply: 'Coming soon' });
      const { page } = await biscuit.openApp('/feedback');

      await auditScreen(page, 'Coming soon');
      await auditRoutes(page, {
        [`/feedback?subject=profile&dogName=Scout&dogId=${scout.dog.id}`]: 'Send report',
      });
    });

    test('the account screens are accessible', async ({ createOwner }) => {
      const biscuit = await createOwner();
      const { page } = await biscuit.openApp('/more');

      await auditScreen(page, 'Delete account');
      await auditRoutes(page, {
        '/settings': 'Alert radius',
        '/edit-dog': 'Temperament',
        '/home-area': 'Home area set',
        '/password': 'Save password',
      });
    });

    test('the suspended screen is accessible', async ({ createOwner }) => {
      const biscuit = await createOwner();
      runOperatorScript('suspend_account', { dog_id: biscuit.dog.id });
      const { page } = await biscuit.openApp();

      await auditScreen(page, 'Your account is suspended');
    });
  });
}
