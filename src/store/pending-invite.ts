import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `text` is the invite code as it was typed or linked, and empty when there is none. */
export type PendingInviteStore = StoreApi<{ text: string }>;

/** Not in the account's storage: the code arrives before the account, and sign-in clears that. */
export function createPendingInviteStore(): PendingInviteStore {
  return createStore(
    persist(() => ({ text: '' }), {
      name: 'pending-invite',
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}
