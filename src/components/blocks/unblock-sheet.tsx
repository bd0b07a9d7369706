import type { ReactNode } from 'react';

import type { DogSummary } from '@/api/types.gen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useUnblockDog } from '@/hooks/use-blocks';

type UnblockSheetProps = {
  /** The sheet is open while this is set. */
  dog: DogSummary | null;
  onClose: () => void;
};

export function UnblockSheet({ dog, onClose }: UnblockSheetProps): ReactNode {
  const unblockDog = useUnblockDog();
  return (
    <ConfirmSheet
      visible={dog !== null}
      title={`Unblock ${dog?.name}?`}
      message="They can find and message you again, and see you on the Map if you Wag for all nearby. They won’t rejoin your Pack."
      confirmLabel="Unblock"
      busy={unblockDog.isPending}
      onConfirm={() => dog && unblockDog.mutate(dog.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
