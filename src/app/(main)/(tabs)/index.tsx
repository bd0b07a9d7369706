import type { ReactNode } from 'react';

import { FlipPupBanner } from '@/components/flip-pup/flip-pup-banner';
import { OutNowRow } from '@/components/map/out-now-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TabPage } from '@/components/ui/tab-page';
import { WagStatusCard } from '@/components/wag/wag-status-card';
import { WagSwitch } from '@/components/wag/wag-switch';

export default function HomeScreen(): ReactNode {
  return (
    <TabPage overline="Wagalong" title="Home" background="surface" action={<WagSwitch />}>
      <ScrollContent>
        <WagStatusCard />
        <OutNowRow />
        <FlipPupBanner />
      </ScrollContent>
    </TabPage>
  );
}
