import type { ReactNode } from 'react';

import { FlipPupButton } from '@/components/flip-pup/flip-pup-button';
import { DogCardRow } from '@/components/pack/dog-card-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { StackPage } from '@/components/ui/stack-page';
import { usePackActions } from '@/hooks/use-pack-actions';
import { usePackRequests } from '@/hooks/use-pack-requests';

export default function SentRequestsScreen(): ReactNode {
  const query = usePackRequests('outgoing');
  const { cancelRequest } = usePackActions();

  return (
    <StackPage title="Sent requests">
      <GroupedList
        query={query}
        description="They join your Pack once their owners accept."
        renderRow={({ id, dog }) => (
          <DogCardRow dog={dog}>
            <Button
              compact
              variant="secondary"
              label="Cancel"
              aria-label={`Cancel request to ${dog.name}`}
              onPress={() => cancelRequest(dog, id)}
            />
          </DogCardRow>
        )}
        emptyState={
          <EmptyState title="No requests waiting" text="Pups you invite to your Pack appear here.">
            <FlipPupButton />
          </EmptyState>
        }
      />
    </StackPage>
  );
}
