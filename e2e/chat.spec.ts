import type { Page } from '@playwright/test';

import { type Account, formPack } from './support/accounts';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/photo';

async function sendText(page: Page, text: string) {
  await page.getByPlaceholder('Write a message').fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function listStoredMessages({ api }: Account) {
  const { items: conversations } = await api.get('/conversations');
  return (await api.get(`/conversations/${conversations[0].id}/messages`)).items;
}

test('acceptance check 10: a message sent offline shows "sending", then is delivered once', async ({
  createOwner,
}) => {
  const biscuit = await createOwner();
  const scout = await createOwner({ dogName: 'Scout' });
  await formPack(biscuit, scout);
  const { page, context } = await biscuit.openApp(`/chat/${scout.dog.id}`);
  const thread = page.getByLabel('Messages with Scout');
  await expect(page.getByText('Say hi to Scout')).toBeVisible();

  await context.setOffline(true);
  await sendText(page, 'Park at 5?');
  await expect(thread.getByText('sending')).toBeVisible();

  await context.setOffline(false);
  await expect(thread.getByText('· Sent')).toBeVisible();
  await expect(thread.getByText('sending')).toBeHidden();
  await expect(thread.getByText('Park at 5?')).toHaveCount(1);
  expect(await listStoredMessages(scout)).toMatchObject([{ text: 'Park at 5?' }]);
});

test('two owners exchange a quick message and a photo', async ({ createOwner }) => {
  const biscuit = await createOwner();
  const scout = await createOwner({ dogName: 'Scout' });
  const { page: scoutPage, device: scoutDevice } = await scout.openApp('/messages');
  await expect(scoutPage.getByText('No chats yet')).toBeVisible();
  const { page, device } = await biscuit.openApp(`/chat/${scout.dog.id}`);

  await test.step('the quick message arrives unread', async () => {
    await page.getByRole('button', { name: 'Park at 5?' }).click();
    await expect(scoutPage.getByLabel('Biscuit, 1 unread, Park at 5?')).toBeVisible();
    await expect(scoutPage.getByRole('tab', { name: 'Messages, 1 new' })).toBeVisible();
  });

  await test.step('its notification opens the thread', async () => {
    await expect.poll(scoutDevice.getNotifications).toMatchObject([{ body: 'Park at 5?' }]);
    await scoutDevice.tapNotification();
    await expect(scoutPage.getByLabel('Biscuit: Park at 5?')).toBeVisible();
  });

  await test.step('the photo reaches the open thread without a notification', async () => {
    await pickPhoto(scoutPage.getByRole('button', { name: 'Choose a photo' }));
    await sendText(scoutPage, 'We’re by this tree');
    await page.getByRole('button', { name: 'Open the photo from Scout' }).click();
    const photo = page.getByRole('img', { name: 'Photo', exact: true });
    await expect(photo).toHaveJSProperty('naturalWidth', 320);
    expect(await device.getNotifications()).toEqual([]);
  });

  await test.step('reading has cleared the count', async () => {
    await scoutPage.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(scoutPage.getByLabel('Biscuit, You: We’re by this tree')).toBeVisible();
    await expect(scoutPage.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  });
});
