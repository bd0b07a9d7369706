import { parseInviteCode } from '@/data/invite-code';

test.each([
  'ABCD2345',
  ' abcd 2345\n',
  'abcd-2345',
  'ＡＢＣＤ２３４５',
  'Scout wants to play! Join us on Wagalong: https://wagalong.example.com/invite?code=ABCD2345',
])('%j holds the code ABCD2345', (text) => {
  expect(parseInviteCode(text)).toBe('ABCD2345');
});
