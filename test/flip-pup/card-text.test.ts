import type { DogDetails } from '@/api/types.gen';
import { summarizeTags } from '@/data/card-labels';
import { listCommonTraits } from '@/data/common-traits';

import { buildDog } from '../support/factories';

test.each<[Partial<DogDetails>, string[]]>([
  [{}, []],
  [{ size: 'small' }, ['Both are small dogs']],
  [{ age_group: 'puppy' }, ['Both are puppies']],
  [{ temperament: ['calm', 'gentle', 'shy'] }, ['Both are calm, gentle and shy']],
  [{ temperament: ['loves_fetch', 'calm'] }, ['Both are calm', 'Both love fetch']],
])('dogs that share %j have the common traits %j', (sharedFields, expectedTexts) => {
  const dog = buildDog({ size: 'medium', temperament: ['playful'], ...sharedFields });
  const otherDog = buildDog({ size: 'large', temperament: ['shy'], ...sharedFields });

  expect(listCommonTraits(dog, otherDog).map((trait) => trait.text)).toEqual(expectedTexts);
});

test('the front lists up to three tags', () => {
  expect(summarizeTags(['calm', 'gentle', 'shy'])).toEqual(['Calm', 'Gentle', 'Shy']);
});

test('the front counts the tags that do not fit', () => {
  expect(summarizeTags(['calm', 'gentle', 'shy', 'chatty'])).toEqual(['Calm', 'Gentle', '+2 more']);
});
