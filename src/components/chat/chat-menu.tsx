import { type ReactNode, useState } from 'react';

import { BlockSheet } from '@/components/blocks/block-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuAction, MenuSheet } from '@/components/ui/menu-sheet';
import type { ChatDog } from '@/data/chat-message';
import { openDogProfile, openReport } from '@/lib/navigation';

export function ChatMenu({ dog, isReadOnly }: { dog: ChatDog; isReadOnly: boolean }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'block' | null>(null);

  const reportAction: MenuAction = {
    label: 'Report',
    icon: 'flag-outline',
    onPress: () => openReport({ dog, subject: 'conversation', isBlocked: isReadOnly }),
  };
  const allActions: MenuAction[] = [
    { label: 'View profile', icon: 'paw-outline', onPress: () => openDogProfile(dog.id) },
    reportAction,
    { label: 'Block', icon: 'ban', destructive: true, onPress: () => setOpenSheet('block') },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        visible={openSheet === 'menu'}
        title={dog.name}
        actions={isReadOnly ? [reportAction] : allActions}
        onClose={() => setOpenSheet(null)}
      />
      <BlockSheet dog={dog} visible={openSheet === 'block'} onClose={() => setOpenSheet(null)} />
    </>
  );
}
