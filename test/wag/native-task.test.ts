import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { createContainer } from '@/container';
import { createLocationService } from '@/device/location';
import { defineLocationTask, LOCATION_TASK_NAME } from '@/device/location-task';

import { launchOnNap, launchOnWag } from './helpers';
import { createNativeLocation } from '../device/native-location';
import type { FakeServices } from '../fakes/services';
import { replaceRunningCore } from '../support/environment';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => true,
}));

const GRANTED = { status: 'granted', granted: true };

/** Launches the real container and location adapter without views, and delivers one location. */
async function runTaskInNewProcess(services: FakeServices) {
  replaceRunningCore(null);
  AppState.currentState = 'background';
  const container = createContainer({ ...services, location: createLocationService() });
  replaceRunningCore(container);
  defineLocationTask(container.wag.handleBackgroundFix);
  const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall;
  await executeTask({ data: { locations: [createNativeLocation({ latitude: 51.6 })] } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(GRANTED);
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue(GRANTED);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('In the background'));
});

test('a location that arrives before the session has been restored is uploaded', async () => {
  const { services, server } = await launchOnWag();

  await runTaskInNewProcess(services);

  expect(server.getStatus().lat).toBe(51.6);
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('the task unregisters itself on NAP', async () => {
  const { services, listUploads } = await launchOnNap();

  await runTaskInNewProcess(services);

  expect(listUploads()).toEqual([]);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME);
});

test('the task unregisters itself after "always" has been withdrawn', async () => {
  const { services, listUploads } = await launchOnWag();
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue({ granted: false });

  await runTaskInNewProcess(services);

  expect(listUploads()).toEqual([]);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME);
});
