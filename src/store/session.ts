import { createStore, type StoreApi } from 'zustand';

import { createLogoutSender } from '@/lib/logout-sender';
import type { SecureStorage, Unsubscribe } from '@/lib/services';
import { createTokenStorage } from '@/lib/token-storage';

export type SessionState =
  /** `unreadable`: the keychain rejected the read, so whether a session exists is unknown. */
  | { status: 'restoring' | 'unreadable' | 'signed-out'; token: null }
  | { status: 'signed-in' | 'suspended'; token: string };

export interface Session {
  store: StoreApi<SessionState>;
  isSignedIn(): boolean;
  /** Loads the saved session and the account's data. Idempotent; retries after `unreadable`. */
  restoreSession(): Promise<void>;
  /** Starts the session of `token`, after signing out of the current one. */
  signIn(token: string): Promise<void>;
  /** Ends the session on the phone now, and on the server as soon as it is reachable. */
  signOut(): Promise<void>;
  /** Ends, on the phone alone, a session that the server has already ended. */
  endSession(): Promise<void>;
  setSuspended(isSuspended: boolean): void;
  sendPendingLogouts(): Promise<void>;
  /** Runs `start` whenever the status becomes `signed-in`, and its cleanup when that ends. */
  runWhileSignedIn(start: (token: string) => Unsubscribe): void;
}

interface SessionOptions {
  secureStorage: SecureStorage;
  restoreAccountData(): Promise<unknown>;
  clearAccountData(): Promise<unknown>;
}

export function createSession(options: SessionOptions): Session {
  const { secureStorage, restoreAccountData, clearAccountData } = options;
  const tokenStorage = createTokenStorage(secureStorage);
  const sendPendingLogouts = createLogoutSender(tokenStorage);
  const store = createStore<SessionState>(() => ({ status: 'restoring', token: null }));
  let restoration: Promise<void> | null = null;
  let cleanup: Promise<unknown> | null = null;

  async function loadSavedSession(): Promise<void> {
    const token = await tokenStorage.readSessionToken();
    void sendPendingLogouts();
    // Also completes a sign-out that was interrupted by the process being killed.
    if (token === null) return endSession();
    await restoreAccountData();
    store.setState({ status: 'signed-in', token });
  }

  function restoreSession(): Promise<void> {
    restoration ??= loadSavedSession().catch(() => {
      restoration = null;
      store.setState({ status: 'unreadable', token: null });
    });
    return restoration;
  }

  async function endSession(): Promise<void> {
    store.setState({ status: 'signed-out', token: null });
    cleanup = Promise.allSettled([tokenStorage.removeSessionToken(), clearAccountData()]);
    await cleanup;
  }

  async function signOut(): Promise<void> {
    const { token } = store.getState();
    if (token === null) return;
    await Promise.all([tokenStorage.addLogoutToken(token), endSession()]);
    void sendPendingLogouts();
  }

  async function signIn(token: string): Promise<void> {
    await signOut();
    await cleanup;
    // Late responses to the previous account's requests may have refilled the in-memory state.
    await clearAccountData();
    await tokenStorage.writeSessionToken(token);
    store.setState({ status: 'signed-in', token });
  }

  function setSuspended(isSuspended: boolean): void {
    const { token } = store.getState();
    if (token !== null) store.setState({ status: isSuspended ? 'suspended' : 'signed-in', token });
  }

  function runWhileSignedIn(start: (token: string) => Unsubscribe): void {
    let stop: Unsubscribe | null = null;
    store.subscribe((state, previousState) => {
      if (state.status === previousState.status) return;
      stop?.();
      stop = state.status === 'signed-in' ? start(state.token) : null;
    });
  }

  return {
    store,
    isSignedIn: () => store.getState().status === 'signed-in',
    restoreSession,
    signIn,
    signOut,
    endSession,
    setSuspended,
    sendPendingLogouts,
    runWhileSignedIn,
  };
}
