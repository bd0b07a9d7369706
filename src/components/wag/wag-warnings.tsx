import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { useContainer } from '@/hooks/use-container';
import { useIsOnline } from '@/hooks/use-is-online';
import { useActiveWag, useWagSheet } from '@/hooks/use-wag';
import { WAG_MESSAGES } from '@/store/wag/messages';
import type { LiveWagState } from '@/store/wag/state';

function getStalePinMessage(state: LiveWagState, isOnline: boolean): string | null {
  if (state.isLocationOff) return 'Location is off on your phone, so your pin isn’t moving.';
  if (!isOnline || state.hasUploadFailed) return 'No connection, so your pin isn’t moving.';
  return state.isSignalLost ? 'No GPS signal, so your pin isn’t moving.' : null;
}

function Warning(props: ComponentProps<typeof Banner>): ReactNode {
  return <Banner {...props} style={styles.warning} />;
}

/** Every way in which the pin that others see differs from what the switch suggests. */
export function WagWarnings(): ReactNode {
  const { wag, services } = useContainer();
  const activeWag = useActiveWag();
  const isOnline = useIsOnline();
  const backgroundSheet = useWagSheet('background-permission');
  const { hasStopFailed, isApproximate, isForegroundOnly, stalePinMessage } = useStore(
    wag.liveStore,
    useShallow((state) => ({
      hasStopFailed: state.hasStopFailed,
      isApproximate: state.isApproximate,
      isForegroundOnly: state.isForegroundOnly,
      stalePinMessage: getStalePinMessage(state, isOnline),
    })),
  );

  if (hasStopFailed) {
    return (
      <Warning
        icon="cloud-offline-outline"
        message="Your last pin may still show. It goes once you reconnect, or within 30 minutes."
      />
    );
  }
  if (activeWag === null) return null;
  if (!activeWag.isStartedOnThisPhone) {
    return <Warning icon="phone-portrait-outline" message={WAG_MESSAGES.otherPhone} />;
  }
  return (
    <>
      {stalePinMessage !== null && <Warning icon="warning-outline" message={stalePinMessage} />}
      {isApproximate && (
        <Warning
          icon="locate-outline"
          message={WAG_MESSAGES.approximate}
          action={
            <Button
              variant="link"
              label="Turn on"
              aria-label="Turn on precise location"
              onPress={services.system.openSettings}
            />
          }
        />
      )}
      {isForegroundOnly && (
        <Warning
          icon="navigate-outline"
          message={WAG_MESSAGES.foregroundOnly}
          action={
            <Button
              variant="link"
              label="Change"
              aria-label="Change background sharing"
              onPress={backgroundSheet.openSheet}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginVertical: spacing.xs, paddingVertical: spacing.xs },
});
