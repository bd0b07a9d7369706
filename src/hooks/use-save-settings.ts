import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { updateMe } from '@/api/sdk.gen';
import type { Me } from '@/api/types.gen';
import { queryKeys } from '@/lib/query-keys';

type SettingsChange = Partial<Pick<Me, 'visibility' | 'alert_scope' | 'alert_radius_km'>>;

/** The cached account changes only to what the server has stored. */
export function useSaveSettings(): UseMutationResult<Me, Error, SettingsChange> {
  const queryClient = useQueryClient();
  return useMutation({
    // Saves run one at a time, so the last choice is the one that is stored.
    scope: { id: 'settings' },
    mutationFn: async (body) => (await updateMe({ body })).data,
    onSuccess: async (me) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      queryClient.setQueryData(queryKeys.me, me);
    },
    // The server may have stored a change whose response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });
}
