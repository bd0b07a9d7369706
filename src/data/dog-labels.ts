import { AgeGroupSchema, DogSizeSchema, TemperamentSchema } from '@/api/schemas.gen';
import type { AgeGroup, DogSize, Temperament } from '@/api/types.gen';
import { formatCount } from '@/data/text';
import { countCalendarDays, parseCalendarDate } from '@/data/time';

export const SIZE_LABELS: Record<DogSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
};

export const TEMPERAMENT_LABELS: Record<Temperament, string> = {
  playful: 'Playful',
  friendly: 'Friendly',
  calm: 'Calm',
  gentle: 'Gentle',
  loves_fetch: 'Loves fetch',
  energetic: 'Energetic',
  shy: 'Shy',
  chatty: 'Chatty',
  curious: 'Curious',
};

/** The server derives a dog's `age_group`: under 1 year, 1 to under 8, and 8 or more. */
const AGE_GROUP_LABELS: Record<AgeGroup, string> = {
  puppy: 'Puppy',
  adult: 'Adult',
  senior: 'Senior',
};

export function listTemperamentLabels(temperament: Temperament[]): string[] {
  return temperament.map((tag) => TEMPERAMENT_LABELS[tag]);
}

function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

export const SIZE_OPTIONS = createOptions(DogSizeSchema.enum, SIZE_LABELS);
export const TEMPERAMENT_OPTIONS = createOptions(TemperamentSchema.enum, TEMPERAMENT_LABELS);
export const AGE_GROUP_OPTIONS = createOptions(AgeGroupSchema.enum, AGE_GROUP_LABELS);

/** The age in its largest whole unit, such as "2 years", "5 months" or "3 weeks". */
export function formatAge(birthDate: string, now: Date): string {
  const birth = parseCalendarDate(birthDate);
  const calendarMonths =
    (now.getFullYear() - birth.getFullYear()) * 12 + now.getMonth() - birth.getMonth();
  const months = now.getDate() < birth.getDate() ? calendarMonths - 1 : calendarMonths;
  if (months >= 12) return formatCount(Math.floor(months / 12), 'year');
  if (months >= 1) return formatCount(months, 'month');

  const weeks = Math.floor(countCalendarDays(birth, now) / 7);
  return weeks >= 1 ? formatCount(weeks, 'week') : 'Newborn';
}
