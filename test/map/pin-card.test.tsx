import { fireEvent, screen } from '@testing-library/react-native';

import { LUNA, queryMarker, renderMap, SCOUT, servePins } from './helpers';
import { HttpFailure } from '../fakes/api';
import { advanceTime, createDeferred, flushUpdates } from '../support/environment';
import { buildPage, buildPin } from '../support/factories';
import { pressButton } from '../support/render-app';

const SCOUT_ROUTE = '/map?dogId=scout';

test('a pin opens a card with the note, the distance and the time of the last update', async () => {
  const updatedAt = new Date(Date.now() - 130_000).toISOString();
  await renderMap({ pins: [buildPin({ dog: SCOUT, note: 'By the pond', updated_at: updatedAt })] });
  await pressButton('Scout, Wagging');
  expect(screen.getByText('By the pond')).toBeVisible();
  expect(screen.getByText('Border Collie · 600 m away')).toBeVisible();
  expect(screen.getByText('Updated 2 min ago')).toBeVisible();
});

test('the card says when a position is approximate', async () => {
  await renderMap({ route: SCOUT_ROUTE, pins: [buildPin({ dog: SCOUT, accuracy_m: 2000 })] });
  expect(screen.getByText(/approximate/)).toBeVisible();
});

test('Message opens the chat', async () => {
  await renderMap({ route: SCOUT_ROUTE });
  await pressButton('Message');
  expect(screen).toHavePathname('/chat/scout');
});

test('Report opens Feedback about the pin', async () => {
  await renderMap({ route: SCOUT_ROUTE });
  await pressButton('Report Scout');
  expect(screen).toHavePathname('/feedback');
  expect(screen).toHaveSearchParams(expect.objectContaining({ dogId: 'scout', subject: 'pin' }));
});

test('the dog on the card opens its profile', async () => {
  await renderMap({ route: SCOUT_ROUTE });
  await pressButton(/Border Collie/);
  expect(screen).toHavePathname('/dog/scout');
});

test('a tap on the map closes the card', async () => {
  await renderMap({ route: SCOUT_ROUTE });
  fireEvent.press(screen.getByTestId('map'), { lat: 51.5, lng: 0 });
  await flushUpdates();
  expect(screen.queryByLabelText('Scout on the map')).toBeNull();
});

test('a link opens a dog that is beyond the first page', async () => {
  const pages = [[buildPin({ dog: LUNA })], [buildPin({ dog: SCOUT })]];
  await renderMap({ route: SCOUT_ROUTE, responses: { 'GET /map/pins': servePins(...pages) } });
  expect(screen.getByLabelText('Scout on the map')).toBeVisible();
  expect(queryMarker('Scout')).toBeVisible();
});

test('a link to a dog that has stopped Wagging says so', async () => {
  await renderMap({ route: SCOUT_ROUTE, pins: [] });
  expect(screen.getByText('Scout isn’t on the map now')).toBeVisible();
});

test('a linked dog is not called missing before the server has answered', async () => {
  const lookup = createDeferred();
  await renderMap({
    route: SCOUT_ROUTE,
    responses: {
      'GET /map/pins': ({ query }) => (query.has('dog_id') ? lookup.promise : buildPage()),
    },
  });
  expect(screen.queryByText(/isn’t on the map/)).toBeNull();
});

test('a link to a dog that has blocked the owner offers no message', async () => {
  const responses = { 'GET /dogs/scout': new HttpFailure(404, 'dog_not_found') };
  await renderMap({ route: SCOUT_ROUTE, pins: [], responses });
  expect(screen.getByText('This pup isn’t on the map now')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

test('an open card says when its dog leaves the map', async () => {
  const { api } = await renderMap({ route: SCOUT_ROUTE });
  api.setResponse('GET /map/pins', servePins([]));
  await advanceTime(10_000);
  expect(await screen.findByText('Scout isn’t on the map now')).toBeVisible();
  expect(queryMarker('Scout')).toBeNull();
});

test('returning to the Map refreshes the open card', async () => {
  const { api } = await renderMap({ route: SCOUT_ROUTE, pins: [] });
  await pressButton('Message');
  api.setResponse('GET /map/pins', servePins([buildPin({ dog: SCOUT })]));
  await pressButton('Back');
  expect(screen.getByLabelText('Scout on the map')).toBeVisible();
});
