export const INVITE_CODE_LENGTH = 8;

/** Extracts the code from what was typed or pasted: any case or spacing, or the whole link. */
export function parseInviteCode(text: string): string {
  const code = /[?&]code=(\w+)/i.exec(text)?.[1] ?? text;
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, INVITE_CODE_LENGTH);
}
