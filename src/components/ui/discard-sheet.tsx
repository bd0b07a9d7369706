import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { DiscardGuard } from '@/hooks/use-discard-guard';

type DiscardSheetProps = { guard: DiscardGuard; title?: string };

export function DiscardSheet({
  guard,
  title = 'Discard your changes?',
}: DiscardSheetProps): ReactNode {
  const [isConfirmed, setIsConfirmed] = useState(false);

  // The screen is removed only after its modal has gone, which iOS requires.
  function handleClosed(): void {
    if (isConfirmed) guard.resumeNavigation();
  }

  return (
    <ConfirmSheet
      destructive
      visible={guard.isBlocking && !isConfirmed}
      title={title}
      message="If you leave now, what you’ve added won’t be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => setIsConfirmed(true)}
      onClose={guard.cancelNavigation}
      onClosed={handleClosed}
    />
  );
}
