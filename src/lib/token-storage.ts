import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/lib/services';

export const INSTALLATION_KEY = 'installation';
export const SESSION_TOKEN_KEY = 'session-token';
export const LOGOUT_TOKENS_KEY = 'logout-tokens';

export interface TokenStorage {
  /** Rejects when the keychain is unreadable. */
  readSessionToken(): Promise<string | null>;
  writeSessionToken(token: string): Promise<void>;
  removeSessionToken(): Promise<void>;
  /** The tokens whose `POST /auth/logout` has not been delivered yet. */
  readLogoutTokens(): Promise<string[]>;
  addLogoutToken(token: string): Promise<void>;
  removeLogoutToken(token: string): Promise<void>;
}

export function createTokenStorage(secureStorage: SecureStorage): TokenStorage {
  async function readLogoutTokens(): Promise<string[]> {
    return JSON.parse((await secureStorage.getItem(LOGOUT_TOKENS_KEY)) ?? '[]');
  }

  function writeLogoutTokens(tokens: string[]): Promise<void> {
    return tokens.length > 0
      ? secureStorage.setItem(LOGOUT_TOKENS_KEY, JSON.stringify(tokens))
      : secureStorage.removeItem(LOGOUT_TOKENS_KEY);
  }

  return {
    async readSessionToken() {
      // The iOS keychain outlives an uninstall, and AsyncStorage does not.
      if ((await AsyncStorage.getItem(INSTALLATION_KEY)) === null) {
        await secureStorage.removeItem(SESSION_TOKEN_KEY);
        await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
      }
      return secureStorage.getItem(SESSION_TOKEN_KEY);
    },
    writeSessionToken: (token) => secureStorage.setItem(SESSION_TOKEN_KEY, token),
    removeSessionToken: () => secureStorage.removeItem(SESSION_TOKEN_KEY),
    readLogoutTokens,
    async addLogoutToken(token) {
      await writeLogoutTokens([...(await readLogoutTokens()), token]);
    },
    async removeLogoutToken(token) {
      await writeLogoutTokens((await readLogoutTokens()).filter((other) => other !== token));
    },
  };
}
