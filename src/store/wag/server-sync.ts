import { getWagStatus, startWag, stopWag, updateWag, updateWagLocation } from '@/api/sdk.gen';
import type { LocationInput, WagStatusView, WagUpdateInput } from '@/api/types.gen';
import { parseActiveWag } from '@/data/active-wag';
import type { LocationFix } from '@/data/position';
import { parseError } from '@/lib/api-error';
import { invalidateWagQueries } from '@/lib/query-invalidation';
import type { Core } from '@/store/core';
import { showToast } from '@/store/toast-store';
import { WAG_MESSAGES } from '@/store/wag/messages';
import { getOwnWag, type WagStores } from '@/store/wag/state';

/** Android ends a background job after 15 s. */
const REQUEST_OPTIONS = { timeout: 10_000 };
const STOP_RETRY_DELAY_MS = 10_000;

/** Every `/wag` request, and what its response does to the saved state. */
export interface ServerSync {
  /** Resolves to false, and leaves the server on NAP, if `isCancelled` before the response. */
  sendStart(fix: LocationFix, isCancelled: () => boolean): Promise<boolean>;
  /** Resolves to false if a stop is still pending. It is then retried. */
  sendPendingStop(): Promise<boolean>;
  sendUpdate(changes: WagUpdateInput): Promise<void>;
  /** Resolves to whether the server stored `fix`. */
  uploadFix(fix: LocationFix): Promise<boolean>;
  reconcileStatus(): Promise<void>;
}

function buildLocationInput({ lat, lng, accuracyM }: LocationFix): LocationInput {
  return { lat, lng, accuracy_m: accuracyM };
}

export function createServerSync({ session, queryClient }: Core, stores: WagStores): ServerSync {
  const { savedStore, liveStore } = stores;
  let lastWrite: Promise<unknown> = Promise.resolve();
  let lastRequestId = 0;
  let stopRetryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Starts, updates and stops are sent one at a time, so the server applies them in tap order. */
  function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    lastRequestId += 1;
    const result = lastWrite.then(write);
    lastWrite = Promise.allSettled([result]);
    return result;
  }

  /** Returns a function that tells whether a later request or session supersedes this request. */
  function registerRequest(): () => boolean {
    lastRequestId += 1;
    const requestId = lastRequestId;
    const sessionState = session.store.getState();
    return () => requestId !== lastRequestId || sessionState !== session.store.getState();
  }

  function applyStatus(status: WagStatusView): void {
    const activeWag = parseActiveWag(status, savedStore.getState().clockOffsetMs);
    const wasTracking = getOwnWag(stores) !== null;
    if (activeWag?.isStartedOnThisPhone && !wasTracking) {
      // This phone has abandoned that WAG, for example after a timeout. Only a tap starts tracking.
      savedStore.setState({ activeWag: null, isStopPending: true });
      void sendPendingStop();
      return;
    }
    savedStore.setState({ activeWag });
    if (wasTracking && !activeWag?.isStartedOnThisPhone) {
      showToast({ message: WAG_MESSAGES.stoppedByServer });
    }
  }

  function sendStart(fix: LocationFix, isCancelled: () => boolean): Promise<boolean> {
    return enqueueWrite(async () => {
      if (isCancelled()) return false;
      // Saved first, so that a timeout or a killed process cannot leave a pin behind.
      savedStore.setState({ isStopPending: true });
      const requestTime = Date.now();
      const { data } = await startWag({ ...REQUEST_OPTIONS, body: buildLocationInput(fix) });
      if (isCancelled()) return false;

      // Measured from before the request, so the phone's deadline never follows the server's.
      const clockOffsetMs = data.updated_at ? requestTime - Date.parse(data.updated_at) : 0;
      const activeWag = parseActiveWag(data, clockOffsetMs);
      liveStore.setState({ fix, hasStopFailed: false });
      savedStore.setState({ activeWag, clockOffsetMs, isStopPending: false });
      void invalidateWagQueries(queryClient);
      return true;
    }).finally(() => void sendPendingStop());
  }

  function shouldSendStop(): boolean {
    return session.isSignedIn() && savedStore.getState().isStopPending;
  }

  async function sendPendingStop(): Promise<boolean> {
    if (!shouldSendStop()) return true;
    try {
      await enqueueWrite(async () => {
        if (!shouldSendStop()) return;
        await stopWag(REQUEST_OPTIONS);
        savedStore.setState({ isStopPending: false });
        liveStore.setState({ hasStopFailed: false });
        void invalidateWagQueries(queryClient);
      });
      return true;
    } catch {
      liveStore.setState({ hasStopFailed: shouldSendStop() });
      clearTimeout(stopRetryTimer);
      stopRetryTimer = setTimeout(sendPendingStop, STOP_RETRY_DELAY_MS);
      return !shouldSendStop();
    }
  }

  async function sendUpdate(changes: WagUpdateInput): Promise<void> {
    try {
      await enqueueWrite(async () => {
        const { data } = await updateWag({ ...REQUEST_OPTIONS, body: changes });
        if (savedStore.getState().activeWag) applyStatus(data);
      });
    } catch (error) {
      // The WAG may have ended, or a request that timed out may have been applied.
      void reconcileStatus();
      throw error;
    }
  }

  async function uploadFix(fix: LocationFix): Promise<boolean> {
    const isSuperseded = registerRequest();
    await lastWrite;
    if (getOwnWag(stores) === null) return false;
    try {
      const body = buildLocationInput(fix);
      const { data } = await updateWagLocation({ ...REQUEST_OPTIONS, body });
      if (!isSuperseded()) applyStatus(data);
      return true;
    } catch (error) {
      if (parseError(error).code === 'not_wagging' && !isSuperseded()) {
        savedStore.setState({ activeWag: null });
        showToast({ message: WAG_MESSAGES.stoppedByServer });
        // Finds out whether another phone has taken over.
        void reconcileStatus();
      }
      return false;
    }
  }

  async function reconcileStatus(): Promise<void> {
    if (!(await sendPendingStop()) || !session.isSignedIn()) return;
    const isSuperseded = registerRequest();
    await lastWrite;
    // After a failure the saved state stands until the next resume, socket event or upload.
    const response = await getWagStatus(REQUEST_OPTIONS).catch(() => null);
    if (response && !isSuperseded()) applyStatus(response.data);
  }

  return { sendStart, sendPendingStop, sendUpdate, uploadFix, reconcileStatus };
}
