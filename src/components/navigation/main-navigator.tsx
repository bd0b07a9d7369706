import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountRecoverySheet } from '@/components/auth/account-recovery-sheet';
import { WagSheets } from '@/components/wag/wag-sheets';
import { usePendingInviteRedemption } from '@/hooks/use-invites';
import { useNewMessageEvents } from '@/hooks/use-messages';
import { useNotifications } from '@/hooks/use-notifications';

/** Mounted for as long as an owner with a dog is signed in. App-wide hooks and sheets go here. */
export function MainNavigator(): ReactNode {
  useNotifications();
  useNewMessageEvents();
  usePendingInviteRedemption();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <AccountRecoverySheet />
      <WagSheets />
    </>
  );
}
