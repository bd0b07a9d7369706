import * as Haptics from 'expo-haptics';

const effects = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(effect: keyof typeof effects): void {
  // The call rejects on a device without a haptic engine, which must not fail the action.
  effects[effect]().catch(() => undefined);
}
