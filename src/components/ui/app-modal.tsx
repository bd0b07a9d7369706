import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { Modal, type ModalProps, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ModalToastHost } from '@/components/ui/toast-host';

/** Longer than the presentation animation, at whose end iOS calls `onShow`. */
export const PRESENTATION_TIMEOUT_MS = 1500;

type AppModalProps = Pick<
  ModalProps,
  'aria-label' | 'animationType' | 'transparent' | 'visible' | 'onDismiss' | 'children'
> & {
  /** Called for Android's back button, and when the modal's screen loses focus. */
  onRequestClose: () => void;
};

/** An edge-to-edge `Modal` in which gestures and toasts work. */
export function AppModal({ visible = true, children, ...modalProps }: AppModalProps): ReactNode {
  const [attemptCount, setAttemptCount] = useState(1);
  const [isShown, setIsShown] = useState(false);
  if (isShown && !visible) setIsShown(false);

  // iOS refuses a modal while another one, a picker or the share sheet is presented. React Native
  // does not try again, and the invisible modal blocks every touch, so a new one is mounted.
  useEffect(() => {
    if (Platform.OS !== 'ios' || !visible || isShown) return;
    const timer = setInterval(() => setAttemptCount((count) => count + 1), PRESENTATION_TIMEOUT_MS);
    return () => clearInterval(timer);
  }, [visible, isShown]);

  // A notification or a link can open another screen. iOS would keep the modal above that screen,
  // and Android would dismiss it without an event.
  const navigation = use(NavigationContext);
  const requestClose = useEffectEvent(modalProps.onRequestClose);
  useEffect(() => {
    if (visible) return navigation?.addListener('blur', () => requestClose());
  }, [visible, navigation]);

  return (
    <Modal
      key={attemptCount}
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      onShow={() => setIsShown(true)}
      {...modalProps}
    >
      <GestureHandlerRootView>
        {children}
        <ModalToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
