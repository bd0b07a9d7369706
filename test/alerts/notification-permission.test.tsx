import { screen } from '@testing-library/react-native';

import type { DeviceSettings } from '../../dev/stand-ins/device-state';
import { createFakeServices } from '../fakes/services';
import { flushUpdates, setForeground } from '../support/environment';
import { buildDog, buildPage } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

const OFFER_TITLE = 'Know when your Pack is out';
const SETTINGS_WARNING = /^Phone notifications are off/;

function renderWithoutPermission(route: string, device: Partial<DeviceSettings> = {}) {
  return renderApp(route, {
    services: createFakeServices({ notificationPermission: 'undetermined', ...device }),
    responses: { 'GET /pack': buildPage([buildDog()]) },
  });
}

test('launching the app shows no system prompt', async () => {
  const { services } = await renderWithoutPermission('/');
  expect(services.device.getState().permissionPrompts).toEqual([]);
});

test('accepting the offer shows the system prompt', async () => {
  const { services } = await renderWithoutPermission('/');
  await pressButton('Notify me');
  expect(services.device.getState().permissionPrompts).toEqual(['notification']);
});

test('there is no offer before the first Pack member or WAG', async () => {
  await renderApp('/', {
    services: createFakeServices({ notificationPermission: 'undetermined' }),
  });
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('there is no offer when notifications are allowed', async () => {
  await renderApp('/', { responses: { 'GET /pack': buildPage([buildDog()]) } });
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('a declined offer does not return after a restart', async () => {
  const { restartApp } = await renderWithoutPermission('/');
  await pressButton('No thanks');
  await restartApp();
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('the push token is uploaded once the permission is granted', async () => {
  const { api } = await renderWithoutPermission('/settings', { pushToken: 'device-1' });
  expect(api.getRequests('PATCH /me')).toEqual([]);
  await pressButton(SETTINGS_WARNING);
  expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { push_token: 'device-1' } }]);
});

test('a refused permission leads to system settings', async () => {
  const { services } = await renderWithoutPermission('/settings', { notificationAnswer: 'denied' });
  await pressButton(SETTINGS_WARNING);
  await pressButton('Open settings');
  expect(services.device.getState().settingsOpenCount).toBe(1);
});

test('Settings notices that notifications were switched off in system settings', async () => {
  const { services } = await renderApp('/settings');
  await setForeground(false);
  services.device.updateSettings({ notificationPermission: 'denied' });
  await setForeground(true);
  await flushUpdates();
  expect(screen.getByText(SETTINGS_WARNING)).toBeVisible();
});
