import { fireEvent, screen } from '@testing-library/react-native';

import { LUNA, queryMarker, renderMap, SCOUT, servePins } from './helpers';
import { NETWORK_FAILURE } from '../fakes/api';
import {
  advanceTime,
  flushUpdates,
  readStoredData,
  setForeground,
  setOnline,
} from '../support/environment';
import { buildPin } from '../support/factories';
import { pressButton } from '../support/render-app';

test.each(['wag:changed', 'pack:changed'] as const)('%s refreshes the pins', async (event) => {
  const { api, socket } = await renderMap();
  api.setResponse('GET /map/pins', servePins([buildPin({ dog: LUNA })]));
  await socket.emitToClient(event);
  await flushUpdates();
  expect(queryMarker('Luna')).toBeVisible();
  expect(queryMarker('Scout')).toBeNull();
});

test('the focused Map refreshes after 10 seconds', async () => {
  const { api } = await renderMap();
  api.setResponse('GET /map/pins', servePins([buildPin({ dog: LUNA })]));
  await advanceTime(10_000);
  expect(queryMarker('Luna')).toBeVisible();
});

test('the Map does not refresh while another tab is open', async () => {
  const { api } = await renderMap();
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  await flushUpdates();
  const requestCount = api.getRequests('GET /map/pins').length;
  await advanceTime(60_000);
  expect(api.getRequests('GET /map/pins')).toHaveLength(requestCount);
});

test('the Map does not refresh in the background', async () => {
  const { api } = await renderMap();
  await setForeground(false);
  const requestCount = api.getRequests('GET /map/pins').length;
  await advanceTime(60_000);
  expect(api.getRequests('GET /map/pins')).toHaveLength(requestCount);
});

test('going offline replaces the pins with a notice', async () => {
  await renderMap();
  await setOnline(false);
  expect(queryMarker('Scout')).toBeNull();
  expect(screen.getByText('You’re offline')).toBeVisible();
});

test('going offline hides the open card', async () => {
  await renderMap({ route: '/map?dogId=scout' });
  await setOnline(false);
  expect(screen.queryByLabelText('Scout on the map')).toBeNull();
});

test('pins are hidden for as long as the socket is disconnected', async () => {
  const { socket } = await renderMap();
  await socket.dropConnection();
  expect(queryMarker('Scout')).toBeNull();
  await socket.acceptConnection();
  await flushUpdates();
  expect(queryMarker('Scout')).toBeVisible();
});

test('pins are hidden when refreshing fails', async () => {
  const { api } = await renderMap();
  api.setResponse('GET /map/pins', NETWORK_FAILURE);
  await advanceTime(15_000);
  expect(queryMarker('Scout')).toBeNull();
  expect(screen.getByText('We can’t see who’s out')).toBeVisible();
});

test('Try again loads the pins after a failure', async () => {
  const { api } = await renderMap({ responses: { 'GET /map/pins': NETWORK_FAILURE } });
  await advanceTime(5000);
  api.setResponse('GET /map/pins', servePins([buildPin({ dog: SCOUT })]));
  await pressButton('Try again');
  expect(queryMarker('Scout')).toBeVisible();
});

test('Show more pups adds the next page, with one pin for a dog on both pages', async () => {
  const pages = [[buildPin({ dog: SCOUT })], [buildPin({ dog: SCOUT }), buildPin({ dog: LUNA })]];
  await renderMap({ responses: { 'GET /map/pins': servePins(...pages) } });
  await pressButton('Show more pups');
  expect(screen.getAllByRole('button', { name: /, Wagging$/ })).toHaveLength(2);
});

test('an empty Map says that no one is out', async () => {
  await renderMap({ pins: [] });
  expect(screen.getByText('No one’s out right now')).toBeVisible();
});

test.each([0, 1])('a Map of %i pins offers a home area to an owner without one', async (count) => {
  await renderMap({ me: { home_area: null }, pins: [buildPin()].slice(0, count) });
  await pressButton('Set home area');
  expect(screen).toHavePathname('/home-area');
});

test('no pin is saved on the phone', async () => {
  await renderMap({ route: '/map?dogId=scout', pins: [buildPin({ dog: SCOUT, lat: 51.12345 })] });
  expect(await readStoredData()).not.toMatch(/51\.12345|Scout/);
});
