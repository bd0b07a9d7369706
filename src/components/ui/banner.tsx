import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { radii, spacing, type Tone, tones } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type BannerProps = {
  message: string;
  title?: string;
  tone?: 'info' | 'offline' | 'success' | 'nap' | 'danger';
  icon?: IconName;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const appearances = {
  info: { tone: 'accent', icon: 'information-circle-outline' },
  offline: { tone: 'neutral', icon: 'cloud-offline-outline' },
  success: { tone: 'success', icon: 'checkmark-circle' },
  nap: { tone: 'nap', icon: 'moon' },
  danger: { tone: 'danger', icon: 'alert-circle' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  style,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const appearance = appearances[tone];
  const { foreground, background } = tones[appearance.tone];
  // The offline tint is also Home's background, so that banner needs a border to stand out.
  const borderColor = tone === 'offline' ? colors.border : colors[background];

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background], borderColor }, style]}
    >
      <Icon name={icon ?? appearance.icon} size={title ? 24 : 20} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="calloutStrong" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={tone === 'info' ? 'text' : foreground}>
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
