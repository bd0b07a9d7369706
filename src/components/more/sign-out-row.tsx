import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SettingsRow } from '@/components/ui/settings-row';
import { useContainer } from '@/hooks/use-container';
import { useSignOutWarnings } from '@/hooks/use-sign-out-warnings';

export function SignOutRow(): ReactNode {
  const { session } = useContainer();
  const warnings = useSignOutWarnings();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        hideChevron
        icon="log-out"
        tone="nap"
        label="Sign out"
        onPress={warnings.length > 0 ? () => setIsConfirming(true) : session.signOut}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title="Sign out now?"
        message={warnings.join('\n\n')}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={session.signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
