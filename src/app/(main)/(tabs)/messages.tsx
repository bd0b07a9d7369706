import type { ReactNode } from 'react';

import { ConversationList } from '@/components/chat/conversation-list';
import { TabPage } from '@/components/ui/tab-page';
import { WagSwitch } from '@/components/wag/wag-switch';

export default function MessagesScreen(): ReactNode {
  return (
    <TabPage overline="Plan some play" title="Messages" action={<WagSwitch />}>
      <ConversationList />
    </TabPage>
  );
}
