import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useMe } from '@/hooks/use-me';

export function AccountSettings(): ReactNode {
  const me = useMe();
  return (
    <SettingsGroup title="Account">
      <SettingsRow
        icon="key"
        label={me.has_password ? 'Change password' : 'Set a password'}
        subtitle={me.email}
        onPress={() => router.push('/password')}
      />
    </SettingsGroup>
  );
}
