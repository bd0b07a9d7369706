import { screen } from '@testing-library/react-native';

import type { PackRequestView } from '@/api/types.gen';
import { ERROR_MESSAGES } from '@/lib/error-messages';

import { advanceTime, createDeferred, setOnline } from '../support/environment';
import { buildDog, buildPackRequest, buildPage } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

const [pearlRequest, rangerRequest, ...otherRequests] = ['Pearl', 'Ranger', 'Otis', 'Zoë'].map(
  (name) => buildPackRequest({ dog: buildDog({ name }) }),
);

function renderRequests(requests: PackRequestView[]) {
  return renderApp('/messages', {
    responses: {
      'GET /pack-requests': buildPage(requests),
      'POST /pack-requests/{id}/{action}': createDeferred().promise,
    },
  });
}

test('a new request appears without a refresh', async () => {
  const { api, socket } = await renderRequests([]);
  api.setResponse('GET /pack-requests', buildPage([pearlRequest]));

  await socket.emitToClient('requests:changed', {});

  expect(await screen.findByText('Pack requests · 1')).toBeOnTheScreen();
});

test.each([
  ['Accept', 'accept'],
  ['Decline', 'decline'],
])('%s answers the request and removes it without waiting', async (label, action) => {
  const { api } = await renderRequests([pearlRequest]);

  await pressButton(`${label} Pearl`);

  expect(api.getRequests(`POST /pack-requests/${pearlRequest.id}/${action}`)).toHaveLength(1);
  expect(screen.queryByText('Pearl')).not.toBeOnTheScreen();
});

test('an accepted request is announced', async () => {
  const { api } = await renderRequests([pearlRequest]);
  api.setResponse('POST /pack-requests/{id}/accept');

  await pressButton('Accept Pearl');

  expect(screen.getByText('Pearl is in your Pack!')).toBeOnTheScreen();
});

test('an answer that fails offline brings the request back, with a toast', async () => {
  await renderRequests([pearlRequest]);
  await setOnline(false);

  await pressButton('Accept Pearl');

  expect(screen.getByRole('button', { name: 'Accept Pearl' })).toBeOnTheScreen();
  expect(screen.getByText(ERROR_MESSAGES.unreachable)).toBeOnTheScreen();
});

test('a double tap does not accept the request that moves up', async () => {
  const { api } = await renderRequests([pearlRequest, rangerRequest]);

  await pressButton('Accept Pearl');
  await pressButton('Accept Ranger');

  expect(api.getRequests('POST /pack-requests/{id}/accept')).toHaveLength(1);
});

test('the next request can be answered a moment later', async () => {
  const { api } = await renderRequests([pearlRequest, rangerRequest]);

  await pressButton('Accept Pearl');
  await advanceTime(500);
  await pressButton('Accept Ranger');

  expect(api.getRequests('POST /pack-requests/{id}/accept')).toHaveLength(2);
});

test('requests beyond the third are shown on demand', async () => {
  await renderRequests([pearlRequest, rangerRequest, ...otherRequests]);
  expect(screen.queryByText('Zoë')).not.toBeOnTheScreen();

  await pressButton('Show more requests');

  expect(screen.getByText('Zoë')).toBeOnTheScreen();
});
