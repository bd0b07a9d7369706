import { screen } from '@testing-library/react-native';

import type { ConversationView } from '@/api/types.gen';

import {
  buildReceivedMessage,
  buildScoutConversation,
  emitNewMessage,
  renderChat,
} from './helpers';
import { HttpFailure } from '../fakes/api';
import { createDeferred, setOnline } from '../support/environment';
import { buildBadges, buildPackRequest, buildPage } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

function renderList(overrides: Partial<ConversationView> = {}) {
  const conversation = buildScoutConversation({
    last_message: buildReceivedMessage('Rematch?'),
    ...overrides,
  });
  return renderApp('/messages', { responses: { 'GET /conversations': buildPage([conversation]) } });
}

test('a row gives the dog, its state, the unread count, the last message and its time', async () => {
  await renderList({ is_wagging: true, unread_count: 2 });
  expect(screen.getByLabelText('Scout, Wagging now, 2 unread, Rematch?, Now')).toBeOnTheScreen();
});

test('offline, a row does not say that the dog is Wagging', async () => {
  await renderList({ is_wagging: true });
  await setOnline(false);
  expect(screen.getByLabelText('Scout, Rematch?, Now')).toBeOnTheScreen();
});

test('offline, a thread that was never opened shows the last message of its row', async () => {
  await renderList();
  await setOnline(false);
  await pressButton(/^Scout,/);
  expect(screen.getByLabelText('Scout: Rematch?')).toBeOnTheScreen();
});

test('the first message from a dog adds its conversation', async () => {
  const { api, socket } = await renderApp('/messages');
  const message = buildReceivedMessage('Hello!');
  const conversation = buildScoutConversation({ last_message: message });
  api.setResponse('GET /conversations', buildPage([conversation]));
  await emitNewMessage(socket, message);
  expect(screen.getByText('Hello!')).toBeOnTheScreen();
});

test('an older message that arrives late does not replace the last message', async () => {
  const { api, socket } = await renderList();
  api.setResponse('GET /conversations', createDeferred().promise);
  await emitNewMessage(socket, buildReceivedMessage('Hello!', { sent_at: '2020-01-01T12:00:00Z' }));
  expect(screen.getByText('Rematch?')).toBeOnTheScreen();
});

test('a refused first message is listed although no conversation exists', async () => {
  const { restartApp } = await renderChat([], {
    responses: {
      'GET /dogs/scout/conversation': { conversation: null },
      'POST /conversations': new HttpFailure(429, 'too_many_conversations'),
    },
  });
  await pressButton('Park at 5?');
  await restartApp('/messages');
  expect(screen.getByLabelText('Scout, You: Park at 5?, Not sent')).toBeOnTheScreen();
});

test('Pack requests are shown without any conversation', async () => {
  await renderApp('/messages', {
    responses: { 'GET /pack-requests': buildPage([buildPackRequest()]) },
  });
  expect(screen.getByText('Pack requests · 1')).toBeOnTheScreen();
  expect(screen.getByText('No chats yet')).toBeOnTheScreen();
});

test('the Messages tab counts requests and unread messages together', async () => {
  const badges = buildBadges({ pack_request_count: 2, unread_message_count: 3 });
  await renderApp('/messages', { responses: { 'GET /me/badges': badges } });
  expect(screen.getByRole('tab', { name: 'Messages, 5 new' })).toBeOnTheScreen();
});

test('a new message updates the count while another tab is open', async () => {
  const { api, socket } = await renderApp('/pack');
  api.setResponse('GET /me/badges', buildBadges({ unread_message_count: 1 }));
  await emitNewMessage(socket, buildReceivedMessage('Hello!'));
  expect(screen.getByRole('tab', { name: 'Messages, 1 new' })).toBeOnTheScreen();
});

test('an unread reply from the team marks the More tab', async () => {
  const badges = buildBadges({ unread_reply_count: 1 });
  await renderApp('/messages', { responses: { 'GET /me/badges': badges } });
  expect(screen.getByRole('tab', { name: 'More, unread' })).toBeOnTheScreen();
});
