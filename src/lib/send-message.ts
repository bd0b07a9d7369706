import type { MessageInput, MessageView } from '@/api/types.gen';
import { ApiError } from '@/lib/api-error';
import type { Unsubscribe } from '@/lib/services';
import type { AppSocket } from '@/lib/socket';

export const ACK_TIMEOUT_MS = 10_000;

/** Resolves to the stored message on `message:ack`, and otherwise rejects with an `ApiError`. */
export function sendMessage(socket: AppSocket, input: MessageInput): Promise<MessageView> {
  const cleanups: Unsubscribe[] = [];

  return new Promise<MessageView>((resolve, reject) => {
    const rejectAsUnreachable = (): void => reject(new ApiError('unreachable'));
    const ackTimer = setTimeout(rejectAsUnreachable, ACK_TIMEOUT_MS);
    cleanups.push(
      () => clearTimeout(ackTimer),
      socket.subscribe('disconnect', rejectAsUnreachable),
      socket.subscribe('message:ack', (ack) => {
        if (ack.client_id === input.client_id) resolve(ack.message);
      }),
      socket.subscribe('message:error', (error) => {
        if (error.client_id !== input.client_id) return;
        const { code, status, retry_after_seconds: retryAfterSeconds } = error;
        reject(new ApiError(code, { status, retryAfterSeconds }));
      }),
    );
    if (!socket.emit('message:send', input)) rejectAsUnreachable();
  }).finally(() => cleanups.forEach((cleanup) => cleanup()));
}
