import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices } from '../fakes/services';
import { setForeground } from '../support/environment';
import { renderApp } from '../support/render-app';

const NOTIFICATION = { title: 'Scout', body: 'Scout wants to join your Pack.', route: '/messages' };

test('a notification event is shown on the phone', async () => {
  const { services, socket } = await renderApp('/');
  await socket.emitToClient('notification', NOTIFICATION);
  expect(services.device.getState().notifications).toEqual([NOTIFICATION]);
});

test('a notification for the open screen is not shown', async () => {
  const { services, socket } = await renderApp('/messages');
  await socket.emitToClient('notification', NOTIFICATION);
  expect(services.device.getState().notifications).toEqual([]);
});

test('a notification for the open screen is shown while the app is in the background', async () => {
  const { services, socket } = await renderApp('/messages');
  await setForeground(false);
  await socket.emitToClient('notification', NOTIFICATION);
  expect(services.device.getState().notifications).toEqual([NOTIFICATION]);
});

test('tapping a notification opens its route', async () => {
  const { services, socket } = await renderApp('/');
  await socket.emitToClient('notification', NOTIFICATION);
  await act(async () => services.device.tapNotification(0));
  expect(screen).toHavePathname('/messages');
});

test('tapping a notification for a tab closes the screens above the tabs', async () => {
  const { services, socket } = await renderApp('/home-area');
  await socket.emitToClient('notification', { ...NOTIFICATION, route: '/map?dogId=scout' });
  await act(async () => services.device.tapNotification(0));
  expect(screen).toHavePathnameWithParams('/map?dogId=scout');
  expect(router.canDismiss()).toBe(false);
});

test('the push token is uploaded', async () => {
  const { api } = await renderApp('/', { services: createFakeServices({ pushToken: 'device-1' }) });
  expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { push_token: 'device-1' } }]);
});
