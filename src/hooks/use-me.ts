import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { getMe } from '@/api/sdk.gen';
import type { DogDetails, Me } from '@/api/types.gen';
import type { CachedHomeArea } from '@/data/home-area';
import { useSessionStatus } from '@/hooks/use-session';
import { queryKeys } from '@/lib/query-keys';

export type CachedMe = Omit<Me, 'home_area'> & { home_area: CachedHomeArea | null };
type MeWithDog = CachedMe & { dog: DogDetails };

export const MeContext = createContext<MeWithDog | null>(null);

/** For routes outside `(main)`, where the account may not be loaded and may have no dog. */
export function useMeQuery(): UseQueryResult<CachedMe> {
  const status = useSessionStatus();
  return useQuery({
    queryKey: queryKeys.me,
    queryFn: async () => (await getMe()).data,
    enabled: status === 'signed-in',
  });
}

/** The signed-in account. Inside `(main)` it is always loaded. */
export function useMe(): MeWithDog {
  const me = use(MeContext);
  if (me === null) throw new Error('useMe requires a route inside the (main) group');
  return me;
}

export function useMyDog(): DogDetails {
  return useMe().dog;
}
