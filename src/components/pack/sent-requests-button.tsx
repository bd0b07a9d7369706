import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { formatLoadedCount } from '@/data/text';
import { usePackRequests } from '@/hooks/use-pack-requests';

/** Renders nothing while no sent request awaits an answer. */
export function SentRequestsButton(): ReactNode {
  const { data: requests = [], hasNextPage } = usePackRequests('outgoing');
  if (requests.length === 0) return null;
  return (
    <Button
      compact
      variant="secondary"
      label={`Sent requests · ${formatLoadedCount(requests.length, hasNextPage)}`}
      onPress={() => router.navigate('/sent-requests')}
    />
  );
}
