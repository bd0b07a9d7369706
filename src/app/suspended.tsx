import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { CenteredPage } from '@/components/ui/centered-page';
import { EmptyState } from '@/components/ui/empty-state';
import { useCheckSuspension } from '@/hooks/use-auth';
import { useContainer } from '@/hooks/use-container';

export default function SuspendedScreen(): ReactNode {
  const { session } = useContainer();
  const checkSuspension = useCheckSuspension();
  return (
    <CenteredPage>
      <EmptyState
        pose="nap"
        title="Your account is suspended"
        text="The Wagalong team has paused this account under the community rules. Your dog and your location are hidden from everyone."
      >
        <Button
          label="Check again"
          busy={checkSuspension.isPending}
          onPress={checkSuspension.mutate}
        />
        <Button label="Sign out" variant="secondary" onPress={session.signOut} />
      </EmptyState>
    </CenteredPage>
  );
}
