import type { ReactNode } from 'react';
import { type Control, Controller, useFormState } from 'react-hook-form';

import { BirthDateField } from '@/components/dog-form/birth-date-field';
import { DogPhotoField } from '@/components/dog-form/dog-photo-field';
import { HomeAreaField } from '@/components/dog-form/home-area-field';
import { Button } from '@/components/ui/button';
import { ChipGroup, MultiChipGroup } from '@/components/ui/chip-group';
import { FormErrorBanner } from '@/components/ui/form-error-banner';
import { FormTextField } from '@/components/ui/form-text-field';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SIZE_OPTIONS, TEMPERAMENT_OPTIONS } from '@/data/dog-labels';
import {
  MAX_BIO_LENGTH,
  MAX_BREED_LENGTH,
  MAX_NAME_LENGTH,
  validateDogName,
} from '@/data/dog-validation';
import { validateMaxLength } from '@/data/text';
import type { DogFormValues } from '@/hooks/use-dog-form';
import { useMeQuery } from '@/hooks/use-me';

type DogFormProps = { control: Control<DogFormValues>; onSubmit: () => void };

export function DogForm({ control, onSubmit }: DogFormProps): ReactNode {
  const { data: me } = useMeQuery();
  const { isSubmitting } = useFormState({ control });
  const footer = (
    <>
      <FormErrorBanner control={control} />
      <Button label="Save" busy={isSubmitting} onPress={onSubmit} />
    </>
  );

  return (
    <ScrollContent footer={footer}>
      <DogPhotoField control={control} dogId={me?.dog?.id ?? ''} />
      <FormTextField
        control={control}
        name="name"
        validate={validateDogName}
        label="Name"
        icon="paw-outline"
        placeholder="What do they answer to?"
        maxCharacters={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="breed"
        validate={(breed) => validateMaxLength(breed, MAX_BREED_LENGTH)}
        label="Breed"
        icon="ribbon-outline"
        placeholder="Beagle, or a bit of everything"
        maxCharacters={MAX_BREED_LENGTH}
        autoCapitalize="words"
      />
      <BirthDateField control={control} />
      <Controller
        control={control}
        name="size"
        render={({ field }) => (
          <ChipGroup
            label="Size"
            options={SIZE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="temperament"
        render={({ field }) => (
          <MultiChipGroup
            threeColumns
            label="Temperament"
            options={TEMPERAMENT_OPTIONS}
            values={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="bio"
        validate={(bio) => validateMaxLength(bio, MAX_BIO_LENGTH)}
        label="Bio"
        placeholder="Favourite games, best tricks, ideal playmate…"
        maxCharacters={MAX_BIO_LENGTH}
      />
      <HomeAreaField control={control} savedHomeArea={me?.home_area ?? null} />
    </ScrollContent>
  );
}
