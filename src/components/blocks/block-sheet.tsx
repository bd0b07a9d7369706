import type { ReactNode } from 'react';

import type { DogSummary } from '@/api/types.gen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import type { SheetProps } from '@/components/ui/sheet';
import { useBlockDog } from '@/hooks/use-blocks';
import { openReport } from '@/lib/navigation';
import { showToast } from '@/store/toast-store';

type BlockTarget = Pick<DogSummary, 'id' | 'name'>;

type BlockSheetProps = Pick<SheetProps, 'visible' | 'onClose' | 'onClosed'> & {
  /** May be null while the sheet is not `visible`. */
  dog: BlockTarget | null;
  onBlocked?: () => void;
};

function offerReport(dog: BlockTarget): void {
  showToast({
    message: `${dog.name} is blocked.`,
    action: {
      label: 'Report',
      onPress: () => openReport({ dog, subject: 'profile', isBlocked: true }),
    },
  });
}

export function BlockSheet({ dog, onBlocked, ...sheetProps }: BlockSheetProps): ReactNode {
  const blockDog = useBlockDog();

  // Awaited, because the block's socket event can unmount this sheet before the response arrives,
  // and the callbacks of `mutate` would then not run.
  async function confirmBlock(): Promise<void> {
    if (dog === null) return;
    try {
      await blockDog.mutateAsync(dog.id);
    } catch {
      // The query client has shown the error, and the sheet stays open for another attempt.
      return;
    }
    sheetProps.onClose();
    onBlocked?.();
    offerReport(dog);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      destructive
      title={`Block ${dog?.name}?`}
      message={'We won’t tell their owner.\nYou can unblock in Settings.'}
      confirmLabel="Block"
      busy={blockDog.isPending}
      onConfirm={confirmBlock}
    >
      <SettingsGroup>
        <SettingsRow
          icon="eye-off"
          tone="danger"
          label="You won’t see each other"
          subtitle="No location, alerts, profile or posts."
        />
        <SettingsRow
          icon="paw"
          tone="danger"
          label="You won’t be in each other’s Pack"
          subtitle="Any Pack request is deleted too."
        />
        <SettingsRow
          icon="chatbubble"
          tone="danger"
          label="No new messages"
          subtitle="You can still read your old chat."
        />
      </SettingsGroup>
    </ConfirmSheet>
  );
}
