import { type QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { removeHomeArea, setHomeArea } from '@/api/sdk.gen';
import { roundToHomeArea } from '@/data/home-area';
import type { Coordinates } from '@/data/position';
import { useContainer } from '@/hooks/use-container';
import type { CachedMe } from '@/hooks/use-me';
import { queryKeys } from '@/lib/query-keys';
import type { Services } from '@/lib/services';
import { showSettingsToast, showToast } from '@/store/toast-store';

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

async function locateHomeArea({ location, system }: Services): Promise<Coordinates | null> {
  const { foreground } = await location.requestForegroundPermission();
  if (foreground !== 'granted') {
    showSettingsToast(system, 'Allow location access to use where you are now.');
    return null;
  }
  if (!(await location.isEnabled())) {
    showToast({ message: 'Location is switched off on your phone. Switch it on and try again.' });
    return null;
  }
  const fix = await location.getCurrentFix();
  if (fix === null) showToast({ message: 'We couldn’t find where you are. Please try again.' });
  return fix && roundToHomeArea(fix);
}

/** Asks for permission. Resolves to the current area, or to null after a toast that says why. */
export function useLocateHomeArea(): UseMutationResult<Coordinates | null, Error, void> {
  const { services } = useContainer();
  return useMutation({ mutationFn: () => locateHomeArea(services) });
}

/** Never prompts. Resolves to the given area, else to the current one if permitted, else to null. */
export function useFindMapCenter(): UseMutationResult<
  Coordinates | null,
  Error,
  Coordinates | null
> {
  const { location } = useContainer().services;
  return useMutation({
    mutationFn: async (homeArea) => {
      if (homeArea) return homeArea;
      const { foreground } = await location.getPermission();
      const canLocate = foreground === 'granted' && (await location.isEnabled());
      const fix = canLocate ? await location.getCurrentFix() : null;
      return fix && roundToHomeArea(fix);
    },
  });
}
