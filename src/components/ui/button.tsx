import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { type ColorToken, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

const labelColors: Record<ButtonVariant, ColorToken> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'textInverse',
  link: 'textAccent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  compact = false,
  'aria-label': ariaLabel,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const labelColor = labelColors[variant];
  const variantStyles: Record<ButtonVariant, StyleProp<ViewStyle>> = {
    primary: { backgroundColor: colors.primary },
    secondary: [styles.secondary, { backgroundColor: colors.card, borderColor: colors.border }],
    danger: { backgroundColor: colors.danger },
    link: styles.link,
  };

  return (
    <Touchable
      aria-label={ariaLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        variantStyles[variant],
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!busy && icon && <Icon name={icon} color={labelColor} />}
      <AppText
        variant={compact || variant === 'link' ? 'calloutStrong' : 'bodyStrong'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  secondary: { borderWidth: 1, borderRadius: radii.pill },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
