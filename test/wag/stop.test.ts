import { MINUTE_MS } from '@/data/time';
import { WAG_MESSAGES } from '@/store/wag/messages';

import { buildFix, getPositionNorth, launchOnWag } from './helpers';
import { HttpFailure, NETWORK_FAILURE } from '../fakes/api';
import { advanceTime, getToastMessage, setOnline } from '../support/environment';

test('NAP stops the GPS before the server responds', async () => {
  const { wag, device, delayResponse } = await launchOnWag();
  delayResponse('DELETE /wag');

  void wag.switchToNap();
  await advanceTime();

  expect(device.isTracking()).toBe(false);
});

test('NAP does not wait for an upload in flight', async () => {
  const { wag, server, delayResponse } = await launchOnWag();
  delayResponse('PUT /wag/location');
  await advanceTime(MINUTE_MS);

  await wag.switchToNap();

  expect(server.getStatus().state).toBe('nap');
});

test('the late response to an upload does not restore WAG', async () => {
  const { wag, delayResponse } = await launchOnWag();
  const deliverResponse = delayResponse('PUT /wag/location');
  await advanceTime(MINUTE_MS);

  await wag.switchToNap();
  await deliverResponse();

  expect(wag.savedStore.getState().activeWag).toBeNull();
});

test('a fix that arrives after NAP is discarded', async () => {
  const { wag, listUploads } = await launchOnWag();
  await wag.switchToNap();

  await wag.handleBackgroundFix(buildFix(getPositionNorth(500)));
  await advanceTime(5 * MINUTE_MS);

  expect(listUploads()).toEqual([]);
  expect(wag.liveStore.getState().fix).toBeNull();
});

describe('offline NAP', () => {
  async function switchToNapOffline() {
    const app = await launchOnWag();
    await setOnline(false);
    await app.wag.switchToNap();
    return app;
  }

  test('stops the GPS', async () => {
    const { device } = await switchToNapOffline();

    expect(device.isTracking()).toBe(false);
  });

  test('warns that the last pin may stay visible', async () => {
    await switchToNapOffline();

    expect(getToastMessage()).toBe(WAG_MESSAGES.stopPending);
  });

  test('reaches the server on reconnecting', async () => {
    const { server } = await switchToNapOffline();

    await setOnline(true);

    expect(server.getStatus().state).toBe('nap');
  });

  test('wins over the server’s WAG after a restart', async () => {
    const { server, device, restartCore } = await switchToNapOffline();

    await restartCore();
    await setOnline(true);

    expect(server.getStatus().state).toBe('nap');
    expect(device.isTracking()).toBe(false);
  });
});

test('a stop request that fails with 503 is retried', async () => {
  const { wag, api, server } = await launchOnWag();
  api.setResponse('DELETE /wag', new HttpFailure(503, 'service_unavailable'));
  await wag.switchToNap();

  api.setResponse('DELETE /wag', server.stopWag);
  await advanceTime(10_000);

  expect(server.getStatus().state).toBe('nap');
});

test('the retry of an earlier stop request does not end a newer WAG', async () => {
  const { wag, api, server } = await launchOnWag();
  api.setResponse('DELETE /wag', NETWORK_FAILURE);
  await wag.switchToNap();
  api.setResponse('DELETE /wag', server.stopWag);

  await wag.switchToWag();
  await advanceTime(MINUTE_MS);

  expect(server.getStatus().state).toBe('wag');
});

test.each([
  new HttpFailure(409, 'not_wagging'),
  new HttpFailure(401, 'invalid_token'),
  new HttpFailure(403, 'account_suspended'),
])('an upload refused with $status $code stops the GPS', async (failure) => {
  const { api, device } = await launchOnWag();
  api.setResponse('PUT /wag/location', failure);
  api.setResponse('GET /wag', NETWORK_FAILURE);

  await advanceTime(MINUTE_MS);

  expect(device.isTracking()).toBe(false);
});

test('a late 409 for the previous WAG does not stop the current one', async () => {
  const { wag, server, device, delayResponse } = await launchOnWag();
  server.stopWag();
  const deliverResponse = delayResponse('PUT /wag/location');
  await advanceTime(MINUTE_MS);

  await wag.switchToNap();
  await wag.switchToWag();
  await deliverResponse();

  expect(device.isTracking()).toBe(true);
});

test('signing out offline stops the GPS', async () => {
  const { core, device } = await launchOnWag();
  await setOnline(false);

  await core.session.signOut();

  expect(device.isTracking()).toBe(false);
});

test('ending the session of a deleted account stops the GPS', async () => {
  const { core, device } = await launchOnWag();

  await core.session.endSession();

  expect(device.isTracking()).toBe(false);
});

test('the end of a suspension does not restart the GPS', async () => {
  const { core, device } = await launchOnWag();

  core.session.setSuspended(true);
  core.session.setSuspended(false);
  await advanceTime(MINUTE_MS);

  expect(device.isTracking()).toBe(false);
});
