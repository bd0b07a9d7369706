import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SettingsRow } from '@/components/ui/settings-row';
import { spacing } from '@/constants/theme';
import { useContainer } from '@/hooks/use-container';
import {
  useHasNotificationPermission,
  useRequestNotificationPermission,
} from '@/hooks/use-notification-permission';
import { usePack } from '@/hooks/use-pack';
import { useWagPhase } from '@/hooks/use-wag';

/** Explains notifications before the system prompt, which iOS shows only once. */
export function NotificationOffer(): ReactNode {
  const { isAnswered } = useStore(useContainer().notificationOffer);
  const hasPermission = useHasNotificationPermission();
  return hasPermission === false && !isAnswered ? <OfferCard /> : null;
}

/** Waits until there is something to be notified of: a Pack member, or the end of a WAG. */
function OfferCard(): ReactNode {
  const { notificationOffer } = useContainer();
  const requestPermission = useRequestNotificationPermission();
  const { data: members = [] } = usePack();
  const isWagging = useWagPhase() === 'wag';
  if (members.length === 0 && !isWagging) return null;

  function closeOffer(): void {
    notificationOffer.setState({ isAnswered: true });
  }

  function acceptOffer(): void {
    closeOffer();
    requestPermission.mutate();
  }

  return (
    <Card variant="outlined" padded={false}>
      <SettingsRow
        icon="notifications"
        label="Know when your Pack is out"
        subtitle="We’ll tell you when a friend Wags or writes, and when your own WAG ends."
      >
        <View style={styles.actions}>
          <Button compact label="Notify me" onPress={acceptOffer} style={styles.action} />
          <Button
            compact
            label="No thanks"
            variant="secondary"
            onPress={closeOffer}
            style={styles.action}
          />
        </View>
      </SettingsRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
