import { LUNA, renderMap, SCOUT, servePins } from './helpers';
import { advanceTime } from '../support/environment';
import { buildPin, HOME_AREA } from '../support/factories';
import { pressButton } from '../support/render-app';

const NEARBY_PIN = buildPin({ dog: SCOUT });
const DISTANT_PIN = buildPin({ dog: LUNA, lat: 55.95, lng: -3.19, distance_m: 530_000 });
const pins = [DISTANT_PIN, NEARBY_PIN];

test('the Map opens on the home area and the nearby pins', async () => {
  const { services } = await renderMap({ pins });
  expect(services.mapHandle.fitPositions).toHaveBeenLastCalledWith([HOME_AREA, NEARBY_PIN]);
});

test('a link opens the Map on its dog', async () => {
  const { services } = await renderMap({ route: '/map?dogId=luna', pins });
  expect(services.mapHandle.fitPositions).toHaveBeenLastCalledWith([DISTANT_PIN]);
});

test('selecting a pin centres the map on it', async () => {
  const { services } = await renderMap({ pins });
  await pressButton('Luna, Wagging');
  expect(services.mapHandle.centerOn).toHaveBeenLastCalledWith(DISTANT_PIN);
});

test('a refresh leaves the camera where it is', async () => {
  const { api, services } = await renderMap({ route: '/map?dogId=scout', pins });
  jest.clearAllMocks();
  api.setResponse('GET /map/pins', servePins([{ ...NEARBY_PIN, lat: 51.55 }]));
  await advanceTime(10_000);
  expect(services.mapHandle.centerOn).not.toHaveBeenCalled();
  expect(services.mapHandle.fitPositions).not.toHaveBeenCalled();
});
