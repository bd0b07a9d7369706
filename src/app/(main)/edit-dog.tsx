import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { DogForm } from '@/components/dog-form/dog-form';
import { DiscardSheet } from '@/components/ui/discard-sheet';
import { StackPage } from '@/components/ui/stack-page';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useDogForm } from '@/hooks/use-dog-form';
import { useMyDog } from '@/hooks/use-me';

export default function EditDogScreen(): ReactNode {
  const { form, submitForm } = useDogForm(useMyDog());
  const { isDirty } = useFormState({ control: form.control });
  const discardGuard = useDiscardGuard(isDirty);

  function openHome(): void {
    discardGuard.allowNavigation();
    router.dismissTo('/');
  }

  return (
    <StackPage title="Edit profile">
      <DogForm control={form.control} onSubmit={() => submitForm(openHome)} />
      <DiscardSheet guard={discardGuard} />
    </StackPage>
  );
}
