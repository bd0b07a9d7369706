import { MINUTE_MS } from '@/data/time';
import { createWagController } from '@/store/wag/controller';

import { buildFix, getPositionNorth, launchOnWag } from './helpers';
import { createFakeServices } from '../fakes/services';
import { advanceTime, setForeground } from '../support/environment';
import { startCore } from '../support/start-core';

test('the task resolves only after its upload has been stored', async () => {
  const { wag, server } = await launchOnWag();
  await setForeground(false);

  await wag.handleBackgroundFix(buildFix(getPositionNorth(100)));

  expect(server.getStatus()).toMatchObject(getPositionNorth(100));
});

test('fixes that arrive every second cause one upload a minute', async () => {
  const { wag, listUploads } = await launchOnWag();
  await setForeground(false);

  for (let second = 0; second < 120; second += 1) {
    await advanceTime(1000);
    await wag.handleBackgroundFix(buildFix());
  }

  expect(listUploads()).toHaveLength(2);
});

test('a background launch uploads from the saved state', async () => {
  const { server, restartCore } = await launchOnWag();
  await setForeground(false);
  const { subject: wag } = await restartCore();

  await wag.handleBackgroundFix(buildFix(getPositionNorth(100)));

  expect(server.getStatus()).toMatchObject(getPositionNorth(100));
});

test('a signed-out launch removes a leftover registration', async () => {
  const services = createFakeServices({ isBackgroundTracking: true });

  await startCore(createWagController, { services, isSignedIn: false });

  expect(services.device.isTracking()).toBe(false);
});

describe('with an unreadable keychain', () => {
  async function relaunchWithUnreadableKeychain() {
    const app = await launchOnWag();
    await setForeground(false);
    const readKeychain = jest
      .spyOn(app.services.secureStorage, 'getItem')
      .mockRejectedValue(new Error('The keychain is locked'));
    const { subject: wag } = await app.restartCore();
    // A real registration outlives the process.
    await app.services.location.startBackgroundUpdates();
    return { ...app, wag, readKeychain };
  }

  test('a fix is discarded, and the task stays registered', async () => {
    const { wag, device, listUploads } = await relaunchWithUnreadableKeychain();

    await wag.handleBackgroundFix(buildFix());

    expect(listUploads()).toEqual([]);
    expect(device.isTracking()).toBe(true);
  });

  test('uploads resume once the keychain is readable', async () => {
    const { wag, listUploads, readKeychain } = await relaunchWithUnreadableKeychain();
    readKeychain.mockRestore();

    await wag.handleBackgroundFix(buildFix());

    expect(listUploads()).toHaveLength(1);
  });

  test('the GPS stops after 30 minutes', async () => {
    const { wag, device } = await relaunchWithUnreadableKeychain();
    await advanceTime(30 * MINUTE_MS);

    await wag.handleBackgroundFix(buildFix());

    expect(device.isTracking()).toBe(false);
  });
});
