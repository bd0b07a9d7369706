import { act, screen } from '@testing-library/react-native';

import {
  deleteOwnPost,
  EMPTY_FEED_MESSAGE,
  publishPost,
  pullToRefresh,
  renderHome,
} from './helpers';
import { HttpFailure, NETWORK_FAILURE } from '../fakes/api';
import { createDeferred, flushUpdates, setOnline } from '../support/environment';
import { pressButton } from '../support/render-app';

/** The server stores the post, but the app learns of it only from the feed. */
async function publishWithLostResponse() {
  const app = await renderHome([], { responses: { 'POST /posts': NETWORK_FAILURE } });
  await publishPost('Muddy paws');
  app.storePost(app.api.getRequests('POST /posts')[0]);
  await pullToRefresh();
  return app;
}

test('Publish leads to Home, which shows the post before its upload ends', async () => {
  await renderHome([], { responses: { 'POST /media': createDeferred().promise } });

  await publishPost('Muddy paws');

  expect(screen).toHavePathname('/');
  expect(screen.getByText(/Muddy paws/)).toBeOnTheScreen();
});

test('the upload shows its progress', async () => {
  const { api } = await renderHome([], { responses: { 'POST /media': createDeferred().promise } });
  await publishPost();

  act(() => api.getRequests('POST /media')[0].reportProgress(0.4));

  expect(screen.getByRole('progressbar', { name: 'Publishing' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('a published post stays on Home while the feed is being refetched', async () => {
  const { api } = await renderHome();
  api.setResponse('GET /feed', createDeferred().promise);

  await publishPost('Muddy paws');

  expect(screen.queryByText('Publishing')).not.toBeOnTheScreen();
  expect(screen.getByText(/Muddy paws/)).toBeOnTheScreen();
});

test('a failed upload keeps the post and its file across a restart', async () => {
  const { services, restartApp } = await renderHome([], {
    responses: { 'POST /media': NETWORK_FAILURE },
  });
  await publishPost();

  await restartApp();

  expect(screen.getByText('Waiting to publish')).toBeOnTheScreen();
  expect(services.storedPhotoUris.size).toBe(1);
});

test('a post written offline is published once on reconnecting', async () => {
  const { api } = await renderHome();
  await setOnline(false);
  await publishPost();

  await setOnline(true);
  await flushUpdates();

  expect(api.getRequests('POST /posts')).toHaveLength(1);
  expect(screen.queryByText('Waiting to publish')).not.toBeOnTheScreen();
});

test('a post whose response was lost is shown once', async () => {
  await publishWithLostResponse();

  expect(screen.getAllByText(/Muddy paws/)).toHaveLength(1);
});

test('deleting a post whose response was lost also removes it from the outbox', async () => {
  await publishWithLostResponse();

  await deleteOwnPost();

  expect(screen.getByText(EMPTY_FEED_MESSAGE)).toBeOnTheScreen();
});

test('a refused post gives the reason and can be retried', async () => {
  const { api, storePost } = await renderHome([], {
    responses: { 'POST /posts': new HttpFailure(422, 'invalid_upload') },
  });
  await publishPost();
  expect(screen.getByText('The photo didn’t arrive. Please try again.')).toBeOnTheScreen();
  api.setResponse('POST /posts', storePost);

  await pressButton('Retry');

  expect(api.getRequests('POST /posts')).toHaveLength(2);
  expect(screen.queryByText('Not published')).not.toBeOnTheScreen();
});

test('a post that is deleted while offline is never sent', async () => {
  const { api } = await renderHome();
  await setOnline(false);
  await publishPost();

  await deleteOwnPost();
  await setOnline(true);

  expect(api.getRequests('POST /media')).toHaveLength(0);
});
