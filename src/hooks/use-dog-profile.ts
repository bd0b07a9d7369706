import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDog } from '@/api/sdk.gen';
import type { DogProfile } from '@/api/types.gen';
import { useMyDog } from '@/hooks/use-me';
import { parseError } from '@/lib/api-error';
import { queryKeys } from '@/lib/query-keys';

async function fetchDogProfile(dogId: string): Promise<DogProfile | null> {
  try {
    return (await getDog({ path: { dog_id: dogId } })).data;
  } catch (error) {
    // As an error, it would leave the cached profile on screen.
    if (parseError(error).code === 'dog_not_found') return null;
    throw error;
  }
}

/** The data is null for a dog that is deleted, suspended, or blocked in either direction. */
export function useDogProfile(dogId: string): UseQueryResult<DogProfile | null> {
  const myDog = useMyDog();
  const myProfile: DogProfile = {
    ...myDog,
    relation: 'self',
    request_id: null,
    distance_km: null,
    is_wagging: false,
  };
  return useQuery({
    queryKey: [...queryKeys.dog, dogId],
    queryFn: () => fetchDogProfile(dogId),
    placeholderData: dogId === myDog.id ? myProfile : undefined,
  });
}
