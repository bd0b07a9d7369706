import { useSyncExternalStore } from 'react';

import { useContainer } from '@/hooks/use-container';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Unsubscribe } from '@/lib/services';

/** Whether pins and green dots may be shown. Without the socket, a switch to NAP goes unnoticed. */
export function useIsLive(): boolean {
  const { socket } = useContainer();
  const isOnline = useIsOnline();

  function subscribeToConnection(listener: () => void): Unsubscribe {
    const unsubscribeConnect = socket.subscribe('connect', listener);
    const unsubscribeDisconnect = socket.subscribe('disconnect', listener);
    return () => {
      unsubscribeConnect();
      unsubscribeDisconnect();
    };
  }

  const isConnected = useSyncExternalStore(subscribeToConnection, socket.isConnected);
  return isOnline && isConnected;
}
