import { screen } from '@testing-library/react-native';

import { ERROR_MESSAGES } from '@/lib/error-messages';

import {
  acknowledgeMessage,
  buildStoredMessage,
  emitNewMessage,
  listEmittedTexts,
  refuseMessage,
  renderChat,
  SCOUT,
  sendText,
  typeMessage,
} from './helpers';
import { setOnline, UPLOADED_PHOTO_URL } from '../support/environment';
import { buildPage } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

test('a message is marked as sending until its ack arrives', async () => {
  const { socket } = await renderChat();
  await sendText('Rematch?');
  expect(screen.getByText('sending')).toBeOnTheScreen();

  await acknowledgeMessage(socket);
  expect(screen.queryByText('sending')).toBeNull();
  expect(screen.getByText(/· Sent$/)).toBeOnTheScreen();
});

test('a message is shown once when its event arrives before its ack', async () => {
  const { socket } = await renderChat();
  await sendText('Rematch?');
  const message = buildStoredMessage(socket);

  await emitNewMessage(socket, message);
  expect(screen.getAllByText('Rematch?')).toHaveLength(1);
  await acknowledgeMessage(socket, message);
  expect(screen.getAllByText('Rematch?')).toHaveLength(1);
});

test('sending empties the composer', async () => {
  await renderChat();
  await sendText('Rematch?');
  expect(screen.getByLabelText('Message Scout')).toHaveDisplayValue('');
});

test('a quick message is sent with one tap', async () => {
  const { socket } = await renderChat();
  await pressButton('On my way!');
  expect(listEmittedTexts(socket)).toEqual(['On my way!']);
});

test('a first message to a Pack member can be written offline', async () => {
  const { restartApp } = await renderApp('/pack', {
    responses: { 'GET /pack': buildPage([SCOUT]) },
  });
  await setOnline(false);
  await restartApp('/chat/scout');
  await pressButton('Park at 5?');

  expect(screen.getByText('sending')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. We’ll send it when you’re back.')).toBeOnTheScreen();
});

test('a message that waits for the socket says why', async () => {
  const { socket } = await renderChat();
  await socket.dropConnection();
  await sendText('Rematch?');
  expect(screen.getByText('We can’t connect just now. We’ll keep trying.')).toBeOnTheScreen();
});

test('blank text cannot be sent', async () => {
  await renderChat();
  typeMessage(' \n ');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('2,000 emoji between spaces can be sent', async () => {
  const { socket } = await renderChat();
  await sendText(` ${'🐶'.repeat(2000)} `);
  expect(listEmittedTexts(socket)).toEqual(['🐶'.repeat(2000)]);
});

test('2,001 characters cannot be sent, and the composer says why', async () => {
  await renderChat();
  typeMessage('x'.repeat(2001));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Too long to send · 2001 / 2000')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const { restartApp } = await renderChat();
  typeMessage('Which daycare');
  await restartApp();
  expect(screen.getByLabelText('Message Scout')).toHaveDisplayValue('Which daycare');
});

test.each(['Choose a photo', 'Take a photo'])('"%s" attaches a photo to the text', async (name) => {
  const { socket } = await renderChat();
  await pressButton(name);
  await sendText('Look!');
  expect(socket.getSentPayloads('message:send')).toMatchObject([
    { text: 'Look!', image_url: UPLOADED_PHOTO_URL },
  ]);
});

test('removing the attached photo deletes its file', async () => {
  const { services } = await renderChat();
  await pressButton('Choose a photo');
  await pressButton('Remove photo');
  expect(services.storedPhotoUris.size).toBe(0);
});

describe('a refused message', () => {
  async function renderRefusedMessage() {
    const app = await renderChat();
    await sendText('Rematch?');
    await refuseMessage(app.socket);
    return app;
  }

  test('shows the reason', async () => {
    await renderRefusedMessage();
    expect(screen.getByRole('alert')).toHaveTextContent(ERROR_MESSAGES.conversation_read_only);
  });

  test('is resent by Retry', async () => {
    const { socket } = await renderRefusedMessage();
    await pressButton('Retry');
    expect(listEmittedTexts(socket)).toEqual(['Rematch?', 'Rematch?']);
  });

  test('is removed by Delete', async () => {
    await renderRefusedMessage();
    await pressButton('Delete');
    expect(screen.queryByText('Rematch?')).toBeNull();
  });
});
