import { buildCaption, splitCaption } from '@/data/caption';

test.each([
  ['Fun day #so_pupular', ['so_pupular']],
  ['#So_Pupular', ['so_pupular']],
  ['#park#ball2', ['park', 'ball2']],
  ['Wet! (#pond), #muddy-paws.', ['pond', 'muddy']],
  ['#café', ['caf']],
  ['#ParkİYİ', ['park']],
  ['# ## #🐶', []],
])('the hashtags of "%s" are %j', (caption, expected) => {
  expect(splitCaption(caption).flatMap(({ hashtag }) => hashtag ?? [])).toEqual(expected);
});

test('the segments keep the caption as it was typed', () => {
  const texts = splitCaption('🐶 #Park\nagain').map(({ text }) => text);

  expect(texts).toEqual(['🐶 ', '#Park', '\nagain']);
});

test.each([
  [' Fun day \n', 'Fun day #so_pupular'],
  ['', '#so_pupular'],
  ['#so_pupular2', '#so_pupular2 #so_pupular'],
])('the suggested hashtag is appended to %j', (text, expected) => {
  expect(buildCaption(text, true)).toBe(expected);
});

test.each(['Fun day #so_pupular', '#So_Pupular, again'])(
  'the suggested hashtag is not doubled in "%s"',
  (text) => {
    expect(buildCaption(text, true)).toBe(text);
  },
);

test('the suggested hashtag is appended while the caption stays within 500 code points', () => {
  const text = '🐶'.repeat(500 - ' #so_pupular'.length);

  expect(buildCaption(text, true)).toBe(`${text} #so_pupular`);
  expect(buildCaption(`${text}!`, true)).toBe(`${text}!`);
});
