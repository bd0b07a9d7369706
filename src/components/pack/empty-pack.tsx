import type { ReactNode } from 'react';

import { FlipPupButton } from '@/components/flip-pup/flip-pup-button';
import { SentRequestsButton } from '@/components/pack/sent-requests-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useMyDog } from '@/hooks/use-me';

export function EmptyPack(): ReactNode {
  const dog = useMyDog();
  return (
    <ScrollContent>
      <EmptyState
        title="No Pack members yet"
        text={`Find playmates for ${dog.name}, and see here when they’re out to play.`}
      >
        <FlipPupButton />
        <SentRequestsButton />
      </EmptyState>
    </ScrollContent>
  );
}
