import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { listPins } from '@/api/sdk.gen';
import type { Pin } from '@/api/types.gen';
import { deduplicatePins } from '@/data/pins';
import { useIsLive } from '@/hooks/use-is-live';
import { useIsOnline } from '@/hooks/use-is-online';
import { createPagedQuery } from '@/lib/pagination';
import { queryKeys } from '@/lib/query-keys';

const SUMMARY_REFETCH_INTERVAL_MS = 30_000;

type PinsStatus = 'live' | 'loading' | 'offline' | 'error';

export interface PinsResult {
  /** Empty unless `status` is `live`. */
  pins: Pin[];
  status: PinsStatus;
  query: UseInfiniteQueryResult<Pin[]>;
}

/** Polls while the screen is focused: no event reports a move, or a dog outside the Pack. */
export function usePins(refetchIntervalMs: number): PinsResult {
  const isOnline = useIsOnline();
  const isLive = useIsLive();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    ...createPagedQuery(queryKeys.mapPins, (cursor) => listPins({ query: { cursor } })),
    refetchInterval: isFocused && refetchIntervalMs,
  });
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isFocused) return;
    void queryClient.invalidateQueries({ queryKey: queryKeys.mapPins }, { cancelRefetch: false });
  }, [isFocused, queryClient]);

  if (!isOnline) return { pins: [], status: 'offline', query };
  if (query.isError) return { pins: [], status: 'error', query };
  if (!isLive || query.isPending) return { pins: [], status: 'loading', query };
  return { pins: deduplicatePins(query.data), status: 'live', query };
}

/** The dogs on the Map: Pack members first, then the nearest. */
export function useLivePins(): Pin[] {
  return usePins(SUMMARY_REFETCH_INTERVAL_MS).pins;
}
