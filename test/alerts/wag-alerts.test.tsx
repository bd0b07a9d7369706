import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { renderMap } from '../map/helpers';
import { createDeferred, flushUpdates, setForeground } from '../support/environment';
import { buildPage } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

function buildAlert(dogId: string, sentAt = 1000) {
  const route = `/map?dogId=${dogId}&sentAt=${sentAt}`;
  return { title: 'Scout is Wagging!', body: 'Out and ready to play.', route };
}

const ALERT = buildAlert('scout');
const MISSED_ALERT_RESPONSES = { 'GET /alerts': buildPage([ALERT]) };

async function reopenApp() {
  await setForeground(false);
  await setForeground(true);
  await flushUpdates();
}

test.each(['/', '/map'])('an alert is shown while %s is open', async (route) => {
  const { services, socket } = await renderApp(route);
  await socket.emitToClient('notification', ALERT);
  expect(services.device.getState().notifications).toEqual([ALERT]);
});

test('tapping an alert opens the Map on its dog', async () => {
  const { services, socket } = await renderMap({ route: '/settings' });
  await socket.emitToClient('notification', ALERT);
  await act(async () => services.device.tapNotification());
  expect(await screen.findByLabelText('Scout on the map')).toBeVisible();
});

test('an alert missed while the app was closed is shown on launch', async () => {
  const { services } = await renderApp('/', { responses: MISSED_ALERT_RESPONSES });
  expect(services.device.getState().notifications).toEqual([ALERT]);
});

test('an alert missed while the app was suspended is shown on resume', async () => {
  const { api, services } = await renderApp('/');
  api.setResponse('GET /alerts', buildPage([ALERT]));
  await reopenApp();
  expect(services.device.getState().notifications).toEqual([ALERT]);
});

test('a missed alert is not shown again after a restart', async () => {
  const { services, restartApp } = await renderApp('/', { responses: MISSED_ALERT_RESPONSES });
  await restartApp();
  expect(services.device.getState().notifications).toEqual([ALERT]);
});

test('an alert that came over the socket is not shown again on resume', async () => {
  const { api, services, socket } = await renderApp('/');
  await socket.emitToClient('notification', ALERT);
  api.setResponse('GET /alerts', buildPage([ALERT]));
  await reopenApp();
  expect(services.device.getState().notifications).toEqual([ALERT]);
});

test('a fetched alert is not shown again when its event arrives late', async () => {
  const { services, socket } = await renderApp('/', { responses: MISSED_ALERT_RESPONSES });
  await socket.emitToClient('notification', ALERT);
  expect(services.device.getState().notifications).toEqual([ALERT]);
});

test('a later alert about the same dog is shown', async () => {
  const { services, socket } = await renderApp('/', { responses: MISSED_ALERT_RESPONSES });
  await socket.emitToClient('notification', buildAlert('scout', 9000));
  expect(services.device.getState().notifications).toHaveLength(2);
});

test('several missed alerts are one notification', async () => {
  const alerts = ['scout', 'luna', 'mochi'].map((dogId) => buildAlert(dogId));
  const { services } = await renderApp('/', { responses: { 'GET /alerts': buildPage(alerts) } });
  expect(services.device.getState().notifications).toMatchObject([
    { title: '3 pups are Wagging!', route: '/map' },
  ]);
});

test('alerts that arrive after signing out are not shown', async () => {
  const response = createDeferred();
  const { container, services } = await renderApp('/', {
    responses: { 'GET /alerts': response.promise },
  });
  await act(() => container.session.signOut());
  response.resolve(buildPage([ALERT]));
  await flushUpdates();
  expect(services.device.getState().notifications).toEqual([]);
});

describe('without the notification permission', () => {
  const createServices = () => createFakeServices({ notificationPermission: 'denied' });

  test('an alert is a toast that opens the Map on its dog', async () => {
    const { socket } = await renderMap({ route: '/', services: createServices() });
    await socket.emitToClient('notification', ALERT);
    await pressButton('Show');
    expect(screen.getByLabelText('Scout on the map')).toBeVisible();
  });

  test('an alert that arrives in the background waits until the app is opened', async () => {
    const { api, socket } = await renderApp('/', { services: createServices() });
    await setForeground(false);
    api.setResponse('GET /alerts', buildPage([ALERT]));
    await socket.emitToClient('notification', ALERT);
    expect(screen.queryByText(/Scout is Wagging!/)).toBeNull();
    await setForeground(true);
    expect(await screen.findByText(/Scout is Wagging!/)).toBeOnTheScreen();
  });
});
