import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { LOCATION_TASK_NAME } from '@/device/location-task';

// Only Metro implements the `require.context` call in AppRoot.
jest.mock('@/app-root', () => ({ AppRoot: () => null }));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => jest.requireActual('./fake-react-native-maps'));

beforeAll(() => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_API_URL = 'https://api.wagalong.test';
  jest.requireActual('../../index');
});

test('the phone entry registers the app', () => {
  expect(AppRegistry.getAppKeys()).toContain('main');
});

test('the phone entry defines the location task without mounting a view', () => {
  expect(isTaskDefined(LOCATION_TASK_NAME)).toBe(true);
});
