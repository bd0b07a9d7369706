import { useForm, type UseFormReturn } from 'react-hook-form';

import { saveDog } from '@/api/sdk.gen';
import type { DogDetails, DogInput } from '@/api/types.gen';
import type { Coordinates } from '@/data/position';
import { useContainer } from '@/hooks/use-container';
import { saveHomeArea } from '@/hooks/use-home-area';
import type { CachedMe } from '@/hooks/use-me';
import { setFormError } from '@/lib/form-errors';
import { uploadPhoto } from '@/lib/photo-upload';
import { queryKeys } from '@/lib/query-keys';
import type { LocalPhoto } from '@/lib/services';
import type { Core } from '@/store/core';

/** The API's field names are kept, so that a 422 marks the right input. */
export type DogFormValues = Omit<Required<DogInput>, 'photo_url'> & {
  breed: string;
  bio: string;
  /** The saved photo's URL, or a photo that is not uploaded yet. */
  photo: string | LocalPhoto | null;
  homeArea: Coordinates | null | 'unchanged';
};

async function saveDogProfile(
  { services, queryClient }: Core,
  values: DogFormValues,
): Promise<void> {
  const { photo, homeArea, ...fields } = values;
  const isNewPhoto = photo !== null && typeof photo !== 'string';
  const photoUrl = isNewPhoto ? await uploadPhoto(services.photos, photo) : photo;
  const { data: dog } = await saveDog({ body: { ...fields, photo_url: photoUrl } });
  // A first dog is cached only below, because that closes the form, which may still show an error.
  queryClient.setQueryData<CachedMe>(queryKeys.me, (me) => (me?.dog ? { ...me, dog } : me));
  // The server stores the home area on the dog, so the dog is saved first.
  if (homeArea !== 'unchanged') await saveHomeArea(queryClient, homeArea);

  queryClient.setQueryData<CachedMe>(queryKeys.me, (me) => me && { ...me, dog });
  for (const queryKey of [queryKeys.me, queryKeys.dog, queryKeys.posts]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function useDogForm(dog: DogDetails | null): {
  form: UseFormReturn<DogFormValues>;
  submitForm: (onSaved?: () => void) => Promise<void>;
} {
  const container = useContainer();
  const form = useForm<DogFormValues>({
    defaultValues: {
      name: dog?.name ?? '',
      breed: dog?.breed ?? '',
      birth_date: dog?.birth_date ?? null,
      size: dog?.size ?? 'medium',
      temperament: dog?.temperament ?? [],
      bio: dog?.bio ?? '',
      photo: dog?.photo_url ?? null,
      homeArea: 'unchanged',
    },
  });

  function submitForm(onSaved?: () => void): Promise<void> {
    return form.handleSubmit((values) =>
      saveDogProfile(container, values).then(onSaved, (error) => setFormError(form, error)),
    )();
  }

  return { form, submitForm };
}
