import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from '@/components/ui/sheet-panel';
import { ModalToastHost } from '@/components/ui/toast-host';

export type SheetProps = Omit<SheetPanelProps, 'onHidden'> & {
  /** Called once the sheet has gone. iOS cannot present another modal or a system sheet sooner. */
  onClosed?: () => void;
};

export function Sheet({ onClosed, ...panelProps }: SheetProps): ReactNode {
  const { visible, title, onClose } = panelProps;
  // The modal stays presented after `visible` turns false, until the panel has slid out.
  const [isPresented, setIsPresented] = useState(visible);
  if (visible && !isPresented) setIsPresented(true);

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
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isPresented}
      onRequestClose={onClose}
      onDismiss={reportsDismissal ? onClosed : undefined}
    >
      <GestureHandlerRootView style={styles.root}>
        <SheetPanel {...panelProps} onHidden={() => setIsPresented(false)} />
        <ModalToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
