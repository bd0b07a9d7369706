import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { type AppErrorCode, parseError } from '@/lib/api-error';
import { subscribeToResume } from '@/lib/connectivity';
import { uploadPhoto } from '@/lib/photo-upload';
import type { LocalPhoto } from '@/lib/services';
import type { Core } from '@/store/core';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface UploadState {
  clientId: string | null;
  fraction: number;
}

const NO_UPLOAD: UploadState = { clientId: null, fraction: 0 };

export interface OutboxEntry<Payload> {
  /** The server deduplicates by this id, which makes a repeated send harmless. */
  clientId: string;
  payload: Payload;
  photo: LocalPhoto | null;
  /** The URL of `photo`, once it is uploaded. */
  photoUrl: string | null;
  createdAt: string;
  /** A `pending` entry is retried automatically, a `refused` one only by `retryEntry`. */
  status: 'pending' | 'refused';
  /** Why the last attempt failed. */
  errorCode: AppErrorCode | null;
}

export interface Outbox<Payload> {
  /** The undelivered entries, oldest first. */
  store: StoreApi<{ entries: OutboxEntry<Payload>[] }>;
  /** The upload in flight. It is separate from `store` so that progress is not written to disk. */
  uploadStore: StoreApi<UploadState>;
  /** Resolves after the first attempt: to null when delivered, else to the queued entry. */
  enqueueEntry(payload: Payload, photo?: LocalPhoto | null): Promise<OutboxEntry<Payload> | null>;
  retryEntry(clientId: string): void;
  /** Removes the entry and deletes its local photo. */
  removeEntry(clientId: string): void;
}

/** A persisted queue that delivers in order. `send` rejects with an `ApiError` on failure. */
export function createOutbox<Payload>(
  { accountStorage, services, session, socket }: Core,
  name: string,
  send: (entry: OutboxEntry<Payload>) => Promise<unknown>,
): Outbox<Payload> {
  type Entry = OutboxEntry<Payload>;

  const store = accountStorage.createStore<{ entries: Entry[] }>(`${name}-outbox`, { entries: [] });
  const uploadStore = createStore<UploadState>(() => NO_UPLOAD);
  let lastFlush = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function findEntry(clientId: string): Entry | null {
    return store.getState().entries.find((entry) => entry.clientId === clientId) ?? null;
  }

  function updateEntry(clientId: string, changes: Partial<Entry>): void {
    store.setState(({ entries }) => ({
      entries: entries.map((entry) =>
        entry.clientId === clientId ? { ...entry, ...changes } : entry,
      ),
    }));
  }

  function removeEntry(clientId: string): void {
    const photo = findEntry(clientId)?.photo;
    store.setState(({ entries }) => ({
      entries: entries.filter((entry) => entry.clientId !== clientId),
    }));
    if (photo) void services.photos.deletePhoto(photo);
  }

  async function deliverEntry({ clientId, photo, photoUrl }: Entry): Promise<void> {
    if (photo && photoUrl === null) {
      const url = await uploadPhoto(services.photos, photo, (fraction) =>
        uploadStore.setState({ clientId, fraction }),
      ).finally(() => uploadStore.setState(NO_UPLOAD));
      updateEntry(clientId, { photoUrl: url });
    }
    // A discard or a sign-out during the upload has removed the entry.
    const entry = findEntry(clientId);
    if (entry) await send(entry);
    removeEntry(clientId);
  }

  function handleFailure(clientId: string, error: unknown): void {
    if (findEntry(clientId) === null) return;
    const { code, isTransient, isSessionError, retryAfterMs } = parseError(error);
    if (isTransient || isSessionError) {
      updateEntry(clientId, { errorCode: code });
      retryTimer = setTimeout(flushEntries, retryAfterMs ?? retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      updateEntry(clientId, { status: 'refused', errorCode: code });
      // The server deletes an upload that stays unattached, so a retry has to upload again.
      if (code === 'invalid_upload') updateEntry(clientId, { photoUrl: null });
    }
  }

  function findNextEntry(): Entry | undefined {
    if (!session.isSignedIn() || !onlineManager.isOnline() || retryTimer !== undefined)
      return undefined;
    return store.getState().entries.find((entry) => entry.status === 'pending');
  }

  async function deliverPendingEntries(): Promise<void> {
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      try {
        await deliverEntry(entry);
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
      } catch (error) {
        handleFailure(entry.clientId, error);
      }
    }
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  /** Flushes are chained, so one entry at most is in flight. */
  function flushEntries(): Promise<void> {
    cancelRetry();
    lastFlush = lastFlush.then(deliverPendingEntries);
    return lastFlush;
  }

  socket.subscribe('connect', flushEntries);
  session.runWhileSignedIn(() => {
    void flushEntries();
    const unsubscribeResume = subscribeToResume(flushEntries);
    return () => {
      unsubscribeResume();
      cancelRetry();
    };
  });

  return {
    store,
    uploadStore,
    async enqueueEntry(payload, photo = null) {
      const entry: Entry = {
        clientId: randomUUID(),
        payload,
        photo,
        photoUrl: null,
        createdAt: new Date().toISOString(),
        status: 'pending',
        errorCode: null,
      };
      store.setState(({ entries }) => ({ entries: [...entries, entry] }));
      await flushEntries();
      return findEntry(entry.clientId);
    },
    retryEntry(clientId) {
      updateEntry(clientId, { status: 'pending', errorCode: null });
      void flushEntries();
    },
    removeEntry,
  };
}
