import { fireEvent, screen } from '@testing-library/react-native';

import type { ConversationView, MessageError, MessageView } from '@/api/types.gen';

import type { FakeSocket } from '../fakes/socket';
import { type EnvironmentOptions, flushUpdates } from '../support/environment';
import { buildConversation, buildDog, buildMessage, buildPage } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

export const SCOUT = buildDog({ id: 'scout', name: 'Scout' });
export const CONVERSATION_ID = 'with-scout';

export function buildReceivedMessage(text: string | null, overrides: Partial<MessageView> = {}) {
  return buildMessage({
    conversation_id: CONVERSATION_ID,
    sender_dog: SCOUT.id,
    text,
    ...overrides,
  });
}

export function buildScoutConversation(overrides: Partial<ConversationView> = {}) {
  return buildConversation({ id: CONVERSATION_ID, dog: SCOUT, ...overrides });
}

/** Opens the thread with Scout. `messages` are newest first. */
export async function renderChat(messages: MessageView[] = [], options: EnvironmentOptions = {}) {
  const app = await renderApp('/chat/scout', {
    ...options,
    responses: {
      'GET /dogs/scout': SCOUT,
      'GET /dogs/scout/conversation': {
        conversation: buildScoutConversation({ last_message: messages[0] ?? null }),
      },
      'GET /conversations/{id}/messages': buildPage(messages),
      'POST /conversations': buildScoutConversation(),
      'POST /conversations/{id}/read': {},
      ...options.responses,
    },
  });
  await flushUpdates();
  return app;
}

export function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message Scout'), text);
}

export async function sendText(text: string) {
  typeMessage(text);
  await pressButton('Send');
}

export function listEmittedTexts(socket: FakeSocket) {
  return socket.getSentPayloads('message:send').map(({ text }) => text);
}

/** The message that the server would store for the newest `message:send`. */
export function buildStoredMessage(socket: FakeSocket) {
  return buildMessage(socket.getSentPayloads('message:send').at(-1));
}

export async function acknowledgeMessage(socket: FakeSocket, message = buildStoredMessage(socket)) {
  await socket.emitToClient('message:ack', { client_id: message.client_id, message });
  await flushUpdates();
}

export async function refuseMessage(socket: FakeSocket, overrides: Partial<MessageError> = {}) {
  await socket.emitToClient('message:error', {
    client_id: buildStoredMessage(socket).client_id,
    status: 403,
    code: 'conversation_read_only',
    detail: 'Refused',
    retry_after_seconds: null,
    ...overrides,
  });
  await flushUpdates();
}

export async function emitNewMessage(socket: FakeSocket, message: MessageView) {
  await socket.emitToClient('message:new', message);
  await flushUpdates();
}
