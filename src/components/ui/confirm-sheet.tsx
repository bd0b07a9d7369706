import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet, type SheetProps } from '@/components/ui/sheet';

type ConfirmSheetProps = Omit<SheetProps, 'children'> & {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** The sheet stays open until the caller clears `visible`, so that it can show `busy`. */
  onConfirm: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  busy = false,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        disabled={busy}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
