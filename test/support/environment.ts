import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { Me } from '@/api/types.gen';
import { INSTALLATION_KEY, SESSION_TOKEN_KEY } from '@/lib/token-storage';
import type { Core } from '@/store/core';
import { dismissToast, useToastStore } from '@/store/toast-store';

import { buildBadges, buildMe, buildPage, buildWagStatus, MY_DOG_ID } from './factories';
import { type FakeResponses, installFakeApi } from '../fakes/api';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { installFakeSocket } from '../fakes/socket';

export const SESSION_TOKEN = 'first-token';
export const UPLOADED_PHOTO_URL = '/media/uploaded';

export interface EnvironmentOptions {
  isSignedIn?: boolean;
  isOnline?: boolean;
  me?: Partial<Me>;
  responses?: FakeResponses;
  services?: FakeServices;
}

/** A new account: every list is empty, and `GET /me` reflects the changes made to it. */
function createDefaultResponses(initialMe: Me): FakeResponses {
  let me = initialMe;
  const updateMe = (changes: object) => (me = { ...me, ...changes });
  return {
    'GET /me': () => me,
    'PATCH /me': ({ body }) => updateMe(body),
    'PUT /me/dog': ({ body }) => updateMe({ dog: { id: MY_DOG_ID, ...body } }).dog,
    'PUT /me/home-area': ({ body }) => updateMe({ home_area: body }),
    'DELETE /me/home-area': () => updateMe({ home_area: null }),
    'GET /me/badges': buildBadges(),
    'POST /auth/logout': {},
    'POST /media': { url: UPLOADED_PHOTO_URL, width: 1600, height: 1200 },
    'GET /wag': buildWagStatus(),
    'GET /alerts': buildPage(),
    'GET /blocks': buildPage(),
    'GET /conversations': buildPage(),
    'GET /conversations/{id}/messages': buildPage(),
    'GET /deck': buildPage(),
    'GET /dogs': buildPage(),
    'GET /dogs/{id}/conversation': { conversation: null },
    'GET /dogs/{id}/posts': buildPage(),
    'GET /feed': buildPage(),
    'GET /feedback': buildPage(),
    'GET /map/pins': buildPage(),
    'GET /pack': buildPage(),
    'GET /pack-requests': buildPage(),
  };
}

let runningCore: Core | null = null;

/** Stops the previous core as a killed process would, without touching what it has stored. */
export function replaceRunningCore(core: Core | null) {
  runningCore?.session.store.setState({ status: 'restoring', token: null });
  runningCore?.queryClient.clear();
  runningCore = core;
}

afterEach(() => {
  replaceRunningCore(null);
  jest.clearAllTimers();
});

/** Fakes everything around the app: the clock, the device, the HTTP API and the socket. */
export async function createEnvironment(options: EnvironmentOptions = {}) {
  const { isSignedIn = true, isOnline = true, services = createFakeServices() } = options;
  jest.useFakeTimers();
  dismissToast();
  onlineManager.setOnline(isOnline);
  focusManager.setFocused(true);
  if (isSignedIn) {
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
    await services.secureStorage.setItem(SESSION_TOKEN_KEY, SESSION_TOKEN);
  }
  const api = installFakeApi({
    ...createDefaultResponses(buildMe(options.me)),
    ...options.responses,
  });
  return { services, api, socket: installFakeSocket() };
}

/** Runs the timers of the next `durationMs`, and the promises that they settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** While offline, every HTTP request fails. The fake socket is controlled separately. */
export async function setOnline(isOnline: boolean) {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime();
}

export async function setForeground(isForeground: boolean) {
  act(() => focusManager.setFocused(isForeground));
  await advanceTime();
}

/** Everything in AsyncStorage as one string, once the throttled query cache has been written. */
export async function readStoredData() {
  await advanceTime(2000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** A response that stays in flight until the test resolves it. */
export function createDeferred() {
  let resolve: (value: object) => void = () => undefined;
  const promise = new Promise<object>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** The longest chain of dependent updates: the session, the account, then a screen's queries. */
const FLUSH_PASS_COUNT = 3;

/** Completes the pending requests and the renders that follow from them. */
export async function flushUpdates() {
  for (let pass = 0; pass < FLUSH_PASS_COUNT; pass += 1) await advanceTime(1);
}

export function getToastMessage() {
  return useToastStore.getState().toast?.message;
}
