import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SettingsRow } from '@/components/ui/settings-row';
import { useDeleteAccount } from '@/hooks/use-account';
import { useMyDog } from '@/hooks/use-me';

export function DeleteAccountRow(): ReactNode {
  const dog = useMyDog();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        hideChevron
        icon="trash"
        tone="danger"
        label="Delete account"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title="Delete your account?"
        message={`This deletes your sign-in, ${dog.name}’s profile, your location, Pack, posts, photos, chats and notes. It can’t be undone.`}
        confirmLabel="Delete forever"
        cancelLabel="Keep my account"
        busy={deleteAccount.isPending}
        onConfirm={deleteAccount.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
