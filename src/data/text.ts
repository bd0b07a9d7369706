/** Counts the Unicode code points of the trimmed `text`, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function validateMaxLength(text: string, maxLength: number): string | undefined {
  return countCharacters(text) > maxLength ? `Use at most ${maxLength} characters.` : undefined;
}

/** For example "1 year" or "3 weeks". Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

/** The length of a paged list: "20", or "20+" while it has a next page. */
export function formatLoadedCount(count: number, hasNextPage: boolean): string {
  return `${count}${hasNextPage ? '+' : ''}`;
}
