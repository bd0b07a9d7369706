import AsyncStorage from '@react-native-async-storage/async-storage';

import { getMe } from '@/api/sdk.gen';
import { queryKeys } from '@/lib/query-keys';
import { LOGOUT_TOKENS_KEY, SESSION_TOKEN_KEY } from '@/lib/token-storage';
import type { Core } from '@/store/core';

import { HttpFailure, NETWORK_FAILURE } from '../fakes/api';
import {
  advanceTime,
  createDeferred,
  readStoredData,
  SESSION_TOKEN,
  setOnline,
} from '../support/environment';
import { buildMe } from '../support/factories';
import { startCore } from '../support/start-core';

const UNAUTHORIZED = new HttpFailure(401, 'invalid_token');

const createDraftStore = ({ accountStorage }: Core) =>
  accountStorage.createStore('draft', { text: '' });

test('requests carry the saved token', async () => {
  const { api } = await startCore(createDraftStore);
  await getMe();
  expect(api.getRequests('GET /me')).toMatchObject([{ token: SESSION_TOKEN }]);
});

test('a token left by an earlier installation is not used', async () => {
  const { restartCore } = await startCore(createDraftStore);
  await AsyncStorage.clear();
  const { core } = await restartCore();
  expect(core.session.store.getState().status).toBe('signed-out');
});

test('an account store survives a restart', async () => {
  const { subject: draft, restartCore } = await startCore(createDraftStore);
  draft.setState({ text: 'Park at 5?' });
  const { subject: restoredDraft } = await restartCore();
  expect(restoredDraft.getState().text).toBe('Park at 5?');
});

test('a keychain read error erases nothing', async () => {
  const { subject: draft, services, restartCore } = await startCore(createDraftStore);
  draft.setState({ text: 'Park at 5?' });
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
  const { core, subject: restoredDraft } = await restartCore();
  expect(core.session.store.getState().status).toBe('unreadable');

  await core.session.restoreSession();
  expect(restoredDraft.getState().text).toBe('Park at 5?');
});

test('a 401 for an earlier token leaves the newer session alone', async () => {
  const response = createDeferred();
  const { core } = await startCore(createDraftStore, {
    responses: { 'GET /me': response.promise },
  });
  const request = getMe();
  await advanceTime();
  await core.session.signIn('second-token');

  response.resolve(UNAUTHORIZED);
  await expect(request).rejects.toMatchObject({ code: 'invalid_token' });
  expect(core.session.store.getState()).toEqual({ status: 'signed-in', token: 'second-token' });
});

test('a 503 does not end the session', async () => {
  const { core } = await startCore(createDraftStore, {
    responses: { 'GET /me': new HttpFailure(503, 'service_unavailable') },
  });
  await expect(getMe()).rejects.toMatchObject({ isTransient: true });
  expect(core.session.store.getState().status).toBe('signed-in');
});

describe('signing out', () => {
  test('erases the stores and the query cache, in memory and on disk', async () => {
    const { core, subject: draft } = await startCore(createDraftStore);
    draft.setState({ text: 'Park at 5?' });
    core.queryClient.setQueryData(queryKeys.me, buildMe());
    expect(await readStoredData()).toContain('Biscuit');

    await core.session.signOut();
    expect(draft.getState().text).toBe('');
    expect(core.queryClient.getQueryData(queryKeys.me)).toBeUndefined();
    expect(await readStoredData()).toBe('[["installation","true"]]');
  });

  test('deletes local photos and notifications', async () => {
    const { core, services } = await startCore(createDraftStore);
    await services.photos.pickPhoto('gallery');
    await services.notifications.requestPermission();
    await services.notifications.showNotification({ title: 'Scout', body: 'Park at 5?' });

    await core.session.signOut();
    expect(services.storedPhotoUris.size).toBe(0);
    expect(services.device.getState().notifications).toEqual([]);
  });

  test('keeps a late write off the disk and away from the next account', async () => {
    const { core, subject: draft } = await startCore(createDraftStore);
    await core.session.signOut();
    draft.setState({ text: 'Park at 5?' });
    expect(await readStoredData()).not.toContain('Park at 5?');

    await core.session.signIn('second-token');
    expect(draft.getState().text).toBe('');
  });

  test('offline keeps only the pending logout', async () => {
    const { core, services } = await startCore(createDraftStore, { isOnline: false });
    await core.session.signOut();
    expect(await services.secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull();
    expect(await services.secureStorage.getItem(LOGOUT_TOKENS_KEY)).toContain(SESSION_TOKEN);
  });

  test('offline is delivered at the next launch', async () => {
    const { api, core, services, restartCore } = await startCore(createDraftStore, {
      isOnline: false,
    });
    await core.session.signOut();
    await advanceTime();
    await setOnline(true);

    await restartCore();
    expect(api.getRequests('POST /auth/logout')).toMatchObject([{ token: SESSION_TOKEN }]);
    expect(await services.secureStorage.getItem(LOGOUT_TOKENS_KEY)).toBeNull();
  });

  test('is retried with its own token after another account signs in', async () => {
    const { api, core } = await startCore(createDraftStore, {
      responses: { 'POST /auth/logout': NETWORK_FAILURE },
    });
    await core.session.signIn('second-token');
    await advanceTime(30_000);
    const tokens = api.getRequests('POST /auth/logout').map(({ token }) => token);
    expect(tokens).toEqual([SESSION_TOKEN, SESSION_TOKEN]);
  });

  test('forgets a token that the server has already revoked', async () => {
    const { core, services } = await startCore(createDraftStore, {
      responses: { 'POST /auth/logout': UNAUTHORIZED },
    });
    await core.session.signOut();
    await advanceTime();
    expect(await services.secureStorage.getItem(LOGOUT_TOKENS_KEY)).toBeNull();
  });
});
