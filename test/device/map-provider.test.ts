import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getMapProvider, isMapAvailable } from '@/device/map/provider';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({ PROVIDER_DEFAULT: undefined, PROVIDER_GOOGLE: 'google' }));

function configureBuild({ hasKey, isExpoGo = false }) {
  Constants.expoConfig.extra = { hasGoogleMapsKey: { [Platform.OS]: hasKey } };
  jest.mocked(isRunningInExpoGo).mockReturnValue(isExpoGo);
}

test('a build with a key shows Google Maps', () => {
  configureBuild({ hasKey: true });

  expect(isMapAvailable()).toBe(true);
  expect(getMapProvider()).toBe('google');
});

test('a build without a key has a map on iOS only, from its default provider', () => {
  configureBuild({ hasKey: false });

  expect(isMapAvailable()).toBe(Platform.OS === 'ios');
  expect(getMapProvider()).toBeUndefined();
});

test.each([true, false])('Expo Go shows its default map when hasKey is %s', (hasKey) => {
  configureBuild({ hasKey, isExpoGo: true });

  expect(isMapAvailable()).toBe(true);
  expect(getMapProvider()).toBeUndefined();
});
