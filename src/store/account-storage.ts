import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KEY_PREFIX = 'account:';

/** Everything that is saved for the signed-in account, and erased when its session ends. */
export interface AccountStorage {
  /**
   * Creates a persisted store of JSON data. Call it while the container is being built, so that
   * the saved state is loaded before the session starts.
   */
  createStore<State extends object>(name: string, initialState: State): StoreApi<State>;
  restoreStores(): Promise<void>;
  clearData(): Promise<void>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export function createAccountStorage(hasSession: () => boolean): AccountStorage {
  const stores: { restoreState(): Promise<void> | void; resetState(): void }[] = [];

  const accountStorage: AccountStorage = {
    createStore(name, initialState) {
      const storage = createJSONStorage<typeof initialState>(() => accountStorage);
      const store = createStore(
        persist(() => initialState, { name, storage, skipHydration: true }),
      );
      stores.push({
        restoreState: store.persist.rehydrate,
        resetState: () => store.setState(initialState, true),
      });
      return store;
    },
    async restoreStores() {
      await Promise.all(stores.map((store) => store.restoreState()));
    },
    async clearData() {
      stores.forEach((store) => store.resetState());
      const keys = await AsyncStorage.getAllKeys();
      const accountKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
      await Promise.all(accountKeys.map((key) => AsyncStorage.removeItem(key)));
    },
    getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
    async setItem(key, value) {
      // A request that completes after sign-out must not write the account's data back.
      if (hasSession()) await AsyncStorage.setItem(KEY_PREFIX + key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
  };
  return accountStorage;
}
