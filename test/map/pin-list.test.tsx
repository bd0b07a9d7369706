import { screen } from '@testing-library/react-native';

import { LUNA, renderMap, SCOUT, servePins } from './helpers';
import { createFakeServices } from '../fakes/services';
import { buildPin } from '../support/factories';
import { pressButton } from '../support/render-app';

function createServicesWithoutMap() {
  return { ...createFakeServices(), MapView: null };
}

test('the list has the nearest dog first', async () => {
  const pins = [
    buildPin({ dog: SCOUT, distance_m: 4000 }),
    buildPin({ dog: LUNA, distance_m: 300, is_pack_member: false }),
  ];
  await renderMap({ pins });
  await pressButton('Show as a list');
  const [firstRow, secondRow] = screen.getAllByText(/ away$/);
  expect(firstRow).toHaveTextContent('Husky · 300 m away');
  expect(secondRow).toHaveTextContent('Border Collie · 4 km away');
});

test('a row opens its dog on the map', async () => {
  await renderMap();
  await pressButton('Show as a list');
  await pressButton(/Border Collie/);
  expect(screen.getByTestId('map')).toBeVisible();
  expect(screen.getByLabelText('Scout on the map')).toBeVisible();
});

test('a row has a quick message button', async () => {
  await renderMap();
  await pressButton('Show as a list');
  await pressButton('Message Scout');
  expect(screen).toHavePathname('/chat/scout');
});

test('a device without a map shows the list, and no way to a map', async () => {
  await renderMap({ services: createServicesWithoutMap() });
  expect(screen.getByText('Border Collie · 600 m away')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show the map' })).toBeNull();
});

test('a device without a map opens a linked dog over the list', async () => {
  await renderMap({ route: '/map?dogId=scout', services: createServicesWithoutMap() });
  expect(screen.getByLabelText('Scout on the map')).toBeVisible();
});

test('the end of the list loads the next page', async () => {
  const pages = [[buildPin({ dog: SCOUT })], [buildPin({ dog: LUNA })]];
  await renderMap({ responses: { 'GET /map/pins': servePins(...pages) } });
  await pressButton('Show as a list');
  expect(await screen.findByText('Luna')).toBeOnTheScreen();
});
