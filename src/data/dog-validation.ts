import { DogInputSchema } from '@/api/schemas.gen';
import { validateMaxLength } from '@/data/text';
import { formatCalendarDate } from '@/data/time';

export const MAX_NAME_LENGTH = DogInputSchema.properties.name.maxLength;
export const MAX_BREED_LENGTH = DogInputSchema.properties.breed.anyOf[0].maxLength;
export const MAX_BIO_LENGTH = DogInputSchema.properties.bio.anyOf[0].maxLength;

export function validateDogName(name: string): string | undefined {
  return name.trim() === '' ? 'Enter your dog’s name.' : validateMaxLength(name, MAX_NAME_LENGTH);
}

export function validateBirthDate(birthDate: string | null): string | undefined {
  const isInFuture = birthDate !== null && birthDate > formatCalendarDate(new Date());
  return isInFuture ? 'A birth date can’t be in the future.' : undefined;
}
