import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from '@/components/ui/sheet-panel';
import { ModalToastHost } from '@/components/ui/toast-host';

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
    <Modal
      aria-label={presentedProps?.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isPresented}
      onRequestClose={onClose}
      onDismiss={reportsDismissal ? onClosed : undefined}
    >
      <GestureHandlerRootView style={styles.root}>
        {isPresented && (
          <SheetPanel
            {...presentedProps}
            visible={visible}
            onHidden={() => setPresentedProps(null)}
          />
        )}
        <ModalToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
