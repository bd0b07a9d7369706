import { queryKeys } from '@/lib/query-keys';
import type { Core } from '@/store/core';

import { advanceTime, SESSION_TOKEN, setForeground } from '../support/environment';
import { buildPage } from '../support/factories';
import { startCore } from '../support/start-core';

const getAppSocket = (core: Core) => core.socket;

test('signing out closes the connection for good', async () => {
  const { core, socket } = await startCore(getAppSocket);
  await socket.acceptConnection();
  await core.session.signOut();
  await advanceTime(60_000);
  expect(socket.getActiveToken()).toBeNull();
});

test('a subscription carries over to the next sign-in', async () => {
  const { core, socket, subject: appSocket } = await startCore(getAppSocket);
  const listener = jest.fn();
  appSocket.subscribe('pack:changed', listener);
  await core.session.signIn('second-token');
  await socket.acceptConnection();
  await socket.emitToClient('pack:changed');
  expect(socket.getActiveToken()).toBe('second-token');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('nothing is emitted or buffered while disconnected', async () => {
  const { socket, subject: appSocket } = await startCore(getAppSocket);
  expect(appSocket.emit('message:send', { client_id: 'a', conversation_id: 'b' })).toBe(false);
  await socket.acceptConnection();
  expect(socket.getSentPayloads('message:send')).toEqual([]);
});

test('a handshake refused during an outage is retried', async () => {
  const { socket } = await startCore(getAppSocket);
  await socket.refuseConnection('service_unavailable');
  await advanceTime(3000);
  expect(socket.getActiveToken()).toBe(SESSION_TOKEN);
});

test('returning to the foreground reconnects at once', async () => {
  const { socket } = await startCore(getAppSocket);
  await socket.acceptConnection();
  await setForeground(false);
  await socket.disconnectClient();
  await setForeground(true);
  expect(socket.getActiveToken()).toBe(SESSION_TOKEN);
});

test.each([
  ['invalid_token', 'signed-out'],
  ['account_suspended', 'suspended'],
] as const)('a handshake refused with %s leaves the session %s', async (code, expectedStatus) => {
  const { core, socket } = await startCore(getAppSocket);
  await socket.refuseConnection(code);
  await advanceTime(60_000);
  expect(core.session.store.getState().status).toBe(expectedStatus);
  expect(socket.getActiveToken()).toBeNull();
});

test.each(['wag:changed', 'pack:changed'] as const)(
  '%s invalidates the pins and not the deck',
  async (event) => {
    const { core, socket } = await startCore(getAppSocket);
    await socket.acceptConnection();
    core.queryClient.setQueryData(queryKeys.mapPins, buildPage());
    core.queryClient.setQueryData(queryKeys.deck, buildPage());
    await socket.emitToClient(event);
    expect(core.queryClient.getQueryState(queryKeys.mapPins)?.isInvalidated).toBe(true);
    expect(core.queryClient.getQueryState(queryKeys.deck)?.isInvalidated).toBe(false);
  },
);

test('a block directly after another change invalidates the pins at once', async () => {
  const { core, socket } = await startCore(getAppSocket);
  await socket.acceptConnection();
  await socket.emitToClient('pack:changed');
  core.queryClient.setQueryData(queryKeys.mapPins, buildPage());
  await socket.emitToClient('pack:changed');
  expect(core.queryClient.getQueryState(queryKeys.mapPins)?.isInvalidated).toBe(true);
});

test('connecting invalidates the messages and not the deck', async () => {
  const { core, socket } = await startCore(getAppSocket);
  core.queryClient.setQueryData(queryKeys.messages, buildPage());
  core.queryClient.setQueryData(queryKeys.deck, buildPage());
  await socket.acceptConnection();
  expect(core.queryClient.getQueryState(queryKeys.messages)?.isInvalidated).toBe(true);
  expect(core.queryClient.getQueryState(queryKeys.deck)?.isInvalidated).toBe(false);
});
