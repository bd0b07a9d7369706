import { ACK_TIMEOUT_MS } from '@/lib/send-message';
import { createMessageOutbox } from '@/store/message-outbox';

import {
  acknowledgeMessage,
  buildScoutConversation,
  CONVERSATION_ID,
  listEmittedTexts,
  refuseMessage,
  SCOUT,
} from './helpers';
import { HttpFailure } from '../fakes/api';
import { advanceTime, setOnline, UPLOADED_PHOTO_URL } from '../support/environment';
import { buildMessage, LOCAL_PHOTO } from '../support/factories';
import { startCore } from '../support/start-core';

async function startOutbox() {
  const app = await startCore(createMessageOutbox, {
    responses: { 'POST /conversations': buildScoutConversation() },
  });
  await app.socket.acceptConnection();

  async function enqueueTexts(...texts: string[]) {
    texts.forEach((text) => void app.subject.enqueueEntry({ receiver: SCOUT, text }));
    await advanceTime();
  }

  return { ...app, enqueueTexts, getEntries: () => app.subject.store.getState().entries };
}

test('only the first message to a dog creates the conversation', async () => {
  const { api, socket, enqueueTexts } = await startOutbox();
  await enqueueTexts('Hi!', 'Park at 5?');
  await acknowledgeMessage(socket);

  expect(api.getRequests('POST /conversations')).toMatchObject([{ body: { dog_id: SCOUT.id } }]);
  expect(socket.getSentPayloads('message:send')).toMatchObject([
    { conversation_id: CONVERSATION_ID },
    { conversation_id: CONVERSATION_ID },
  ]);
});

test('a message waits for the ack of the one before it', async () => {
  const { socket, enqueueTexts } = await startOutbox();
  await enqueueTexts('first', 'second');
  expect(listEmittedTexts(socket)).toEqual(['first']);

  await acknowledgeMessage(socket);
  expect(listEmittedTexts(socket)).toEqual(['first', 'second']);
});

test('an ack for another client id leaves the message queued', async () => {
  const { socket, enqueueTexts, getEntries } = await startOutbox();
  await enqueueTexts('Park at 5?');
  await acknowledgeMessage(socket, buildMessage());
  expect(getEntries()).toHaveLength(1);
});

test('a message whose ack is lost is resent with the same client id', async () => {
  const { socket, enqueueTexts } = await startOutbox();
  await enqueueTexts('Park at 5?');
  await advanceTime(ACK_TIMEOUT_MS + 1000);

  const payloads = socket.getSentPayloads('message:send');
  expect(payloads).toEqual([payloads[0], payloads[0]]);
});

test('a reconnect resends the unacknowledged message without waiting for the timeout', async () => {
  const { socket, enqueueTexts } = await startOutbox();
  await enqueueTexts('Park at 5?');
  await socket.dropConnection();
  await socket.acceptConnection();
  await advanceTime();
  expect(listEmittedTexts(socket)).toEqual(['Park at 5?', 'Park at 5?']);
});

test('a photo and a text survive a restart and go out in order', async () => {
  const { subject, socket, enqueueTexts, restartCore } = await startOutbox();
  await setOnline(false);
  await subject.enqueueEntry({ receiver: SCOUT, text: null }, LOCAL_PHOTO);
  await enqueueTexts('Look!');

  await restartCore();
  await setOnline(true);
  await socket.acceptConnection();
  await advanceTime();
  await acknowledgeMessage(socket);

  expect(socket.getSentPayloads('message:send')).toMatchObject([
    { text: null, image_url: UPLOADED_PHOTO_URL },
    { text: 'Look!', image_url: null },
  ]);
});

test('a refused message does not block the next', async () => {
  const { socket, enqueueTexts } = await startOutbox();
  await enqueueTexts('first', 'second');
  await refuseMessage(socket);
  expect(listEmittedTexts(socket)).toEqual(['first', 'second']);
});

test('a rate-limited message is resent after the delay that the server names', async () => {
  const { socket, enqueueTexts } = await startOutbox();
  await enqueueTexts('first', 'second');
  await refuseMessage(socket, { status: 429, code: 'too_many_messages', retry_after_seconds: 20 });
  await advanceTime(19_000);
  expect(listEmittedTexts(socket)).toEqual(['first']);

  await advanceTime(1000);
  expect(listEmittedTexts(socket)).toEqual(['first', 'first']);
});

test('the daily limit on new conversations refuses the message', async () => {
  const { api, enqueueTexts, getEntries } = await startOutbox();
  api.setResponse('POST /conversations', new HttpFailure(429, 'too_many_conversations'));
  await enqueueTexts('Hi!');
  expect(getEntries()).toMatchObject([{ status: 'refused', errorCode: 'too_many_conversations' }]);
});
