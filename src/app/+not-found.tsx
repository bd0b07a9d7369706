import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { CenteredPage } from '@/components/ui/centered-page';
import { EmptyState } from '@/components/ui/empty-state';
import { useStartRoute } from '@/hooks/use-start-route';

export default function NotFoundScreen(): ReactNode {
  const startRoute = useStartRoute();
  return (
    <CenteredPage>
      <EmptyState title="We lost the scent" text="That link doesn’t lead anywhere in Wagalong.">
        <Button label="Back to Wagalong" onPress={() => router.dismissTo(startRoute)} />
      </EmptyState>
    </CenteredPage>
  );
}
