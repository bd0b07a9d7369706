import type { ReactNode } from 'react';

import { TabPage } from '@/components/ui/tab-page';

export default function SearchScreen(): ReactNode {
  return (
    <TabPage overline="Find a pup" title="Search">
      {null}
    </TabPage>
  );
}
