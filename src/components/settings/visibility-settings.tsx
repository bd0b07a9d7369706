import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useMe } from '@/hooks/use-me';
import { useSaveSettings } from '@/hooks/use-save-settings';

/** Not optimistic: the check mark shows only a visibility that the server has stored. */
export function VisibilitySettings(): ReactNode {
  const { visibility, dog } = useMe();
  const saveSettings = useSaveSettings();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const pendingVisibility = saveSettings.isPending ? saveSettings.variables.visibility : undefined;

  return (
    <>
      <SettingsGroup title="Location visibility" role="radiogroup">
        <SettingsRow
          icon="earth"
          label="All nearby"
          subtitle="Anyone within 10 km while you Wag"
          checked={visibility === 'all'}
          busy={pendingVisibility === 'all'}
          onPress={() => setIsConfirming(visibility !== 'all')}
        />
        <SettingsRow
          icon="paw"
          label="Pack only"
          subtitle="Just your Pack while you Wag"
          checked={visibility === 'pack'}
          busy={pendingVisibility === 'pack'}
          onPress={() => saveSettings.mutate({ visibility: 'pack' })}
        />
      </SettingsGroup>
      <ConfirmSheet
        visible={isConfirming}
        title="Share with everyone nearby?"
        message={`While ${dog.name} is Wagging, strangers within 10 km will see your exact position. Switch to NAP before you head home.`}
        confirmLabel="Share with all nearby"
        cancelLabel="Keep Pack only"
        busy={pendingVisibility === 'all'}
        onConfirm={() => saveSettings.mutate({ visibility: 'all' }, { onSettled: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
