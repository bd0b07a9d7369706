import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useShareInvite } from '@/hooks/use-invites';

type InviteFriendButtonProps = { variant?: 'primary' | 'secondary' | 'link' };

export function InviteFriendButton({ variant }: InviteFriendButtonProps): ReactNode {
  const shareInvite = useShareInvite();
  return (
    <Button
      label="Invite a friend"
      icon="share-outline"
      variant={variant}
      busy={shareInvite.isPending}
      onPress={shareInvite.mutate}
    />
  );
}
