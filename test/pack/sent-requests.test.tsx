import { screen } from '@testing-library/react-native';

import { createDeferred } from '../support/environment';
import { buildDog, buildPackRequest, buildPage, MY_DOG_ID } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

const pearl = buildDog({ name: 'Pearl' });
const request = buildPackRequest({ dog: pearl, from_dog: MY_DOG_ID, to_dog: pearl.id });

function renderWithSentRequest(route: string) {
  return renderApp(route, {
    responses: {
      'GET /pack-requests': ({ query }) =>
        buildPage(query.get('direction') === 'outgoing' ? [request] : []),
      'POST /pack-requests/{id}/cancel': createDeferred().promise,
    },
  });
}

test('Pack leads to the sent requests', async () => {
  await renderWithSentRequest('/pack');

  await pressButton('Sent requests · 1');

  expect(screen.getByText('Pearl')).toBeOnTheScreen();
});

test('a sent request can be cancelled', async () => {
  const { api } = await renderWithSentRequest('/sent-requests');

  await pressButton('Cancel request to Pearl');

  expect(api.getRequests(`POST /pack-requests/${request.id}/cancel`)).toHaveLength(1);
  expect(screen.getByText('No requests waiting')).toBeOnTheScreen();
});
