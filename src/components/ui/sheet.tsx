import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { AppModal } from '@/components/ui/app-modal';
import { SheetPanel, type SheetPanelProps } from '@/components/ui/sheet-panel';

export type SheetProps = Omit<SheetPanelProps, 'onHidden'> & {
  /** Called once the sheet has gone. iOS cannot present another modal or a system sheet sooner. */
  onClosed?: () => void;
};

export function Sheet(props: SheetProps): ReactNode {
  const { visible, onClose, onClosed } = props;
  // The last visible content stays presented until the panel has slid out, so a caller may clear
  // the data behind it at the same time as `visible`.
  const [presentedProps, setPresentedProps] = useState<SheetProps | null>(null);
  if (visible && props !== presentedProps) setPresentedProps(props);
  const isPresented = presentedProps !== null;

  // Only iOS dismisses a modal asynchronously and reports it through `onDismiss`.
  const reportsDismissal = Platform.OS === 'ios';
  const notifyClosed = useEffectEvent(() => onClosed?.());
  const wasPresented = useRef(false);
  useEffect(() => {
    if (wasPresented.current && !isPresented && !reportsDismissal) notifyClosed();
    wasPresented.current = isPresented;
  }, [isPresented, reportsDismissal]);

  return (
    <AppModal
      aria-label={presentedProps?.title}
      transparent
      visible={isPresented}
      onRequestClose={onClose}
      onDismiss={reportsDismissal ? onClosed : undefined}
    >
      {isPresented && (
        <SheetPanel
          {...presentedProps}
          visible={visible}
          onHidden={() => setPresentedProps(null)}
        />
      )}
    </AppModal>
  );
}
