import type { Page } from '@playwright/test';

import type { Account } from './support/accounts';
import { queryRows } from './support/database';
import { expect, test } from './support/fixtures';
import { reloadOffline, waitUntilCached } from './support/offline';
import { pickPhoto } from './support/photo';

async function publishPost(page: Page, caption: string) {
  await page.getByRole('button', { name: 'New post' }).click();
  await pickPhoto(page.getByRole('button', { name: 'Gallery' }));
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await page.getByRole('button', { name: 'Publish' }).click();
}

function listStoredPosts(author: Account) {
  return queryRows("SELECT caption, hashtags FROM posts WHERE dog_id = :'dog_id'", {
    dog_id: author.dog.id,
  });
}

test('acceptance check 11: a published post appears on Home with its hashtag stored', async ({
  createOwner,
}) => {
  const owner = await createOwner();
  const { page } = await owner.openApp();

  await publishPost(page, 'Fun day #so_pupular');

  await expect(page).toHaveURL('/');
  await expect(page.getByRole('article')).toContainText('Fun day #so_pupular');
  await expect
    .poll(() => listStoredPosts(owner))
    .toEqual([{ caption: 'Fun day #so_pupular', hashtags: ['so_pupular'] }]);
});

test('a post published offline survives a restart and is stored once', async ({ createOwner }) => {
  const owner = await createOwner();
  const { page, context } = await owner.openApp();
  await expect(page.getByText('No posts yet')).toBeVisible();
  await context.setOffline(true);
  await publishPost(page, 'No signal in the woods');
  await waitUntilCached(page, owner.email);

  await reloadOffline(page);
  await expect(page.getByRole('article')).toContainText('Waiting to publish');
  await page.close();
  await context.setOffline(false);
  const onlinePage = await context.newPage();
  await onlinePage.goto('/');

  await expect(onlinePage.getByRole('article')).not.toContainText(/Waiting to publish|Publishing/);
  expect(listStoredPosts(owner)).toEqual([
    { caption: 'No signal in the woods #so_pupular', hashtags: ['so_pupular'] },
  ]);
});

test('a post published from the profile is in view on a scrolled Home', async ({ createOwner }) => {
  const owner = await createOwner();
  for (const caption of ['Oldest', 'Older', 'Old']) {
    await owner.api.post('/posts', { caption, image_url: await owner.api.uploadPhoto() });
  }
  const { page } = await owner.openApp();
  await page.getByText('You’re all caught up').scrollIntoViewIfNeeded();
  await page.getByRole('article').filter({ hasText: 'Oldest' }).getByRole('link').click();
  await expect(page.getByRole('button', { name: 'Open post: Oldest' })).toBeVisible();

  await publishPost(page, 'Newest');

  await expect(page).toHaveURL('/');
  await expect(page.getByRole('article').getByText('Newest')).toBeInViewport();
});
