import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useContainer } from '@/hooks/use-container';

const PROMPT_TEXTS = {
  'new-password': {
    title: 'You’re back in',
    message: 'Would you like to choose a new password now?',
    cancelLabel: 'Not now',
  },
  'account-reset': {
    title: 'We’ve secured your account',
    message:
      'This is your first sign-in by email. In case someone else used your address, we’ve removed the old password, signed out other phones and switched to NAP and Pack only. Please check that you know everyone in your Pack.',
    cancelLabel: 'Review my Pack',
  },
};

export function AccountRecoverySheet(): ReactNode {
  const { accountRecovery } = useContainer();
  const prompt = useStore(accountRecovery, (state) => state.prompt);

  function closeSheet(): void {
    accountRecovery.setState({ prompt: null });
    if (prompt === 'account-reset') router.navigate('/pack');
  }

  function openPasswordScreen(): void {
    closeSheet();
    router.push({ pathname: '/password', params: { isVerified: 'true' } });
  }

  return (
    <ConfirmSheet
      {...PROMPT_TEXTS[prompt ?? 'new-password']}
      visible={prompt !== null}
      confirmLabel="Set a new password"
      onConfirm={openPasswordScreen}
      onClose={closeSheet}
    />
  );
}
