import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuthLink } from '@/components/auth/auth-link';
import { AuthPage } from '@/components/auth/auth-page';
import { SignInCodeForm } from '@/components/auth/sign-in-code-form';
import { Banner } from '@/components/ui/banner';
import { useStartRoute } from '@/hooks/use-start-route';

export default function SignInCodeScreen(): ReactNode {
  const { email, code = '' } = useLocalSearchParams<{ email?: string; code?: string }>();
  const startRoute = useStartRoute();

  if (!email) return <Redirect href={startRoute} />;
  return (
    <AuthPage
      title={code ? 'Almost there' : 'Check your email'}
      subtitle={code ? `Continue as ${email}` : `We’ve sent a link and a code to ${email}`}
    >
      {startRoute === '/' && (
        <Banner message="Continuing signs this phone out first. That switches to NAP and discards anything unsent." />
      )}
      <SignInCodeForm email={email} linkCode={code} />
      <AuthLink
        prompt="Not your email?"
        label="Go back"
        onPress={() => router.dismissTo(startRoute)}
      />
    </AuthPage>
  );
}
