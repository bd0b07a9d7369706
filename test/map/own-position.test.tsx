import { act, screen } from '@testing-library/react-native';

import { renderMap, SCOUT } from './helpers';
import { createFakeServices, FAKE_POSITION } from '../fakes/services';
import { readStoredData, setOnline } from '../support/environment';
import { buildPin, buildWagStatus, HOME_AREA } from '../support/factories';
import { pressButton } from '../support/render-app';

function createPermittedServices() {
  return createFakeServices({ foregroundPermission: 'granted' });
}

test('opening the Map asks for no permission', async () => {
  const { services } = await renderMap();
  expect(services.device.getState().permissionPrompts).toEqual([]);
  expect(screen.queryByLabelText('You are here')).toBeNull();
});

test('with the permission, the Map shows the owner on NAP without tracking them', async () => {
  const { services } = await renderMap({ services: createPermittedServices() });
  expect(screen.getByLabelText('You are here')).toBeVisible();
  expect(services.device.isTracking()).toBe(false);
});

test('the position on NAP is neither sent nor saved', async () => {
  const { api } = await renderMap({ services: createPermittedServices() });
  await pressButton('Show where I am');
  const requests = api.getAllRequests().map(({ query, body }) => [query.toString(), body]);
  expect(JSON.stringify(requests)).not.toContain(String(FAKE_POSITION.lat));
  expect(await readStoredData()).not.toContain(String(FAKE_POSITION.lat));
});

test('distances on NAP are measured from the phone when it knows its position', async () => {
  const pin = buildPin({ dog: SCOUT, ...FAKE_POSITION, lat: FAKE_POSITION.lat + 0.02 });
  await renderMap({ route: '/map?dogId=scout', pins: [pin], services: createPermittedServices() });
  expect(screen.getByText('Border Collie · 2.2 km away')).toBeVisible();
});

test('Show where I am asks for the permission and centres on the owner', async () => {
  const { services } = await renderMap();
  await pressButton('Show where I am');
  expect(services.device.getState().permissionPrompts).toEqual(['foreground']);
  expect(services.mapHandle.fitPositions).toHaveBeenLastCalledWith(
    expect.arrayContaining([expect.objectContaining(FAKE_POSITION)]),
  );
});

test('Show where I am falls back to the home area when the permission is denied', async () => {
  const services = createFakeServices({ foregroundAnswer: 'denied' });
  await renderMap({ services });
  await pressButton('Show where I am');
  expect(screen.getByText(/Allow location access/)).toBeOnTheScreen();
  expect(services.mapHandle.fitPositions).toHaveBeenLastCalledWith([HOME_AREA]);
});

test('the NAP banner says that only others are shown', async () => {
  await renderMap();
  expect(screen.getByText('Only others are shown. No one can see you.')).toBeVisible();
});

test('the NAP banner starts WAG', async () => {
  await renderMap();
  await pressButton('Switch to WAG');
  expect(screen.getByText('Ready to Wag?')).toBeOnTheScreen();
});

test.each([
  ['pack', 'Only your Pack can see where you are.'],
  ['all', 'Anyone within 10 km can see where you are.'],
] as const)('on WAG the banner names the audience "%s"', async (visibility, expected) => {
  const now = new Date().toISOString();
  const status = buildWagStatus({ state: 'wag', started_at: now, updated_at: now });
  await renderMap({ me: { visibility }, responses: { 'GET /wag': status } });
  expect(screen.getByText(expected)).toBeVisible();
});

test('the NAP banner does not promise privacy before the server has removed the pin', async () => {
  const now = new Date().toISOString();
  const status = buildWagStatus({ state: 'wag', started_at: now, updated_at: now });
  const { container } = await renderMap({ responses: { 'GET /wag': status } });
  await setOnline(false);
  await act(() => container.wag.switchToNap());
  expect(screen.getByText('Your last pin may still be visible.')).toBeVisible();
});
