import { act, screen } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../fakes/api';
import { readStoredData, setOnline } from '../support/environment';
import { buildBadges } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

test('an unread reply marks the Feedback row', async () => {
  const badges = buildBadges({ unread_reply_count: 1 });
  await renderApp('/more', { responses: { 'GET /me/badges': badges } });
  expect(screen.getByRole('button', { name: /^Feedback.*unread$/ })).toBeOnTheScreen();
});

test('with nothing unsent, Sign out returns to Sign-in at once', async () => {
  await renderApp('/more');
  await pressButton('Sign out');
  expect(screen).toHavePathname('/sign-in');
});

test('Sign out warns about an unsent post', async () => {
  const { container } = await renderApp('/more');
  await setOnline(false);
  await act(() => container.postOutbox.enqueueEntry({ caption: 'Fun day' }));
  await pressButton('Sign out');
  expect(screen.getByText(/hasn’t been sent yet: 1 post\./)).toBeOnTheScreen();
});

test('Delete account sends nothing before the confirmation', async () => {
  const { api } = await renderApp('/more');
  await pressButton('Delete account');
  expect(api.getRequests('DELETE /me')).toEqual([]);
});

test('a confirmed deletion leaves nothing of the account on the phone', async () => {
  await renderApp('/more', { responses: { 'DELETE /me': {} } });
  expect(await readStoredData()).toContain('account:');
  await pressButton('Delete account');
  await pressButton('Delete forever');
  expect(await readStoredData()).not.toContain('account:');
});

test('a failed deletion says so and keeps the session', async () => {
  await renderApp('/more', { responses: { 'DELETE /me': NETWORK_FAILURE } });
  await pressButton('Delete account');
  await pressButton('Delete forever');
  expect(screen.getByText(/couldn’t reach Wagalong/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/more');
});
