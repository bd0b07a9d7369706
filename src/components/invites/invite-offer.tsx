import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useInviter, useRedeemInvite } from '@/hooks/use-invites';
import { useMeQuery } from '@/hooks/use-me';
import { parseError } from '@/lib/api-error';
import { getErrorMessage } from '@/lib/error-messages';

/** Asks an owner who already has a dog, because opening a link must not send a request by itself. */
export function InviteOffer({ code }: { code: string }): ReactNode {
  const query = useInviter(code);
  const { data: me } = useMeQuery();
  const redeemInvite = useRedeemInvite();
  const { data: inviter, error } = query;

  if (error !== null && !parseError(error).isTransient) {
    return (
      <EmptyState title="This invite doesn’t work" text={getErrorMessage(error)}>
        <Button icon="search" label="Search by name" onPress={() => router.dismissTo('/search')} />
      </EmptyState>
    );
  }

  if (!inviter) {
    return <QueryFallback query={query} skeleton={<EmptyState title="Opening your invite…" />} />;
  }

  if (inviter.dog_id === me?.dog?.id) {
    return (
      <EmptyState
        pose="wag"
        title="This is your own invite"
        text="It’s ready for your friend. When they join, you’ll get their Pack request in Messages."
      >
        <Button label="Back to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      pose="wag"
      title={`${inviter.dog_name} wants to play!`}
      text="Send a Pack request. Once it’s accepted, you’ll see each other when you’re Wagging."
    >
      <Button
        icon="paw"
        label="Send Pack request"
        busy={redeemInvite.isPending}
        onPress={() => redeemInvite.mutate(code, { onSuccess: () => router.dismissTo('/pack') })}
      />
    </EmptyState>
  );
}
