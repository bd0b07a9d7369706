import type { AgeGroup, DogDetails } from '@/api/types.gen';
import { SIZE_LABELS, TEMPERAMENT_LABELS } from '@/data/dog-labels';

export type CommonTrait = { kind: 'temperament' | 'fetch' | 'size' | 'age'; text: string };

const AGE_GROUP_PLURALS: Record<AgeGroup, string> = {
  puppy: 'puppies',
  adult: 'adults',
  senior: 'seniors',
};

/** For example "calm, gentle and shy". Hermes has no `Intl.ListFormat`. */
function joinWords(words: string[]): string {
  return words.length === 1 ? words[0] : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

export function listCommonTraits(dog: DogDetails, otherDog: DogDetails): CommonTrait[] {
  const sharedTags = dog.temperament.filter((tag) => otherDog.temperament.includes(tag));
  const adjectives = sharedTags
    .filter((tag) => tag !== 'loves_fetch')
    .map((tag) => TEMPERAMENT_LABELS[tag].toLowerCase());

  const traits: CommonTrait[] = [];
  if (adjectives.length > 0) {
    traits.push({ kind: 'temperament', text: `Both are ${joinWords(adjectives)}` });
  }
  if (sharedTags.includes('loves_fetch')) {
    traits.push({ kind: 'fetch', text: 'Both love fetch' });
  }
  if (dog.size === otherDog.size) {
    traits.push({ kind: 'size', text: `Both are ${SIZE_LABELS[dog.size].toLowerCase()} dogs` });
  }
  if (dog.age_group && dog.age_group === otherDog.age_group) {
    traits.push({ kind: 'age', text: `Both are ${AGE_GROUP_PLURALS[dog.age_group]}` });
  }
  return traits;
}
