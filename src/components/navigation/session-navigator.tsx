import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CenteredPage } from '@/components/ui/centered-page';
import { ErrorState } from '@/components/ui/error-state';
import { useContainer } from '@/hooks/use-container';
import { useSessionStatus } from '@/hooks/use-session';
import { useStartRoute } from '@/hooks/use-start-route';

/** A route that is not listed here is open in every state, as a link from outside must be. */
export function SessionNavigator(): ReactNode {
  const { session } = useContainer();
  const status = useSessionStatus();
  const startRoute = useStartRoute();

  if (status === 'unreadable') {
    return (
      <CenteredPage>
        <ErrorState
          title="We couldn’t open your account"
          message="Make sure your phone is unlocked, then try again."
          onRetry={session.restoreSession}
        />
      </CenteredPage>
    );
  }

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={startRoute === '/'}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={startRoute === '/create-dog'}>
        <Stack.Screen name="create-dog" />
      </Stack.Protected>
      <Stack.Protected guard={startRoute === '/sign-in'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
      <Stack.Protected guard={startRoute === '/suspended'}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
    </Stack>
  );
}
