import { countCharacters } from '@/data/text';

const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_LENGTH = 60;

/** The name to search for, or null while `text` is too short. The server folds case and accents. */
export function parseSearchName(text: string): string | null {
  if (countCharacters(text) < MIN_SEARCH_LENGTH) return null;
  const name = text.trim().replace(/\s+/g, ' ');
  return Array.from(name).slice(0, MAX_SEARCH_LENGTH).join('');
}
