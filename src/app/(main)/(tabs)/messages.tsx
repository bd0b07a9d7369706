import type { ReactNode } from 'react';

import { TabPage } from '@/components/ui/tab-page';

export default function MessagesScreen(): ReactNode {
  return (
    <TabPage overline="Plan some play" title="Messages">
      {null}
    </TabPage>
  );
}
