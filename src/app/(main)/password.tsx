import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PasswordForm } from '@/components/auth/password-form';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StackPage } from '@/components/ui/stack-page';
import { useSendMagicLink } from '@/hooks/use-magic-link';
import { useMe } from '@/hooks/use-me';

export default function PasswordScreen(): ReactNode {
  const me = useMe();
  const isVerified = useLocalSearchParams<{ isVerified?: string }>().isVerified === 'true';
  const recoveryMail = useSendMagicLink('new-password');
  const mailButtonProps = {
    busy: recoveryMail.isPending,
    onPress: () => recoveryMail.mutate(me.email),
  };

  return (
    <StackPage title="Password">
      <ScrollContent>
        {me.has_password || isVerified ? (
          <>
            <AppText color="textSecondary">
              Choose a new password for {me.email}. Saving it signs out your other phones.
            </AppText>
            <PasswordForm
              needsCurrentPassword={!isVerified}
              onVerificationExpired={() => router.setParams({ isVerified: 'false' })}
            />
            {!isVerified && <Button variant="link" label="Forgot password?" {...mailButtonProps} />}
          </>
        ) : (
          <EmptyState
            title="First, let’s check it’s you"
            text={`We’ll send a code to ${me.email}. Then you can choose a password.`}
          >
            <Button icon="mail-outline" label="Email me a code" {...mailButtonProps} />
          </EmptyState>
        )}
      </ScrollContent>
    </StackPage>
  );
}
