import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pin } from '@/api/types.gen';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { formatPinDetails, isPinApproximate } from '@/data/pins';
import { formatDuration, formatRelativeTime } from '@/data/time';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { openChat, openDogProfile, openReport } from '@/lib/navigation';

export function PinCard({ pin, onClose }: { pin: Pin; onClose: () => void }): ReactNode {
  const { colors, shadows } = useTheme();
  const now = useNow();
  const { dog } = pin;

  return (
    <Card
      role="group"
      aria-label={`${dog.name} on the map`}
      aria-live="polite"
      style={[styles.card, { boxShadow: shadows.floating }]}
    >
      <View style={styles.header}>
        <Touchable
          accessibilityHint="Opens the profile"
          onPress={() => openDogProfile(dog.id)}
          style={styles.profileLink}
        >
          <Avatar dog={dog} size={64} isWagging />
          <View style={styles.fill}>
            <View style={styles.nameRow}>
              <AppText variant="title" numberOfLines={1} style={styles.name}>
                {dog.name}
              </AppText>
              <Icon name="chevron-forward" size={18} color="textSecondary" />
            </View>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {formatPinDetails(pin)}
            </AppText>
            <AppText variant="captionStrong" color="success">
              Wagging for {formatDuration(now.getTime() - Date.parse(pin.started_at))}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              Updated {formatRelativeTime(pin.updated_at, now).toLowerCase()}
              {isPinApproximate(pin) && ' · approximate'}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          variant="plain"
          icon="close"
          label="Close"
          onPress={onClose}
          style={styles.close}
        />
      </View>
      {pin.note ? (
        <View style={[styles.note, { backgroundColor: colors.surface }]}>
          <Icon name="megaphone" size={18} color="textAccent" />
          <AppText variant="callout" style={styles.fill}>
            {pin.note}
          </AppText>
        </View>
      ) : null}
      <View style={styles.actions}>
        <Button
          label="Message"
          icon="chatbubble"
          onPress={() => openChat(dog.id)}
          style={styles.fill}
        />
        <IconButton
          icon="flag-outline"
          label={`Report ${dog.name}`}
          onPress={() => openReport({ dog, subject: 'pin' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fill: { flex: 1 },
  header: { justifyContent: 'center' },
  profileLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: sizes.touchTarget - spacing.sm,
  },
  name: { flexShrink: 1 },
  close: { position: 'absolute', top: -spacing.sm, right: -spacing.sm },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
