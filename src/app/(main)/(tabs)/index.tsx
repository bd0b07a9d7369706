import type { ReactNode } from 'react';

import { TabPage } from '@/components/ui/tab-page';

export default function HomeScreen(): ReactNode {
  return (
    <TabPage overline="Wagalong" title="Home" background="surface">
      {null}
    </TabPage>
  );
}
