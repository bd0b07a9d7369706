import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AuthLink } from '@/components/auth/auth-link';
import { AuthPage } from '@/components/auth/auth-page';
import { CredentialsForm } from '@/components/auth/credentials-form';
import { InviteCodeField } from '@/components/invites/invite-code-field';

export default function SignUpScreen(): ReactNode {
  return (
    <AuthPage title="Join the fun" subtitle="Find playmates for your dog on Wagalong.">
      <CredentialsForm mode="sign-up">
        <InviteCodeField />
      </CredentialsForm>
      <AuthLink
        prompt="Wagalong is for adults. By joining, you agree to our"
        label="privacy and community rules"
        onPress={() => router.push('/privacy')}
      />
      <AuthLink
        prompt="Have an account?"
        label="Sign in"
        onPress={() => router.dismissTo('/sign-in')}
      />
    </AuthPage>
  );
}
