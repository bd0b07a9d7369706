import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { LocationFix } from '@/data/position';
import { useContainer } from '@/hooks/use-container';
import { useActiveWag } from '@/hooks/use-wag';
import { queryKeys } from '@/lib/query-keys';
import { getFixIfPermitted, requestFix } from '@/store/current-fix';

/**
 * The owner's position on NAP: one fix each time the screen is shown, which stays in memory.
 * It never prompts for the permission. Null while this phone is tracking.
 */
export function useNapFix(): LocationFix | null {
  const { services } = useContainer();
  const isFocused = useIsFocused();
  const isTracking = useActiveWag()?.isStartedOnThisPhone ?? false;
  const { data: fix = null } = useQuery({
    queryKey: queryKeys.napFix,
    queryFn: () => getFixIfPermitted(services),
    enabled: isFocused && !isTracking,
    networkMode: 'always',
    staleTime: 0,
  });
  return isTracking ? null : fix;
}

/** For an explicit tap: prompts for the permission if it is missing. */
export function useRequestNapFix(): UseMutationResult<LocationFix | null, Error, void> {
  const { services, queryClient } = useContainer();
  return useMutation({
    mutationFn: () => requestFix(services),
    onSuccess: (fix) => queryClient.setQueryData(queryKeys.napFix, fix),
  });
}
