import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import type { ChatDog } from '@/data/chat-message';
import { openChat } from '@/lib/navigation';

export function OpenChatButton({ dog }: { dog: ChatDog }): ReactNode {
  return (
    <IconButton
      variant="tinted"
      icon="chatbubble-outline"
      label={`Message ${dog.name}`}
      onPress={() => openChat(dog.id)}
    />
  );
}
