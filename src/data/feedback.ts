import { FeedbackInputSchema } from '@/api/schemas.gen';
import type { FeedbackTopic } from '@/api/types.gen';
import { countCharacters, formatCount } from '@/data/text';

const MIN_NOTE_LENGTH = FeedbackInputSchema.properties.body.minLength;
export const MAX_NOTE_LENGTH = FeedbackInputSchema.properties.body.maxLength;

export const TOPIC_LABELS: Record<FeedbackTopic, string> = {
  idea: 'Idea',
  problem: 'Problem',
  safety: 'Safety',
  other: 'Other',
};

export function getTooShortHint(body: string): string | undefined {
  const missingCount = MIN_NOTE_LENGTH - countCharacters(body);
  if (missingCount <= 0) return undefined;
  if (missingCount === MIN_NOTE_LENGTH) return `At least ${MIN_NOTE_LENGTH} characters`;
  return `Add ${formatCount(missingCount, 'more character')}`;
}

export function getTooLongError(text: string, maxLength: number): string | undefined {
  const excessCount = countCharacters(text) - maxLength;
  return excessCount > 0 ? `That’s ${formatCount(excessCount, 'character')} too long.` : undefined;
}
