import { type QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { removeHomeArea, setHomeArea } from '@/api/sdk.gen';
import { roundToHomeArea } from '@/data/home-area';
import type { Coordinates } from '@/data/position';
import { useContainer } from '@/hooks/use-container';
import type { CachedMe } from '@/hooks/use-me';
import { queryKeys } from '@/lib/query-keys';
import { getFixIfPermitted, requestFix } from '@/store/current-fix';
import { showToast } from '@/store/toast-store';

/** Saves `homeArea`, or removes it when null. Every distance and nearby list depends on it. */
export async function saveHomeArea(
  queryClient: QueryClient,
  homeArea: Coordinates | null,
): Promise<void> {
  await (homeArea ? setHomeArea({ body: roundToHomeArea(homeArea) }) : removeHomeArea());
  queryClient.setQueryData<CachedMe>(queryKeys.me, (me) => me && { ...me, home_area: homeArea });
  void queryClient.resetQueries({ queryKey: queryKeys.deck });
  void queryClient.invalidateQueries();
}

export function useSaveHomeArea(): UseMutationResult<void, Error, Coordinates | null> {
  const { queryClient } = useContainer();
  return useMutation({
    mutationFn: (homeArea) => saveHomeArea(queryClient, homeArea),
    onSuccess: (_result, homeArea) =>
      showToast({ message: homeArea ? 'Home area saved.' : 'Home area removed.' }),
  });
}

/** Asks for permission. Resolves to the current area, or to null after a toast that says why. */
export function useLocateHomeArea(): UseMutationResult<Coordinates | null, Error, void> {
  const { services } = useContainer();
  return useMutation({
    mutationFn: async () => {
      const fix = await requestFix(services);
      return fix && roundToHomeArea(fix);
    },
  });
}

/** Never prompts. Resolves to the given area, else to the current one if permitted, else to null. */
export function useFindMapCenter(): UseMutationResult<
  Coordinates | null,
  Error,
  Coordinates | null
> {
  const { services } = useContainer();
  return useMutation({
    mutationFn: async (homeArea) => {
      if (homeArea) return homeArea;
      const fix = await getFixIfPermitted(services);
      return fix && roundToHomeArea(fix);
    },
  });
}
