import type { StoreApi } from 'zustand';

import type { Core } from '@/store/core';

type RecoveryPrompt = 'new-password' | 'account-reset';

interface AccountRecoveryState {
  /** The last sign-in mail was requested in order to set a password. */
  isPasswordRequested: boolean;
  /** What to offer now that the mail sign-in has succeeded. */
  prompt: RecoveryPrompt | null;
}

export type AccountRecovery = StoreApi<AccountRecoveryState>;

export function createAccountRecovery({ accountStorage }: Core): AccountRecovery {
  return accountStorage.createStore<AccountRecoveryState>('account-recovery', {
    isPasswordRequested: false,
    prompt: null,
  });
}
