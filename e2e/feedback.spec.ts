import type { Page } from '@playwright/test';

import { formPack } from './support/accounts';
import { queryRows, runOperatorScript } from './support/database';
import { expect, type Owner, test } from './support/fixtures';
import { pickPhoto } from './support/photo';

const NOTE_TEXT = 'Please add dog parks';
const REPLY_TEXT = "They're on our list!";

function createNote(author: Owner) {
  return author.api.post('/feedback', { body: NOTE_TEXT, app_version: '1.0.0' });
}

async function createRepliedNote(author: Owner) {
  const note = await createNote(author);
  runOperatorScript('reply_to_feedback', { feedback_id: note.id, reply: REPLY_TEXT });
}

function queryNotes(author: Owner) {
  return queryRows(
    "SELECT feedback.* FROM feedback JOIN users ON users.id = user_id WHERE auth_id = :'email'",
    { email: author.email },
  );
}

function getNoteForm(page: Page) {
  return {
    noteInput: page.getByRole('textbox', { name: 'Your note' }),
    sendButton: page.getByRole('button', { name: 'Send', exact: true }),
  };
}

test('acceptance check 12: 5 characters cannot be sent, and 20 create a row', async ({
  createOwner,
}) => {
  const owner = await createOwner();
  const { page } = await owner.openApp('/more');
  const { noteInput, sendButton } = getNoteForm(page);
  await page.getByRole('button', { name: /^Feedback/ }).click();

  await noteInput.fill('Hello');
  await expect(sendButton).toBeDisabled();

  await noteInput.clear();
  await noteInput.pressSequentially(NOTE_TEXT);
  await expect(page.getByText('20 / 2000')).toBeVisible();
  await sendButton.click();

  await expect(page.getByText('Thank you! Your note is with the team.')).toBeVisible();
  expect(queryNotes(owner)).toMatchObject([
    { body: NOTE_TEXT, app_version: expect.stringMatching(/^\d+\.\d+\.\d+$/) },
  ]);
});

test('a note written offline arrives once, with its screenshot', async ({ createOwner }) => {
  const owner = await createOwner();
  const { page, context } = await owner.openApp('/feedback');
  const { noteInput, sendButton } = getNoteForm(page);
  await expect(page.getByText('No notes yet')).toBeVisible();
  await context.setOffline(true);

  await noteInput.fill(NOTE_TEXT);
  await pickPhoto(page.getByRole('button', { name: 'Add screenshot' }));
  await expect(page.getByRole('button', { name: 'Remove screenshot' })).toBeVisible();
  await sendButton.click();
  await expect(page.getByRole('article')).toContainText('Waiting');
  await context.setOffline(false);

  await expect(page.getByRole('article')).toContainText('Sent');
  expect(queryNotes(owner)).toMatchObject([{ body: NOTE_TEXT, screenshot_id: expect.any(String) }]);
});

test('a reply is marked on More until its author has read it', async ({ createOwner }) => {
  const owner = await createOwner();
  await createRepliedNote(owner);
  const { page } = await owner.openApp('/more');
  const feedbackRow = page.getByRole('button', { name: /^Feedback/ });
  await expect(feedbackRow).toHaveAccessibleName(/unread/);

  await feedbackRow.click();
  await expect(page.getByRole('article')).toContainText(REPLY_TEXT);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(feedbackRow).not.toHaveAccessibleName(/unread/);
});

test('New reply scrolls to a reply that is below the screen', async ({ createOwner }) => {
  const owner = await createOwner();
  await createRepliedNote(owner);
  await Promise.all(Array.from({ length: 10 }, () => createNote(owner)));
  const { page } = await owner.openApp('/feedback');

  await page.getByRole('button', { name: 'New reply' }).click();

  await expect(page.getByText(REPLY_TEXT)).toBeInViewport();
  await expect.poll(() => owner.api.get('/me/badges')).toMatchObject({ unread_reply_count: 0 });
});

test('reporting a profile with Also block stores its text and blocks the dog', async ({
  createOwner,
}) => {
  const reporter = await createOwner();
  const rex = await createOwner({ dogName: 'Rex', dog: { bio: 'Cheap puppies for sale' } });
  await formPack(reporter, rex);
  const { page } = await reporter.openApp(`/dog/${rex.dog.id}`);
  await page.getByRole('button', { name: /^More/ }).click();
  await page.getByRole('button', { name: /^Report/ }).click();

  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByRole('checkbox', { name: 'Also block Rex' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Report sent')).toBeVisible();
  await expect(page.getByText('Rex is blocked')).toBeVisible();
  expect(queryNotes(reporter)).toMatchObject([{ reported_text: 'Rex\nCheap puppies for sale' }]);
  expect((await reporter.api.get('/blocks')).items).toMatchObject([{ id: rex.dog.id }]);
});

test('a suspended owner sees the suspended screen until restored', async ({ createOwner }) => {
  const owner = await createOwner();
  const { page } = await owner.openApp('/feedback');
  await expect(page.getByText('No notes yet')).toBeVisible();

  runOperatorScript('suspend_account', { dog_id: owner.dog.id });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();

  runOperatorScript('restore_account', { dog_id: owner.dog.id });
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
