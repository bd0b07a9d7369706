import { io, type Socket } from 'socket.io-client';

import type { ClientEvents, ServerEvents } from '@/api/types.gen';
import { subscribeToResume } from '@/lib/connectivity';
import type { Unsubscribe } from '@/lib/services';

const RECONNECT_DELAY_MS = 3000;

export type SocketEvents = ServerEvents & { connect: undefined; disconnect: undefined };

export interface AppSocket {
  /** Opens the connection of one sign-in. The returned function closes it. */
  openConnection(token: string): Unsubscribe;
  isConnected(): boolean;
  /** The subscription outlives reconnects and sign-ins. */
  subscribe<Event extends keyof SocketEvents>(
    event: Event,
    listener: (payload: SocketEvents[Event]) => void,
  ): Unsubscribe;
  /** Returns false, and buffers nothing, while disconnected. */
  emit<Event extends keyof ClientEvents>(event: Event, payload: ClientEvents[Event]): boolean;
}

interface SocketOptions {
  apiUrl: string;
  handleUnauthorized(): void;
  handleSuspended(): void;
}

interface Subscription {
  event: string;
  listener(payload: unknown): void;
}

export function createSocket(options: SocketOptions): AppSocket {
  const subscriptions = new Set<Subscription>();
  let activeSocket: Socket | null = null;

  function dispatchEvent(event: string, payload?: unknown): void {
    for (const subscription of [...subscriptions]) {
      if (subscription.event === event) subscription.listener(payload);
    }
  }

  function openConnection(token: string): Unsubscribe {
    const socket = io(options.apiUrl, {
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
    });
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    // socket.io-client does not reconnect after a server disconnect or a refused handshake.
    function scheduleReconnect(): void {
      clearTimeout(reconnectTimer);
      if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }

    socket.onAny(dispatchEvent);
    socket.on('connect', () => dispatchEvent('connect'));
    socket.on('disconnect', () => {
      scheduleReconnect();
      dispatchEvent('disconnect');
    });
    socket.on('connect_error', (error) => {
      scheduleReconnect();
      if (error.message === 'invalid_token') options.handleUnauthorized();
      if (error.message === 'account_suspended') options.handleSuspended();
    });
    const unsubscribeResume = subscribeToResume(() => {
      // `connect()` alone would wait for the end of the current backoff delay.
      if (!socket.connected) socket.disconnect().connect();
    });
    activeSocket = socket;

    return () => {
      activeSocket = null;
      unsubscribeResume();
      socket.disconnect();
      clearTimeout(reconnectTimer);
    };
  }

  return {
    openConnection,
    isConnected: () => activeSocket?.connected ?? false,
    subscribe(event, listener) {
      const subscription: Subscription = { event, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    emit(event, payload) {
      if (!activeSocket?.connected) return false;
      activeSocket.emit<string>(event, payload);
      return true;
    },
  };
}
