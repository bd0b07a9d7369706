import { MINUTE_MS } from '@/data/time';

import { launchOnNap, launchOnWag } from './helpers';
import { advanceTime, setForeground } from '../support/environment';

test('a restart resumes the WAG that this phone started', async () => {
  const { device, listUploads, restartCore } = await launchOnWag();

  await restartCore();

  expect(device.isTracking()).toBe(true);
  expect(listUploads()).toHaveLength(1);
});

test('a launch stops tracking when the server is on NAP', async () => {
  const { device, server, restartCore } = await launchOnWag();
  server.stopWag();

  await restartCore();

  expect(device.isTracking()).toBe(false);
});

test('a resume stops tracking when the server is on NAP', async () => {
  const { device, server } = await launchOnWag();
  await setForeground(false);
  server.stopWag();

  await setForeground(true);

  expect(device.isTracking()).toBe(false);
});

test('a launch on NAP removes a leftover background registration', async () => {
  const { device } = await launchOnNap({ isBackgroundTracking: true });

  expect(device.isTracking()).toBe(false);
});

describe('another phone', () => {
  test('its WAG is shown here, and starts no tracking', async () => {
    const { device, server, restartCore } = await launchOnNap();
    server.startOnOtherPhone();

    const { subject: wag } = await restartCore();

    expect(wag.savedStore.getState().activeWag).toMatchObject({ isStartedOnThisPhone: false });
    expect(device.isTracking()).toBe(false);
  });

  test('its WAG can be stopped here', async () => {
    const { wag, server, socket } = await launchOnNap();
    server.startOnOtherPhone();
    await socket.acceptConnection();

    await wag.switchToNap();

    expect(server.getStatus().state).toBe('nap');
  });

  test('taking over stops the GPS here and leaves its WAG running', async () => {
    const { device, server } = await launchOnWag();

    server.startOnOtherPhone();
    await advanceTime(MINUTE_MS);

    expect(device.isTracking()).toBe(false);
    expect(server.getStatus().state).toBe('wag');
  });

  test('the end time that it sets arrives with the next upload', async () => {
    const { wag, server } = await launchOnWag();

    server.updateWag({ body: { duration_minutes: null } });
    await advanceTime(MINUTE_MS);

    expect(wag.savedStore.getState().activeWag).toMatchObject({ endsAt: null });
  });
});
