import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InviteOffer } from '@/components/invites/invite-offer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StackPage } from '@/components/ui/stack-page';
import { parseInviteCode } from '@/data/invite-code';
import { useContainer } from '@/hooks/use-container';
import { useStartRoute } from '@/hooks/use-start-route';

/** Without a dog, the code is saved for later and the owner continues to sign up. */
export default function InviteScreen(): ReactNode {
  const code = parseInviteCode(useLocalSearchParams<{ code: string }>().code);
  const { pendingInvite } = useContainer();
  const startRoute = useStartRoute();

  useFocusEffect(() => {
    if (startRoute === '/') return;
    pendingInvite.setState({ text: code });
    router.dismissTo(startRoute === '/sign-in' ? '/sign-up' : startRoute);
  });

  if (startRoute !== '/') return null;
  return (
    <StackPage title="Invite">
      <ScrollContent>
        <InviteOffer code={code} />
      </ScrollContent>
    </StackPage>
  );
}
