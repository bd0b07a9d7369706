import { EventEmitter } from 'node:events';

import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { ClientEvents, ErrorCode, ServerEvents } from '@/api/types.gen';

/** The part of socket.io-client's `Socket` that the app uses. */
function createClientSocket(token: string, onEmit: (event: string, payload: unknown) => void) {
  const emitter = new EventEmitter();
  const socket = {
    token,
    emitter,
    connected: false,
    /** Whether the client is connected or is trying to connect. */
    active: true,
    on: emitter.on.bind(emitter),
    onAny: (listener: () => void) => emitter.on('any', listener),
    emit: onEmit,
    connect() {
      socket.active = true;
      return socket;
    },
    disconnect() {
      socket.active = false;
      socket.closeTransport();
      return socket;
    },
    closeTransport() {
      if (!socket.connected) return;
      socket.connected = false;
      emitter.emit('disconnect');
    },
  };
  return socket;
}

/** Replaces socket.io-client's `io`, and returns the server's end of the connection. */
export function installFakeSocket() {
  const sentEvents: { event: string; payload: unknown }[] = [];
  let client: ReturnType<typeof createClientSocket> | undefined;

  jest.spyOn(jest.requireActual('socket.io-client'), 'io').mockImplementation((_url, options) => {
    const { token } = (options as { auth: { token: string } }).auth;
    client = createClientSocket(token, (event, payload) => sentEvents.push({ event, payload }));
    return client;
  });

  return {
    /** The token of the client that is connected or trying to connect. */
    getActiveToken: () => (client?.active ? client.token : null),
    acceptConnection: () =>
      act(async () => {
        if (!client?.active || client.connected || !onlineManager.isOnline()) return;
        client.connected = true;
        client.emitter.emit('connect');
      }),
    refuseConnection: (code: ErrorCode) =>
      act(async () => {
        client?.disconnect().emitter.emit('connect_error', new Error(code));
      }),
    /** A network failure, after which the client keeps trying to connect. */
    dropConnection: () => act(async () => client?.closeTransport()),
    /** A disconnect by the server, after which socket.io-client does not reconnect. */
    disconnectClient: () => act(async () => void client?.disconnect()),
    emitToClient: <Event extends keyof ServerEvents>(event: Event, payload?: ServerEvents[Event]) =>
      act(async () => {
        if (client?.connected) client.emitter.emit('any', event, payload);
      }),
    getSentPayloads: <Event extends keyof ClientEvents>(event: Event) =>
      sentEvents
        .filter((sent) => sent.event === event)
        .map(({ payload }) => payload as ClientEvents[Event]),
  };
}

export type FakeSocket = ReturnType<typeof installFakeSocket>;
