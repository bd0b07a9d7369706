import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AuthLink } from '@/components/auth/auth-link';
import { AuthPage } from '@/components/auth/auth-page';
import { CredentialsForm } from '@/components/auth/credentials-form';

export default function SignInScreen(): ReactNode {
  return (
    <AuthPage title="Wagalong" titleVariant="wordmark" subtitle="See who’s out to play.">
      <CredentialsForm mode="sign-in" />
      <AuthLink
        prompt="New here?"
        label="Create an account"
        onPress={() => router.navigate('/sign-up')}
      />
    </AuthPage>
  );
}
