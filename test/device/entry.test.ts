import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRegistry } from 'react-native';

// Only Metro implements the `require.context` call in AppRoot.
jest.mock('@/app-root', () => ({ AppRoot: () => null }));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-splash-screen');
jest.mock('react-native-maps', () => jest.requireActual('./fake-react-native-maps'));

jest.useFakeTimers();

test('the phone entry registers the app and holds the splash screen', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.wagalong.test';

  jest.requireActual('../../index');

  expect(AppRegistry.getAppKeys()).toContain('main');
  expect(preventAutoHideAsync).toHaveBeenCalled();
});
