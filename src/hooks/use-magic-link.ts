import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { sendMagicLink, verifySignInCode } from '@/api/sdk.gen';
import type { SignInCodeInput } from '@/api/types.gen';
import { useContainer } from '@/hooks/use-container';
import { showToast } from '@/store/toast-store';

/** Mails a link and a code to the given address, then opens the screen that takes the code. */
export function useSendMagicLink(
  purpose: 'sign-in' | 'new-password',
): UseMutationResult<unknown, Error, string> {
  const { accountRecovery } = useContainer();
  return useMutation({
    mutationFn: (email) => sendMagicLink({ body: { email } }),
    onSuccess: (_response, email) => {
      accountRecovery.setState({ isPasswordRequested: purpose === 'new-password' });
      router.push({ pathname: '/sign-in-code', params: { email } });
    },
  });
}

export function useResendMagicLink(email: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => sendMagicLink({ body: { email } }),
    onSuccess: () => showToast({ message: 'A new code is on its way.' }),
  });
}

export function useCodeSignIn(): UseMutationResult<void, Error, SignInCodeInput> {
  const { accountRecovery, session } = useContainer();
  return useMutation({
    mutationFn: async (body) => {
      const { data } = await verifySignInCode({ body });
      // Read first, because starting a session resets every account store.
      const { isPasswordRequested } = accountRecovery.getState();
      await session.signIn(data.token);
      if (data.was_account_reset) {
        accountRecovery.setState({ prompt: 'account-reset' });
      } else if (isPasswordRequested) {
        accountRecovery.setState({ prompt: 'new-password' });
      }
    },
    meta: { handlesError: true },
  });
}
