import type { ReactNode } from 'react';

import { TabPage } from '@/components/ui/tab-page';

export default function PackScreen(): ReactNode {
  return (
    <TabPage overline="Your friends" title="Pack">
      {null}
    </TabPage>
  );
}
