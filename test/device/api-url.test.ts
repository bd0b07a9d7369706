import Constants from 'expo-constants';

import { getApiUrl } from '@/device/api-url';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Constants.expoConfig.hostUri = '192.168.1.20:8081';
});

test('the address is EXPO_PUBLIC_API_URL, without a trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(getApiUrl()).toBe('https://api.example.com');
});

test('the address defaults to port 8000 of the computer that runs Metro', () => {
  expect(getApiUrl()).toBe('http://192.168.1.20:8000');
});

test('a release build without an address names the missing setting', () => {
  Constants.expoConfig.hostUri = undefined;

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
