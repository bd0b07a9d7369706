import { PostInputSchema } from '@/api/schemas.gen';
import { countCharacters } from '@/data/text';

export const MAX_CAPTION_LENGTH = PostInputSchema.properties.caption.maxLength;
export const SUGGESTED_HASHTAG = 'so_pupular';

const HASHTAG_PATTERN = /(#[A-Za-z0-9_]+)/;
const LONG_CAPTION_LENGTH = 200;
const LONG_CAPTION_LINE_COUNT = 4;

interface CaptionSegment {
  text: string;
  /** The tag as the server stores it: lowercase, without "#". Null for plain text. */
  hashtag: string | null;
}

export function splitCaption(caption: string): CaptionSegment[] {
  // `split` puts the captured hashtags at the odd indexes.
  return caption
    .split(HASHTAG_PATTERN)
    .map((text, index) => ({ text, hashtag: index % 2 === 1 ? text.slice(1).toLowerCase() : null }))
    .filter(({ text }) => text !== '');
}

export function isLongCaption(caption: string): boolean {
  const lineCount = caption.split('\n').length;
  return countCharacters(caption) > LONG_CAPTION_LENGTH || lineCount > LONG_CAPTION_LINE_COUNT;
}

function appendSuggestedHashtag(text: string): string {
  return `${text.trim()} #${SUGGESTED_HASHTAG}`.trim();
}

/** False when `text` already has the suggested hashtag, or has no room left for it. */
export function canSuggestHashtag(text: string): boolean {
  const hasHashtag = splitCaption(text).some(({ hashtag }) => hashtag === SUGGESTED_HASHTAG);
  return !hasHashtag && countCharacters(appendSuggestedHashtag(text)) <= MAX_CAPTION_LENGTH;
}

export function buildCaption(text: string, acceptsSuggestion: boolean): string {
  return acceptsSuggestion && canSuggestHashtag(text) ? appendSuggestedHashtag(text) : text.trim();
}
