import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { type FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChatFooter } from '@/components/chat/chat-footer';
import { ChatMenu } from '@/components/chat/chat-menu';
import { ChatTitle } from '@/components/chat/chat-title';
import { Composer } from '@/components/chat/composer';
import { ConnectionNotice } from '@/components/chat/connection-notice';
import { EmptyThread } from '@/components/chat/empty-thread';
import { MessageList } from '@/components/chat/message-list';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StackPage } from '@/components/ui/stack-page';
import type { ThreadItem } from '@/data/chat-thread';
import { useChat } from '@/hooks/use-chat';
import { useTheme } from '@/hooks/use-theme';

export function ChatPage({ dogId }: { dogId: string }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const chat = useChat(dogId);
  const { dog, items, isUnavailable } = chat;
  const canSend = !chat.isReadOnly && !isUnavailable;

  if (isUnavailable && items.length === 0) return <UnavailableChatPage />;
  return (
    <StackPage
      title={dog ? <ChatTitle dog={dog} hasProfile={canSend} /> : 'Chat'}
      action={dog && !isUnavailable && <ChatMenu dog={dog} isReadOnly={chat.isReadOnly} />}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The open keyboard covers the home bar, so it may cover the footer's padding for it too.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.body, { borderColor: colors.border }]}
      >
        {canSend && <ConnectionNotice items={items} />}
        {dog && items.length > 0 ? (
          <MessageList listRef={listRef} chat={chat} dogName={dog.name} />
        ) : (
          <EmptyThread dog={dog} missingQuery={chat.missingQuery} />
        )}
        {dog && canSend && (
          <Composer
            receiver={dog}
            onSend={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        )}
        {!canSend && (
          <ChatFooter>
            <Banner
              tone="offline"
              icon="lock-closed-outline"
              message="This chat is read-only. No new messages can be sent."
            />
          </ChatFooter>
        )}
      </KeyboardAvoidingView>
    </StackPage>
  );
}

function UnavailableChatPage(): ReactNode {
  return (
    <StackPage title="Chat">
      <ScrollContent>
        <EmptyState title="This chat isn’t available" text="The pup may have left Wagalong.">
          <Button label="Go to Messages" onPress={() => router.dismissTo('/messages')} />
        </EmptyState>
      </ScrollContent>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, borderTopWidth: 1 },
});
