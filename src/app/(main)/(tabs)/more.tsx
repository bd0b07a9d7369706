import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ScrollContent } from '@/components/ui/scroll-content';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { TabPage } from '@/components/ui/tab-page';
import { useContainer } from '@/hooks/use-container';

export default function MoreScreen(): ReactNode {
  const { session } = useContainer();
  return (
    <TabPage overline="You and your dog" title="More">
      <ScrollContent>
        <SettingsGroup>
          <SettingsRow icon="paw" label="My dog" onPress={() => router.push('/edit-dog')} />
          <SettingsRow hideChevron icon="log-out" label="Sign out" onPress={session.signOut} />
        </SettingsGroup>
      </ScrollContent>
    </TabPage>
  );
}
