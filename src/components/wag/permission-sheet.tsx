import { type ReactNode, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { Mascot } from '@/components/mascot/mascot';
import { AppText } from '@/components/ui/app-text';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SettingsGroup } from '@/components/ui/settings-group';
import { useWagSheet } from '@/hooks/use-wag';
import type { WagSheetName } from '@/store/wag/state';

/** In a shorter window, the mascot would push the buttons out of view. */
const MIN_WINDOW_HEIGHT_FOR_MASCOT = 760;

type PermissionSheetProps = {
  name: WagSheetName;
  title: string;
  message: string;
  footnote: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Runs once the sheet has gone, so it may open a system prompt or another sheet. */
  onAccept: () => void;
  onDecline?: () => void;
  children: ReactNode;
};

/** Explains a location permission before the system asks for it. */
export function PermissionSheet({
  name,
  footnote,
  onAccept,
  onDecline,
  children,
  ...labels
}: PermissionSheetProps): ReactNode {
  const sheet = useWagSheet(name);
  const { height } = useWindowDimensions();
  const isAccepted = useRef(false);

  function handleConfirm(): void {
    isAccepted.current = true;
    sheet.closeSheet();
  }

  function handleDecline(): void {
    sheet.closeSheet();
    onDecline?.();
  }

  function handleClosed(): void {
    if (isAccepted.current) onAccept();
    isAccepted.current = false;
  }

  return (
    <ConfirmSheet
      {...labels}
      visible={sheet.isOpen}
      illustration={height >= MIN_WINDOW_HEIGHT_FOR_MASCOT && <Mascot pose="wag" size={112} />}
      onConfirm={handleConfirm}
      onClose={handleDecline}
      onClosed={handleClosed}
    >
      <SettingsGroup>{children}</SettingsGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {footnote}
      </AppText>
    </ConfirmSheet>
  );
}
