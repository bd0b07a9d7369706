import type { ReactNode } from 'react';

import { PackRequestsSection } from '@/components/pack/pack-requests-section';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TabPage } from '@/components/ui/tab-page';
import { WagSwitch } from '@/components/wag/wag-switch';

export default function MessagesScreen(): ReactNode {
  return (
    <TabPage overline="Plan some play" title="Messages" action={<WagSwitch />}>
      <ScrollContent>
        <PackRequestsSection />
      </ScrollContent>
    </TabPage>
  );
}
