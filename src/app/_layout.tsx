import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { AppProviders } from '@/components/navigation/app-providers';
import { SessionNavigator } from '@/components/navigation/session-navigator';
import { CenteredPage } from '@/components/ui/centered-page';
import { ErrorState } from '@/components/ui/error-state';
import { ToastHost } from '@/components/ui/toast-host';
import { fontSources } from '@/constants/theme';
import { useSessionRecovery, useSessionStatus } from '@/hooks/use-session';

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const status = useSessionStatus();
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'restoring';
  useSessionRecovery();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <StatusBar style="auto" />
      <SessionNavigator />
      <ToastHost />
    </AppProviders>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <CenteredPage>
      <ErrorState
        title="We dropped the ball"
        message="Something went wrong on this screen. Please try again."
        onRetry={retry}
      />
    </CenteredPage>
  );
}
