import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MessageSkeletons } from '@/components/chat/message-skeletons';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useContentPadding } from '@/components/ui/use-content-padding';
import type { Chat } from '@/hooks/use-chat';
import { useIsOnline } from '@/hooks/use-is-online';

export function EmptyThread({ dog, missingQuery }: Pick<Chat, 'dog' | 'missingQuery'>): ReactNode {
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const isOnline = useIsOnline();
  const canWriteOffline = !isOnline && dog !== null;

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingHorizontal }, !dog && { paddingBottom }]}
    >
      {missingQuery && !canWriteOffline ? (
        <QueryFallback query={missingQuery} skeleton={<MessageSkeletons />} />
      ) : (
        <EmptyState
          pose="wag"
          title={`Say hi to ${dog?.name}`}
          text="Plan a walk, or swap tips on food and daycare."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end' },
});
