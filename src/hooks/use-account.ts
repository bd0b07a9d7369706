import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount, setPassword } from '@/api/sdk.gen';
import type { PasswordInput } from '@/api/types.gen';
import { useContainer } from '@/hooks/use-container';
import { queryKeys } from '@/lib/query-keys';
import { showToast } from '@/store/toast-store';

export function useSetPassword(): UseMutationResult<unknown, Error, PasswordInput> {
  const { queryClient } = useContainer();
  return useMutation({
    mutationFn: (body) => setPassword({ body }),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.me });
      showToast({ message: 'Password saved. Any other phones have been signed out.' });
    },
    meta: { handlesError: true },
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const { session } = useContainer();
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: async () => {
      await session.endSession();
      showToast({ message: 'Your account has been deleted.' });
    },
  });
}
