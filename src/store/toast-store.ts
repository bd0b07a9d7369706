import { create } from 'zustand';

import type { SystemService } from '@/lib/services';

type ToastOptions = {
  message: string;
  action?: { label: string; onPress: () => void };
};

type Toast = ToastOptions & { id: number };

type ToastState = { toast: Toast | null; modalHostCount: number };

export const useToastStore = create<ToastState>(() => ({ toast: null, modalHostCount: 0 }));

let lastToastId = 0;

/** Shows a toast in place of the current one. */
export function showToast(options: ToastOptions): void {
  lastToastId += 1;
  useToastStore.setState({ toast: { ...options, id: lastToastId } });
}

/** Shows a toast whose action opens the app's page in the system settings. */
export function showSettingsToast(system: SystemService, message: string): void {
  showToast({
    message,
    action: { label: 'Open settings', onPress: () => void system.openSettings() },
  });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Records that an open modal draws the toasts, and returns the function that undoes it. */
export function registerModalHost(): () => void {
  useToastStore.setState((state) => ({ modalHostCount: state.modalHostCount + 1 }));
  return () => useToastStore.setState((state) => ({ modalHostCount: state.modalHostCount - 1 }));
}
