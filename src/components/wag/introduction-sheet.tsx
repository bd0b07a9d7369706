import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/ui/settings-row';
import { PermissionSheet } from '@/components/wag/permission-sheet';
import { useContainer } from '@/hooks/use-container';
import { useMe } from '@/hooks/use-me';

export function IntroductionSheet(): ReactNode {
  const { wag } = useContainer();
  const { dog, visibility } = useMe();

  return (
    <PermissionSheet
      name="introduction"
      title="Ready to Wag?"
      message={`WAG puts ${dog.name} on the map so friends can join.`}
      footnote="Next, your phone may ask to use your location."
      confirmLabel="Continue"
      cancelLabel="Not now"
      onAccept={wag.acceptIntroduction}
    >
      <SettingsRow
        icon="people"
        tone="success"
        label={
          visibility === 'pack' ? 'Only your Pack will see you' : 'Anyone within 10 km will see you'
        }
        subtitle="Choose who sees you in Settings."
      />
      <SettingsRow
        icon="navigate"
        tone="nap"
        label="It can continue in the background"
        subtitle="Even with your phone in your pocket. It stops on NAP, or after 2 hours."
      />
      <SettingsRow
        icon="battery-half"
        label="It can drain your battery"
        subtitle="Background GPS uses a lot of power, so switch to NAP when play is over."
      />
    </PermissionSheet>
  );
}
