import { screen } from '@testing-library/react-native';

import type { FeedbackView } from '@/api/types.gen';

import { getNoteInput } from './helpers';
import { HttpFailure } from '../fakes/api';
import { setOnline } from '../support/environment';
import { buildFeedback, buildPage } from '../support/factories';
import { renderApp } from '../support/render-app';

const READ_ROUTE = 'POST /feedback/{id}/read';
const REPLY = 'Thanks, it is fixed now.';

function buildRepliedNote() {
  return buildFeedback({ status: 'replied', reply: REPLY, has_unread_reply: true });
}

function renderNotes(notes: FeedbackView[]) {
  return renderApp('/feedback', {
    responses: { 'GET /feedback': buildPage(notes), [READ_ROUTE]: {} },
  });
}

test('without notes the list says what will be there', async () => {
  await renderNotes([]);

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test.each([
  ['sent', 'Sent'],
  ['replied', 'Replied'],
  ['closed', 'Closed'],
] as const)('a %s note is labelled %s', async (status, label) => {
  await renderNotes([buildFeedback({ status })]);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('a report names its subject', async () => {
  await renderNotes([buildFeedback({ report_subject: 'post', reported_dog_name: 'Rex' })]);

  expect(screen.getByText('Rex’s post')).toBeOnTheScreen();
});

test('a reply on screen is marked as read', async () => {
  const { api } = await renderNotes([buildRepliedNote()]);

  expect(api.getRequests(READ_ROUTE)).not.toHaveLength(0);
});

test('replies are readable offline after a restart', async () => {
  const { restartApp } = await renderNotes([buildRepliedNote()]);
  await setOnline(false);

  await restartApp();

  expect(screen.getByText(REPLY)).toBeOnTheScreen();
});

test('the form stays usable when the list fails to load', async () => {
  await renderApp('/feedback', {
    responses: { 'GET /feedback': new HttpFailure(409, 'conflict') },
  });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(getNoteInput()).toBeOnTheScreen();
});
