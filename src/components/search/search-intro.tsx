import type { ReactNode } from 'react';

import { FlipPupBanner } from '@/components/flip-pup/flip-pup-banner';
import { InviteFriendButton } from '@/components/invites/invite-friend-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';

export function SearchIntro(): ReactNode {
  return (
    <ScrollContent>
      <FlipPupBanner />
      <EmptyState
        title="Met a pup at the park?"
        text="Type 2 or more letters of their name. If they’re not here yet, invite their owner."
      >
        <InviteFriendButton variant="secondary" />
      </EmptyState>
    </ScrollContent>
  );
}
