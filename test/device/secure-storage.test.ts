import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '@/device/secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a value is stored so that a locked iPhone can read it', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'after-first-unlock',
  });
});

test('an unreadable keychain rejects instead of reporting a missing value', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain is locked'));

  await expect(secureStorage.getItem('token')).rejects.toThrow('Keychain is locked');
});
