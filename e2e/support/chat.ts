import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import type { Account } from './accounts';
import { API_URL } from './environment';

/** Sends `text` over a socket of its own, and resolves once the server has stored it. */
export async function sendMessage(sender: Account, receiver: Account, text: string) {
  const conversation = await sender.api.post('/conversations', { dog_id: receiver.dog.id });
  const socket = io(API_URL, { transports: ['websocket'], auth: { token: sender.token } });
  socket.emit('message:send', { client_id: randomUUID(), conversation_id: conversation.id, text });
  await new Promise((resolve, reject) => {
    socket.on('message:ack', resolve).on('message:error', reject).on('connect_error', reject);
  }).finally(() => socket.close());
}
