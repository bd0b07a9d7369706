import type { ReactNode } from 'react';

import { TabPage } from '@/components/ui/tab-page';

export default function MapScreen(): ReactNode {
  return (
    <TabPage overline="Out now" title="Map">
      {null}
    </TabPage>
  );
}
