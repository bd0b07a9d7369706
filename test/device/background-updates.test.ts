import { setImmediate as flushPromises } from 'node:timers/promises';

import * as Location from 'expo-location';
import { isTaskRegisteredAsync } from 'expo-task-manager';
import { AppState } from 'react-native';

import { createBackgroundUpdates } from '@/device/background-updates';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ isTaskRegisteredAsync: jest.fn() }));

const native = jest.mocked(Location);
let isRegistered;
let updates;

async function activateApp() {
  AppState.currentState = 'active';
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener('active');
  await flushPromises();
}

beforeEach(() => {
  isRegistered = false;
  AppState.currentState = 'active';
  jest.mocked(isTaskRegisteredAsync).mockImplementation(async () => isRegistered);
  native.startLocationUpdatesAsync.mockImplementation(async () => {
    isRegistered = true;
  });
  native.stopLocationUpdatesAsync.mockImplementation(async () => {
    isRegistered = false;
  });
  native.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  native.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
  updates = createBackgroundUpdates();
});

test('updates never pause, and the system shows that they are running', async () => {
  await updates.startBackgroundUpdates();

  expect(native.startLocationUpdatesAsync).toHaveBeenCalledWith(
    'wag-location',
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ notificationTitle: 'You’re on WAG' }),
    }),
  );
});

test('updates do not start with when-in-use permission', async () => {
  native.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });

  await updates.startBackgroundUpdates();

  expect(isRegistered).toBe(false);
});

test('a start in the background waits until the app is active', async () => {
  AppState.currentState = 'background';
  await updates.startBackgroundUpdates();
  expect(isRegistered).toBe(false);

  await activateApp();

  expect(isRegistered).toBe(true);
});

test('a stop cancels a start that is waiting for the app to be active', async () => {
  AppState.currentState = 'background';
  await updates.startBackgroundUpdates();

  await updates.stopBackgroundUpdates();
  await activateApp();

  expect(isRegistered).toBe(false);
});

test('a stop during a slow start leaves the task unregistered', async () => {
  let finishStart;
  native.startLocationUpdatesAsync.mockImplementation(async () => {
    await new Promise((resolve) => (finishStart = resolve));
    isRegistered = true;
  });
  const start = updates.startBackgroundUpdates();
  await flushPromises();

  const stop = updates.stopBackgroundUpdates();
  await flushPromises();
  finishStart();
  await Promise.all([start, stop]);

  expect(isRegistered).toBe(false);
});

test('a stop unregisters the task of an earlier launch', async () => {
  isRegistered = true;

  await updates.stopBackgroundUpdates();

  expect(isRegistered).toBe(false);
});

test('a stop without a registered task makes no native call, which would throw', async () => {
  await updates.stopBackgroundUpdates();

  expect(native.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('a failed start does not block the next one', async () => {
  native.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Location is off'));
  await expect(updates.startBackgroundUpdates()).rejects.toThrow('Location is off');

  await updates.startBackgroundUpdates();

  expect(isRegistered).toBe(true);
});
