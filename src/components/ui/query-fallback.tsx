import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/lib/error-messages';

type QueryFallbackProps = {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => unknown };
  skeleton?: ReactNode;
};

/** The loading, error or offline state of a query without data, for use inside a list or page. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        pose="nap"
        title="You’re offline"
        text="Check your connection. This will load as soon as you’re back."
      />
    );
  }
  if (query.error) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
  }
  return skeleton ?? <SkeletonRows />;
}
