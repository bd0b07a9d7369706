import type { ReactNode } from 'react';

import { HomeFeed } from '@/components/home/home-feed';
import { TabPage } from '@/components/ui/tab-page';
import { WagSwitch } from '@/components/wag/wag-switch';

export default function HomeScreen(): ReactNode {
  return (
    <TabPage overline="Wagalong" title="Home" background="surface" action={<WagSwitch />}>
      <HomeFeed />
    </TabPage>
  );
}
