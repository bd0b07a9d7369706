import { type ReactNode, useState } from 'react';

import type { DogSummary } from '@/api/types.gen';
import { BlockedDogRow } from '@/components/blocks/blocked-dog-row';
import { UnblockSheet } from '@/components/blocks/unblock-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { StackPage } from '@/components/ui/stack-page';
import { useBlockedDogs } from '@/hooks/use-blocks';

export default function BlockedDogsScreen(): ReactNode {
  const query = useBlockedDogs();
  const [dogToUnblock, setDogToUnblock] = useState<DogSummary | null>(null);

  return (
    <StackPage title="Blocked dogs">
      <GroupedList
        query={query}
        description="You and these dogs are hidden from each other. We haven’t told their owners."
        renderRow={(dog) => <BlockedDogRow dog={dog} onUnblock={() => setDogToUnblock(dog)} />}
        emptyState={
          <EmptyState
            pose="wag"
            title="No blocked dogs"
            text="To block a dog, use the menu on its profile, or swipe left on it in your Pack."
          />
        }
      />
      <UnblockSheet dog={dogToUnblock} onClose={() => setDogToUnblock(null)} />
    </StackPage>
  );
}
