import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatPage } from '@/components/chat/chat-page';

export default function ChatScreen(): ReactNode {
  const { dogId } = useLocalSearchParams<{ dogId: string }>();
  return <ChatPage key={dogId} dogId={dogId} />;
}
