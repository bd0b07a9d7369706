import { convertSentMessage } from '@/data/chat-message';
import { buildThreadItems } from '@/data/chat-thread';
import { formatConversationTime } from '@/data/chat-time';
import { formatMessagePreview } from '@/data/conversation-list';

import { buildMessage, MY_DOG_ID } from '../support/factories';

const NOW = new Date('2027-06-18T12:00');

function buildItemsAt(...localTimes: string[]) {
  const messages = localTimes.map((time) =>
    convertSentMessage(buildMessage({ sent_at: time }), MY_DOG_ID),
  );
  return buildThreadItems(messages, []);
}

test.each([
  ['2027-06-18T12:01', 'Now'],
  ['2027-06-18T11:58', '2 min'],
  ['2027-06-18T09:12', '9:12'],
  ['2027-06-17T23:59', 'Yesterday'],
  ['2027-06-14T08:00', 'Monday'],
  ['2027-06-11T08:00', /^11 Jun$/],
  ['2026-05-14T08:00', '14 May 2026'],
])('a conversation from %s is labelled %s', (localTime, expected) => {
  expect(formatConversationTime(new Date(localTime), NOW)).toMatch(expected);
});

test.each([
  [MY_DOG_ID, 'Park\nat 5?', 'You: Park at 5?'],
  [MY_DOG_ID, null, 'You: Photo'],
  ['scout', 'Yes!', 'Yes!'],
  ['scout', null, 'Sent a photo'],
])('a message from %s with text %j is previewed as "%s"', (senderId, text, expected) => {
  const message = convertSentMessage(buildMessage({ sender_dog: senderId, text }), MY_DOG_ID);
  expect(formatMessagePreview(message)).toBe(expected);
});

test('the first message of each local day has a separator', () => {
  const items = buildItemsAt('2027-06-18T09:00', '2027-06-18T00:01', '2027-06-17T23:59');
  expect(items.map((item) => item.isFirstOfDay)).toEqual([false, true, true]);
});

test('messages less than 5 minutes apart share one time label', () => {
  const items = buildItemsAt('2027-06-18T09:09', '2027-06-18T09:04', '2027-06-18T09:00');
  expect(items.map((item) => item.hasTimeLabel)).toEqual([true, true, false]);
});
