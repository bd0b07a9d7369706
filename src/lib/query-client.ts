import { MutationCache, QueryClient } from '@tanstack/react-query';

import { parseError } from '@/lib/api-error';

declare module '@tanstack/react-query' {
  interface Register {
    /** `handlesError`: the caller reports the failure itself, so no toast is shown. */
    mutationMeta: { handlesError?: boolean };
  }
}

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(reportMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (mutation.meta?.handlesError || parseError(error).isSessionError) return;
        reportMutationError(error);
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && parseError(error).isTransient,
      },
      // An offline mutation fails at once and is never replayed. Use an outbox to send later.
      mutations: { networkMode: 'always' },
    },
  });
}
