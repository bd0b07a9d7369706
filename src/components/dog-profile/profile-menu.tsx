import { type ReactNode, useState } from 'react';

import type { DogProfile } from '@/api/types.gen';
import { BlockSheet } from '@/components/blocks/block-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuAction, MenuSheet } from '@/components/ui/menu-sheet';
import { usePackActions } from '@/hooks/use-pack-actions';
import { navigateBack, openReport } from '@/lib/navigation';

/** A block makes `dog` null. The sheets stay mounted, so that they can finish closing. */
export function ProfileMenu({ dog }: { dog: DogProfile | null }): ReactNode {
  const { cancelRequest, removeMember } = usePackActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'remove' | 'block' | null>(null);
  const [isBlocked, setIsBlocked] = useState(false);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function confirmRemoval(): void {
    if (dog !== null) removeMember(dog);
    closeSheet();
  }

  function listActions(): MenuAction[] {
    if (dog === null) return [];
    const { relation, request_id: requestId } = dog;
    const actions: MenuAction[] = [];
    if (relation === 'member') {
      actions.push({
        label: 'Remove from Pack',
        icon: 'remove-circle-outline',
        onPress: () => setOpenSheet('remove'),
      });
    }
    if (relation === 'request_sent' && requestId !== null) {
      actions.push({
        label: 'Cancel request',
        icon: 'close-circle-outline',
        onPress: () => cancelRequest(dog, requestId),
      });
    }
    return [
      ...actions,
      {
        label: 'Report',
        icon: 'flag-outline',
        onPress: () => openReport({ dog, subject: 'profile' }),
      },
      { label: 'Block', icon: 'ban', destructive: true, onPress: () => setOpenSheet('block') },
    ];
  }

  return (
    <>
      {dog !== null && dog.relation !== 'self' && (
        <IconButton
          icon="ellipsis-horizontal"
          label="More options"
          onPress={() => setOpenSheet('menu')}
        />
      )}
      <MenuSheet
        visible={dog !== null && openSheet === 'menu'}
        title={dog?.name ?? ''}
        actions={listActions()}
        onClose={closeSheet}
      />
      <ConfirmSheet
        destructive
        visible={dog !== null && openSheet === 'remove'}
        title={`Remove ${dog?.name} from your Pack?`}
        message="You’ll leave each other’s Pack, and we won’t tell their owner. You can still message each other."
        confirmLabel="Remove"
        onConfirm={confirmRemoval}
        onClose={closeSheet}
      />
      <BlockSheet
        dog={dog}
        visible={dog !== null && openSheet === 'block'}
        onBlocked={() => setIsBlocked(true)}
        onClose={closeSheet}
        onClosed={isBlocked ? navigateBack : undefined}
      />
    </>
  );
}
