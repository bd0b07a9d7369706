import { ApiError } from '@/lib/api-error';
import { createOutbox, type OutboxEntry } from '@/store/outbox';

import type { FakeRequest } from '../fakes/api';
import {
  advanceTime,
  createDeferred,
  type EnvironmentOptions,
  setOnline,
  UPLOADED_PHOTO_URL,
} from '../support/environment';
import { LOCAL_PHOTO } from '../support/factories';
import { startCore } from '../support/start-core';

const REFUSAL = new ApiError('conversation_read_only', { status: 403 });

async function startOutbox(options?: EnvironmentOptions) {
  const send = jest.fn(async (_entry: OutboxEntry<string>): Promise<unknown> => undefined);
  const { subject: outbox, ...app } = await startCore(
    (core) => createOutbox(core, 'test', send),
    options,
  );
  app.services.storedPhotoUris.add(LOCAL_PHOTO.uri);
  const getSentPayloads = () => send.mock.calls.map(([entry]) => entry.payload);
  return { ...app, outbox, send, getSentPayloads };
}

test('a delivered entry leaves the outbox', async () => {
  const { outbox, getSentPayloads } = await startOutbox();
  expect(await outbox.enqueueEntry('first')).toBeNull();
  expect(getSentPayloads()).toEqual(['first']);
  expect(outbox.store.getState().entries).toEqual([]);
});

test('entries added offline are sent once each, in order, on reconnecting', async () => {
  const { outbox, socket, getSentPayloads } = await startOutbox({ isOnline: false });
  await outbox.enqueueEntry('first');
  await outbox.enqueueEntry('second');
  expect(getSentPayloads()).toEqual([]);

  await setOnline(true);
  await socket.acceptConnection();
  expect(getSentPayloads()).toEqual(['first', 'second']);
});

test('an entry waits for the one in flight', async () => {
  const { outbox, send, getSentPayloads } = await startOutbox();
  send.mockReturnValueOnce(createDeferred().promise);
  void outbox.enqueueEntry('first');
  void outbox.enqueueEntry('second');
  await advanceTime();
  expect(getSentPayloads()).toEqual(['first']);
});

test('an entry keeps its client id across a restart', async () => {
  const { outbox, send, restartCore } = await startOutbox({ isOnline: false });
  const entry = await outbox.enqueueEntry('first');
  await restartCore();
  await setOnline(true);
  expect(send.mock.calls).toMatchObject([[{ clientId: entry?.clientId }]]);
});

test('a transient failure is retried before the next entry is sent', async () => {
  const { outbox, send, getSentPayloads } = await startOutbox({ isOnline: false });
  send.mockRejectedValueOnce(new ApiError('unreachable'));
  await outbox.enqueueEntry('first');
  await outbox.enqueueEntry('second');
  await setOnline(true);
  await advanceTime(1000);
  expect(getSentPayloads()).toEqual(['first', 'first', 'second']);
});

test('a 429 is retried after its Retry-After', async () => {
  const { outbox, send } = await startOutbox();
  send.mockRejectedValueOnce(
    new ApiError('too_many_messages', { status: 429, retryAfterSeconds: 45 }),
  );
  await outbox.enqueueEntry('first');
  await advanceTime(44_000);
  expect(send).toHaveBeenCalledTimes(1);
  await advanceTime(1000);
  expect(send).toHaveBeenCalledTimes(2);
});

test('a refused entry keeps its code and does not hold up the next', async () => {
  const { outbox, send } = await startOutbox();
  send.mockRejectedValueOnce(REFUSAL);
  await outbox.enqueueEntry('first');
  await outbox.enqueueEntry('second');
  expect(outbox.store.getState().entries).toMatchObject([
    { payload: 'first', status: 'refused', errorCode: 'conversation_read_only' },
  ]);
});

test('retry sends a refused entry again', async () => {
  const { outbox, send, getSentPayloads } = await startOutbox();
  send.mockRejectedValueOnce(REFUSAL);
  await outbox.enqueueEntry('first');
  outbox.retryEntry(outbox.store.getState().entries[0].clientId);
  await advanceTime();
  expect(getSentPayloads()).toEqual(['first', 'first']);
});

test('the next account never sends the entries of the previous one', async () => {
  const { core, outbox, send } = await startOutbox({ isOnline: false });
  await outbox.enqueueEntry('first');
  await core.session.signIn('second-token');
  await setOnline(true);
  expect(send).not.toHaveBeenCalled();
});

describe('a photo', () => {
  test('is uploaded once although its entry is sent twice', async () => {
    const { api, outbox, send } = await startOutbox();
    send.mockRejectedValueOnce(new ApiError('unreachable'));
    await outbox.enqueueEntry('first', LOCAL_PHOTO);
    await advanceTime(1000);
    expect(api.getRequests('POST /media')).toHaveLength(1);
    expect(send.mock.calls[1][0].photoUrl).toBe(UPLOADED_PHOTO_URL);
  });

  test('is uploaded again when the server no longer has it', async () => {
    const { api, outbox, send } = await startOutbox();
    send.mockRejectedValueOnce(new ApiError('invalid_upload', { status: 422 }));
    await outbox.enqueueEntry('first', LOCAL_PHOTO);
    outbox.retryEntry(outbox.store.getState().entries[0].clientId);
    await advanceTime();
    expect(api.getRequests('POST /media')).toHaveLength(2);
  });

  test('reports its upload progress', async () => {
    function stallUpload({ reportProgress }: FakeRequest) {
      reportProgress(0.4);
      return createDeferred().promise;
    }
    const { outbox } = await startOutbox({ responses: { 'POST /media': stallUpload } });
    void outbox.enqueueEntry('first', LOCAL_PHOTO);
    await advanceTime();
    expect(outbox.uploadStore.getState().fraction).toBe(0.4);
  });

  test('is deleted from the phone after delivery', async () => {
    const { outbox, services } = await startOutbox();
    await outbox.enqueueEntry('first', LOCAL_PHOTO);
    expect(services.storedPhotoUris.size).toBe(0);
  });

  test('is deleted and not sent when its entry is discarded during the upload', async () => {
    const upload = createDeferred();
    const { outbox, send, services } = await startOutbox({
      responses: { 'POST /media': upload.promise },
    });
    void outbox.enqueueEntry('first', LOCAL_PHOTO);
    await advanceTime();
    outbox.removeEntry(outbox.store.getState().entries[0].clientId);
    upload.resolve({ url: UPLOADED_PHOTO_URL });
    await advanceTime();
    expect(send).not.toHaveBeenCalled();
    expect(services.storedPhotoUris.size).toBe(0);
  });
});
