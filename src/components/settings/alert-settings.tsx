import type { ReactNode } from 'react';

import type { AlertRadiusKm, AlertScope } from '@/api/types.gen';
import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useMe } from '@/hooks/use-me';
import {
  useHasNotificationPermission,
  useRequestNotificationPermission,
} from '@/hooks/use-notification-permission';
import { useSaveSettings } from '@/hooks/use-save-settings';

const SCOPE_OPTIONS: ChipOption<AlertScope>[] = [
  { value: 'all', label: 'All nearby' },
  { value: 'pack', label: 'Pack only' },
  { value: 'off', label: 'Off' },
];

const RADII_KM: AlertRadiusKm[] = [1, 3, 5, 10];
const RADIUS_OPTIONS = RADII_KM.map((value) => ({ value, label: `${value} km` }));

/** A chip shows the owner's choice while it is being saved, and reverts if the save fails. */
export function AlertSettings(): ReactNode {
  const me = useMe();
  const saveScope = useSaveSettings();
  const saveRadius = useSaveSettings();
  const hasPermission = useHasNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const { alert_scope: scope } = saveScope.isPending ? saveScope.variables : me;
  const { alert_radius_km: radiusKm } = saveRadius.isPending ? saveRadius.variables : me;

  return (
    <SettingsGroup title="Wag alerts">
      {hasPermission === false && (
        <SettingsRow
          icon="notifications-off"
          tone="danger"
          label="Phone notifications are off"
          subtitle="Alerts only show inside Wagalong. Tap to turn them on."
          onPress={requestPermission.mutate}
        />
      )}
      <SettingsRow icon="notifications" label="Alert me about" subtitle="When a dog starts Wagging">
        <ChipGroup
          hideLabel
          label="Alert me about"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={(value) => saveScope.mutate({ alert_scope: value })}
        />
      </SettingsRow>
      <SettingsRow icon="radio-outline" label="Alert radius" subtitle="How close they need to be">
        <ChipGroup
          hideLabel
          label="Alert radius"
          options={RADIUS_OPTIONS}
          value={radiusKm}
          onChange={(value) => saveRadius.mutate({ alert_radius_km: value })}
        />
      </SettingsRow>
    </SettingsGroup>
  );
}
