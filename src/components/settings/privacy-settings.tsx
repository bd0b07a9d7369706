import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { formatLoadedCount } from '@/data/text';
import { useBlockedDogs } from '@/hooks/use-blocks';
import { useMe } from '@/hooks/use-me';
import { openHomeArea } from '@/lib/navigation';

function formatBlockedCount(count: number, hasNextPage: boolean): string {
  return count === 0 ? 'No one is blocked' : `${formatLoadedCount(count, hasNextPage)} blocked`;
}

export function PrivacySettings(): ReactNode {
  const hasHomeArea = useMe().home_area !== null;
  const { data: blockedDogs, hasNextPage } = useBlockedDogs();

  return (
    <SettingsGroup title="Privacy">
      <SettingsRow
        icon="home"
        label={hasHomeArea ? 'Home area' : 'Set a home area'}
        subtitle={
          hasHomeArea
            ? 'Decides who’s nearby while you nap'
            : 'To see nearby pups and get their alerts'
        }
        onPress={openHomeArea}
      />
      <SettingsRow
        icon="ban"
        tone="danger"
        label="Blocked dogs"
        subtitle={blockedDogs && formatBlockedCount(blockedDogs.length, hasNextPage)}
        onPress={() => router.push('/blocked-dogs')}
      />
    </SettingsGroup>
  );
}
