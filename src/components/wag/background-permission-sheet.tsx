import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { SettingsRow } from '@/components/ui/settings-row';
import { PermissionSheet } from '@/components/wag/permission-sheet';
import { useContainer } from '@/hooks/use-container';
import { showToast } from '@/store/toast-store';
import { WAG_MESSAGES } from '@/store/wag/messages';

const SYSTEM_OPTION_LABEL = Platform.OS === 'ios' ? 'Change to Always Allow' : 'Allow all the time';

export function BackgroundPermissionSheet(): ReactNode {
  const { wag } = useContainer();

  return (
    <PermissionSheet
      name="background-permission"
      title="Wag from your pocket?"
      message="Keep your pin moving with your phone away."
      footnote={`When your phone asks, choose “${SYSTEM_OPTION_LABEL}”.`}
      confirmLabel="Allow in the background"
      cancelLabel="Only while the app is open"
      onAccept={wag.requestBackgroundPermission}
      onDecline={() => showToast({ message: WAG_MESSAGES.foregroundOnly })}
    >
      <SettingsRow
        icon="walk"
        tone="success"
        label="Friends can catch you up"
        subtitle="Without it, your pin stops when you leave the app, and goes after 30 minutes."
      />
      <SettingsRow
        icon="moon"
        tone="nap"
        label="Never on NAP"
        subtitle="Tracking stops the moment you switch off."
      />
    </PermissionSheet>
  );
}
