import { fireEvent, screen } from '@testing-library/react-native';

import { HttpFailure } from '../fakes/api';
import { createFakeServices } from '../fakes/services';
import { pressButton, renderApp } from '../support/render-app';

function renderWithoutHomeArea(services = createFakeServices()) {
  return renderApp('/home-area', { me: { home_area: null }, services });
}

test('"Use my location" uploads only the rounded position', async () => {
  const { api } = await renderWithoutHomeArea(
    createFakeServices({ position: { lat: 48.85837, lng: 2.29448 } }),
  );
  await pressButton('Use my location');
  expect(await screen.findByText('Home area set')).toBeOnTheScreen();
  expect(api.getRequests('PUT /me/home-area')[0].body).toEqual({ lat: 48.86, lng: 2.29 });
});

test('"Choose on map" works without a location permission', async () => {
  const { api, services } = await renderWithoutHomeArea();
  await pressButton('Choose on map');
  fireEvent.press(screen.getByTestId('map'), { lat: -33.8568, lng: 151.2153 });
  await pressButton('Use this area');
  expect(api.getRequests('PUT /me/home-area')[0].body).toEqual({ lat: -33.86, lng: 151.22 });
  expect(services.device.getState().permissionPrompts).not.toContain('foreground');
});

test('"Choose on map" is not offered on a device without a map', async () => {
  await renderWithoutHomeArea({ ...createFakeServices(), MapView: null });
  expect(screen.getByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose on map' })).not.toBeOnTheScreen();
});

test.each([
  [{ foregroundAnswer: 'denied' }, /Allow location access/],
  [{ isLocationEnabled: false }, /Location is switched off/],
  [{ hasFix: false }, /couldn’t find where you are/],
] as const)('with %j, a toast says why there is no location', async (settings, expectedMessage) => {
  await renderWithoutHomeArea(createFakeServices(settings));
  await pressButton('Use my location');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the home area can be removed', async () => {
  await renderApp('/home-area');
  await pressButton('Remove home area');
  expect(await screen.findByText('Where does Biscuit play?')).toBeOnTheScreen();
});

test('a refused change shows a toast', async () => {
  await renderApp('/home-area', {
    responses: { 'PUT /me/home-area': new HttpFailure(429, 'too_many_home_area_changes') },
  });
  await pressButton('Use my location');
  expect(await screen.findByText(/Try again tomorrow/)).toBeOnTheScreen();
});
