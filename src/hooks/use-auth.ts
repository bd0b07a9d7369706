import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getMe, signIn, signUp } from '@/api/sdk.gen';
import type { SignInInput } from '@/api/types.gen';
import { useContainer } from '@/hooks/use-container';
import { getErrorMessage } from '@/lib/error-messages';
import { showToast } from '@/store/toast-store';

export type PasswordAuthMode = 'sign-in' | 'sign-up';

export function usePasswordAuth(
  mode: PasswordAuthMode,
): UseMutationResult<void, Error, SignInInput> {
  const { session } = useContainer();
  return useMutation({
    mutationFn: async ({ email, password }) => {
      const requestToken = mode === 'sign-in' ? signIn : signUp;
      const { data } = await requestToken({ body: { email: email.trim(), password } });
      await session.signIn(data.token);
    },
    meta: { handlesError: true },
  });
}

/** Leaves the suspended screen when the team has restored the account. */
export function useCheckSuspension(): UseMutationResult<unknown, Error, void> {
  const { session } = useContainer();
  return useMutation({
    mutationFn: () => getMe(),
    onSuccess: () => session.setSuspended(false),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
    meta: { handlesError: true },
  });
}
