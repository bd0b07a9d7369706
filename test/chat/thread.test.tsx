import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildReceivedMessage,
  buildScoutConversation,
  emitNewMessage,
  renderChat,
  SCOUT,
} from './helpers';
import { type FakeRequest, HttpFailure } from '../fakes/api';
import { createDeferred, flushUpdates, setForeground, setOnline } from '../support/environment';
import { buildPage } from '../support/factories';
import { pressButton } from '../support/render-app';
import { closeSheetWithButton } from '../support/sheets';

const GREETING = buildReceivedMessage('Hello!');
const OLDER_PAGE = buildPage([buildReceivedMessage('Nice to meet you')]);
const NO_CONVERSATION = { 'GET /dogs/scout/conversation': { conversation: null } };
const READ_ROUTE = 'POST /conversations/{id}/read';

function renderChatWithOlderPage(getOlderPage: () => unknown) {
  const listMessages = ({ query }: FakeRequest) =>
    query.has('cursor') ? getOlderPage() : buildPage([GREETING], 'older');
  return renderChat([GREETING], {
    responses: { 'GET /conversations/{id}/messages': listMessages },
  });
}

async function scrollToOldestMessage() {
  await act(async () => void fireEvent(screen.getByLabelText('Messages with Scout'), 'endReached'));
  await flushUpdates();
}

test('opening a new thread creates no conversation', async () => {
  const { api } = await renderChat([], { responses: NO_CONVERSATION });
  expect(screen.getByText('Say hi to Scout')).toBeOnTheScreen();
  expect(api.getRequests('POST /conversations')).toEqual([]);
});

test('a thread with a hidden dog and no conversation is unavailable', async () => {
  await renderChat([], {
    responses: { ...NO_CONVERSATION, 'GET /dogs/scout': new HttpFailure(404, 'dog_not_found') },
  });
  expect(screen.getByText('This chat isn’t available')).toBeOnTheScreen();
});

test('a new message appears in the open thread', async () => {
  const { socket } = await renderChat([GREETING]);
  await emitNewMessage(socket, buildReceivedMessage('Rematch?'));
  expect(screen.getByLabelText('Scout: Rematch?')).toBeOnTheScreen();
});

test('a message of another conversation does not appear', async () => {
  const { socket } = await renderChat([GREETING]);
  await emitNewMessage(socket, buildReceivedMessage('Rematch?', { conversation_id: 'with-luna' }));
  expect(screen.queryByText('Rematch?')).toBeNull();
});

test('a reconnect fetches the missed messages', async () => {
  const { api, socket } = await renderChat([GREETING]);
  await socket.dropConnection();
  const messages = [buildReceivedMessage('Rematch?'), GREETING];
  api.setResponse('GET /conversations/{id}/messages', buildPage(messages));
  await socket.acceptConnection();
  expect(await screen.findByText('Rematch?')).toBeOnTheScreen();
});

test('the thread can be read offline after a restart', async () => {
  const { restartApp } = await renderChat([buildReceivedMessage('Rematch?'), GREETING]);
  await setOnline(false);
  await restartApp();
  expect(screen.getByText('Hello!')).toBeOnTheScreen();
});

test('scrolling up loads the older page', async () => {
  await renderChatWithOlderPage(() => OLDER_PAGE);
  await scrollToOldestMessage();
  expect(screen.getByText('Nice to meet you')).toBeOnTheScreen();
});

test('a message that arrives while an older page loads is kept', async () => {
  const olderPage = createDeferred();
  const { socket } = await renderChatWithOlderPage(() => olderPage.promise);
  await scrollToOldestMessage();
  await emitNewMessage(socket, buildReceivedMessage('Rematch?'));
  olderPage.resolve(OLDER_PAGE);

  expect(await screen.findByText('Nice to meet you')).toBeOnTheScreen();
  expect(screen.getByText('Rematch?')).toBeOnTheScreen();
});

test('an older page that failed can be loaded again', async () => {
  const failure = new HttpFailure(409, 'conflict');
  await renderChatWithOlderPage(jest.fn().mockReturnValueOnce(failure).mockReturnValue(OLDER_PAGE));
  await scrollToOldestMessage();
  await pressButton('Try again');
  expect(screen.getByText('Nice to meet you')).toBeOnTheScreen();
});

test('each message that arrives in the open thread is marked as read', async () => {
  const { api, socket } = await renderChat([GREETING]);
  await emitNewMessage(socket, buildReceivedMessage('Rematch?'));
  expect(api.getRequests(READ_ROUTE)).toHaveLength(2);
});

test('a message stays unread until the app is in the foreground', async () => {
  const { api, socket } = await renderChat();
  await setForeground(false);
  await emitNewMessage(socket, GREETING);
  expect(api.getRequests(READ_ROUTE)).toHaveLength(0);

  await setForeground(true);
  expect(api.getRequests(READ_ROUTE)).toHaveLength(1);
});

test('a message stays unread while another screen covers the thread', async () => {
  const { api, socket } = await renderChat();
  await pressButton(/^Scout/);
  await emitNewMessage(socket, GREETING);
  expect(api.getRequests(READ_ROUTE)).toHaveLength(0);
});

test('only messages of other threads raise a notification', async () => {
  const { services, socket } = await renderChat();
  await socket.emitToClient('notification', { title: 'Scout', body: 'Hi', route: '/chat/scout' });
  await socket.emitToClient('notification', { title: 'Luna', body: 'Hi', route: '/chat/luna' });
  expect(services.device.getState().notifications).toMatchObject([{ title: 'Luna' }]);
});

test('the title shows a Wagging Pack member only while connected', async () => {
  const { socket } = await renderChat([], {
    responses: { 'GET /pack': buildPage([{ ...SCOUT, is_wagging: true }]) },
  });
  expect(screen.getByText('Wagging now')).toBeOnTheScreen();

  await socket.dropConnection();
  expect(screen.queryByText('Wagging now')).toBeNull();
});

test('a photo opens in the viewer until that is closed', async () => {
  await renderChat([buildReceivedMessage(null, { image_url: '/media/fetch' })]);
  await pressButton('Open the photo from Scout');
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();

  await pressButton('Close photo');
  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});

test('blocking from the menu makes the thread read-only', async () => {
  const { api } = await renderChat([GREETING], { responses: { 'PUT /blocks/scout': {} } });
  await pressButton('More options');
  await closeSheetWithButton('Block');
  api.setResponse('GET /dogs/scout/conversation', {
    conversation: buildScoutConversation({ is_read_only: true }),
  });
  await pressButton('Block');

  expect(await screen.findByText(/This chat is read-only/)).toBeOnTheScreen();
  expect(screen.getByText('Hello!')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message Scout')).toBeNull();
});

test('Report opens a report about the conversation', async () => {
  await renderChat([GREETING]);
  await pressButton('More options');
  await closeSheetWithButton('Report');
  expect(screen).toHaveSearchParams(
    expect.objectContaining({ dogId: 'scout', subject: 'conversation' }),
  );
});
