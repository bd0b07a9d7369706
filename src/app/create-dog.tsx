import type { ReactNode } from 'react';

import { DogForm } from '@/components/dog-form/dog-form';
import { Button } from '@/components/ui/button';
import { TabPage } from '@/components/ui/tab-page';
import { useContainer } from '@/hooks/use-container';
import { useDogForm } from '@/hooks/use-dog-form';

/** Once the account has a dog, `SessionNavigator` replaces this screen with Home. */
export default function CreateDogScreen(): ReactNode {
  const { session } = useContainer();
  const { form, submitForm } = useDogForm(null);
  return (
    <TabPage
      overline="Welcome"
      title="Who’s your pup?"
      action={<Button compact variant="link" label="Sign out" onPress={session.signOut} />}
    >
      <DogForm control={form.control} onSubmit={submitForm} />
    </TabPage>
  );
}
