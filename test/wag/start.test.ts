import type { LocationFix } from '@/data/position';
import { MINUTE_MS } from '@/data/time';
import { ERROR_MESSAGES } from '@/lib/error-messages';
import { WAG_MESSAGES } from '@/store/wag/messages';

import { buildFix, launchOnNap, launchOnWag } from './helpers';
import { type FakeRequest, NETWORK_FAILURE } from '../fakes/api';
import { FAKE_POSITION, type FakeServices } from '../fakes/services';
import { advanceTime, createDeferred, getToastMessage, setOnline } from '../support/environment';

/** Keeps the next request for a fix pending until the returned function is called. */
function delayFix({ location }: FakeServices) {
  const deferred = createDeferred();
  jest
    .spyOn(location, 'getCurrentFix')
    .mockReturnValueOnce(deferred.promise as Promise<LocationFix>);
  return async () => {
    deferred.resolve(buildFix());
    await advanceTime();
  };
}

test('WAG sends the current position', async () => {
  const { server } = await launchOnWag();

  expect(server.getStatus()).toMatchObject({ state: 'wag', ...FAKE_POSITION, accuracy_m: 12 });
});

test.each([
  ['permissionDenied', { foregroundPermission: 'denied', foregroundAnswer: 'denied' }],
  ['locationOff', { isLocationEnabled: false }],
  ['noFix', { hasFix: false }],
] as const)('a start that fails with %s says so and sends nothing', async (reason, deviceState) => {
  const { wag, api } = await launchOnNap(deviceState);

  await wag.switchToWag();

  expect(getToastMessage()).toBe(WAG_MESSAGES[reason]);
  expect(wag.liveStore.getState().isLocating).toBe(false);
  expect(api.getRequests('PUT /wag')).toEqual([]);
});

test('WAG is refused offline, and does not start after reconnecting', async () => {
  const { wag, api } = await launchOnNap();
  await setOnline(false);

  await wag.switchToWag();
  await setOnline(true);

  expect(getToastMessage()).toBe(WAG_MESSAGES.offline);
  expect(api.getRequests('PUT /wag')).toEqual([]);
});

test('approximate location starts WAG with a warning', async () => {
  const { server } = await launchOnWag({ isApproximate: true });

  expect(server.getStatus().state).toBe('wag');
  expect(getToastMessage()).toBe(WAG_MESSAGES.approximate);
});

test('NAP while locating sends no position', async () => {
  const { wag, api, services } = await launchOnNap();
  const deliverFix = delayFix(services);
  void wag.switchToWag();
  await advanceTime();

  await wag.switchToNap();
  await deliverFix();

  expect(api.getRequests('PUT /wag')).toEqual([]);
});

test('signing out while locating sends no position', async () => {
  const { wag, api, core, services } = await launchOnNap();
  const deliverFix = delayFix(services);
  void wag.switchToWag();
  await advanceTime();

  await core.session.signOut();
  await deliverFix();

  expect(api.getRequests('PUT /wag')).toEqual([]);
});

test('an app that was suspended while locating does not start WAG hours later', async () => {
  const { wag, api, services } = await launchOnNap();
  const deliverFix = delayFix(services);
  void wag.switchToWag();
  await advanceTime();

  jest.setSystemTime(Date.now() + 180 * MINUTE_MS);
  await deliverFix();

  expect(api.getRequests('PUT /wag')).toEqual([]);
});

test('NAP while the start is in flight ends on NAP without tracking', async () => {
  const { wag, server, services, delayResponse } = await launchOnNap();
  const watchFixes = jest.spyOn(services.location, 'watchFixes');
  const deliverResponse = delayResponse('PUT /wag');
  void wag.switchToWag();
  await advanceTime();

  void wag.switchToNap();
  await deliverResponse();

  expect(server.getStatus().state).toBe('nap');
  expect(watchFixes).not.toHaveBeenCalled();
});

test.each([
  { tapCount: 4, expected: 'nap' },
  { tapCount: 5, expected: 'wag' },
])('$tapCount fast taps end on $expected', async ({ tapCount, expected }) => {
  const { wag, server, device, delayResponse } = await launchOnNap();
  const deliverResponse = delayResponse('PUT /wag');

  for (let index = 0; index < tapCount; index += 1) {
    void (index % 2 === 0 ? wag.switchToWag() : wag.switchToNap());
    await advanceTime();
  }
  await deliverResponse();
  await advanceTime(MINUTE_MS);

  expect(server.getStatus().state).toBe(expected);
  expect(device.isTracking()).toBe(expected === 'wag');
});

test('a start that timed out but was applied is undone', async () => {
  const { wag, api, server } = await launchOnNap();
  api.setResponse('PUT /wag', (request: FakeRequest) => {
    server.responses['PUT /wag'](request);
    return NETWORK_FAILURE;
  });

  await wag.switchToWag();
  await advanceTime();

  expect(getToastMessage()).toBe(ERROR_MESSAGES.unreachable);
  expect(server.getStatus().state).toBe('nap');
});

test('a start that the server applies after its stop request is undone', async () => {
  const { wag, api, server, socket, device } = await launchOnNap();
  await socket.acceptConnection();
  api.setResponse('PUT /wag', NETWORK_FAILURE);
  await wag.switchToWag();
  await advanceTime();

  server.responses['PUT /wag'](api.getRequests('PUT /wag')[0]);
  await socket.emitToClient('wag:changed');
  await advanceTime();

  expect(server.getStatus().state).toBe('nap');
  expect(device.isTracking()).toBe(false);
});

test('a start that was in flight when the process was killed is undone at launch', async () => {
  const { wag, server, device, delayResponse, restartCore } = await launchOnNap();
  delayResponse('PUT /wag');
  void wag.switchToWag();

  await restartCore();

  expect(server.getStatus().state).toBe('nap');
  expect(device.isTracking()).toBe(false);
});

test('the event for a start, arriving before its response, does not undo it', async () => {
  const { wag, server, socket, delayResponse } = await launchOnNap();
  await socket.acceptConnection();
  const deliverResponse = delayResponse('PUT /wag');
  void wag.switchToWag();
  await advanceTime();

  await socket.emitToClient('wag:changed');
  await deliverResponse();

  expect(server.getStatus().state).toBe('wag');
});

test('a status that was read before the start does not stop tracking', async () => {
  const { wag, socket, device, delayResponse } = await launchOnNap();
  const deliverResponse = delayResponse('GET /wag');
  await socket.acceptConnection();

  await wag.switchToWag();
  await deliverResponse();

  expect(device.isTracking()).toBe(true);
});
