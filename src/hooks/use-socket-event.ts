import { useEffect, useEffectEvent } from 'react';

import { useContainer } from '@/hooks/use-container';
import type { SocketEvents } from '@/lib/socket';

export function useSocketEvent<Event extends keyof SocketEvents>(
  event: Event,
  listener: (payload: SocketEvents[Event]) => void,
): void {
  const { socket } = useContainer();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(event, (payload) => handleEvent(payload)), [socket, event]);
}
