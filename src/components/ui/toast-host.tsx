import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastOverlay } from '@/components/ui/toast-overlay';
import { dismissToast, registerModalHost, useToastStore } from '@/store/toast-store';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10000;

/** Shows, announces and expires toasts. Render it once, after `SessionNavigator`. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const isCovered = useToastStore((state) => state.modalHostCount > 0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return isCovered ? null : <ToastOverlay />;
}

/** A `Modal` covers the root view, so it draws the toasts for as long as it is open. */
export function ModalToastHost(): ReactNode {
  useEffect(() => registerModalHost(), []);
  return <ToastOverlay />;
}
