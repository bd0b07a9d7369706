import type { ReactNode } from 'react';

import { StackPage } from '@/components/ui/stack-page';

export default function ChatScreen(): ReactNode {
  return <StackPage title="Chat">{null}</StackPage>;
}
