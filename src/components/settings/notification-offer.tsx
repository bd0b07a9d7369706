import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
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

/** Explains notifications before the system prompt, which iOS shows only once. */
export function NotificationOffer({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { notificationOffer } = useContainer();
  const { isAnswered } = useStore(notificationOffer);
  const hasPermission = useHasNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  if (isAnswered || hasPermission !== false) return null;

  function closeOffer(): void {
    notificationOffer.setState({ isAnswered: true });
  }

  function acceptOffer(): void {
    closeOffer();
    requestPermission.mutate();
  }

  return (
    <Card variant="outlined" padded={false} style={style}>
      <SettingsRow
        icon="notifications"
        label="Know when your Pack is out"
        subtitle="Get a notification when a friend starts Wagging or sends a message."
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
