import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useContainer } from '@/hooks/use-container';
import { subscribeToResume } from '@/lib/connectivity';
import type { SessionState } from '@/store/session';

export function useSessionStatus(): SessionState['status'] {
  return useStore(useContainer().session.store, (state) => state.status);
}

/** On resume, retries a keychain read that failed and a logout that was not delivered. */
export function useSessionRecovery(): void {
  const { session } = useContainer();
  useEffect(() => subscribeToResume(session.restoreSession), [session]);
  useEffect(() => subscribeToResume(session.sendPendingLogouts), [session]);
}
