import { MINUTE_MS } from '@/data/time';
import { WAG_MESSAGES } from '@/store/wag/messages';

import { buildFix, getPositionNorth, launchOnNap, launchOnWag } from './helpers';
import {
  advanceTime,
  getToastMessage,
  readStoredData,
  setForeground,
  setOnline,
} from '../support/environment';

describe('uploads', () => {
  test('a stationary phone uploads every 60 s', async () => {
    const { listUploads } = await launchOnWag();

    await advanceTime(3 * MINUTE_MS);

    expect(listUploads()).toHaveLength(3);
  });

  test('a resume between two uploads does not postpone the second', async () => {
    const { listUploads } = await launchOnWag();
    await setForeground(false);
    await advanceTime(40_000);

    await setForeground(true);
    await advanceTime(20_000);

    expect(listUploads()).toHaveLength(1);
  });

  test('movement is uploaded once it adds up to 50 m', async () => {
    const { device, listUploads } = await launchOnWag();

    for (const distanceM of [20, 40, 60, 80]) {
      device.setPosition(getPositionNorth(distanceM));
      await advanceTime(1000);
    }

    expect(listUploads()).toMatchObject([getPositionNorth(60)]);
  });

  test('only one upload is in flight', async () => {
    const { device, listUploads, delayResponse } = await launchOnWag();
    delayResponse('PUT /wag/location');

    for (const distanceM of [100, 200]) {
      device.setPosition(getPositionNorth(distanceM));
      await advanceTime(1000);
    }

    expect(listUploads()).toHaveLength(1);
  });

  test('reconnecting uploads the current position, and none from the time offline', async () => {
    const { device, listUploads } = await launchOnWag();
    await setOnline(false);
    for (const distanceM of [100, 200]) {
      device.setPosition(getPositionNorth(distanceM));
      await advanceTime(1000);
    }

    await setOnline(true);

    expect(listUploads()).toMatchObject([getPositionNorth(200)]);
  });

  test('a fix that predates the newest one is discarded', async () => {
    const { wag, listUploads } = await launchOnWag();

    await wag.handleBackgroundFix(
      buildFix({ ...getPositionNorth(500), timestamp: Date.now() - 30_000 }),
    );

    expect(listUploads()).toEqual([]);
  });

  test('without a GPS signal the last position is not uploaded again', async () => {
    const { device, listUploads } = await launchOnWag();

    device.updateSettings({ hasFix: false });
    await advanceTime(5 * MINUTE_MS);

    expect(listUploads()).toEqual([]);
  });

  test('no coordinate is saved on the phone', async () => {
    await launchOnWag({ position: { lat: 12.3456, lng: 65.4321 } });
    await advanceTime(MINUTE_MS);

    const storedData = await readStoredData();

    expect(storedData).toContain('isStartedOnThisPhone');
    expect(storedData).not.toMatch(/12\.34|65\.43/);
  });
});

test('a watcher that ends with an error is recreated', async () => {
  const { device } = await launchOnWag();

  device.failWatchers();
  await advanceTime(5000);

  expect(device.getState().watcherCount).toBe(1);
});

test('WAG continues in the foreground when the background task cannot start', async () => {
  const { wag, services, listUploads } = await launchOnNap();
  jest.spyOn(services.location, 'startBackgroundUpdates').mockRejectedValue(new Error('refused'));

  await wag.switchToWag();
  await advanceTime(MINUTE_MS);

  expect(listUploads()).toHaveLength(1);
  expect(wag.liveStore.getState().isForegroundOnly).toBe(true);
});

describe('permission', () => {
  test('without "always", nothing is uploaded in the background', async () => {
    const { wag, listUploads } = await launchOnWag({ backgroundPermission: 'denied' });
    await setForeground(false);

    await wag.handleBackgroundFix(buildFix(getPositionNorth(500)));
    await advanceTime(5 * MINUTE_MS);

    expect(listUploads()).toEqual([]);
  });

  test.each([
    { before: 'denied', after: 'granted' },
    { before: 'granted', after: 'denied' },
  ] as const)('the background task follows "always" being $after', async ({ before, after }) => {
    const { device } = await launchOnWag({ backgroundPermission: before });
    await setForeground(false);

    device.updateSettings({ backgroundPermission: after });
    await setForeground(true);

    expect(device.getState()).toMatchObject({
      isBackgroundTracking: after === 'granted',
      watcherCount: 1,
    });
  });

  test('revoking it switches to NAP on resume, and says why', async () => {
    const { device, server } = await launchOnWag();
    await setForeground(false);

    device.updateSettings({ foregroundPermission: 'denied' });
    await setForeground(true);

    expect(server.getStatus().state).toBe('nap');
    expect(getToastMessage()).toBe(WAG_MESSAGES.permissionRevoked);
  });

  test('a revocation noticed in the background raises a notification', async () => {
    const { device } = await launchOnWag({ notificationPermission: 'granted' });
    await setForeground(false);

    device.updateSettings({ foregroundPermission: 'denied' });
    await advanceTime(MINUTE_MS);

    expect(device.getState().notifications).toMatchObject([
      { body: WAG_MESSAGES.permissionRevoked },
    ]);
  });
});
