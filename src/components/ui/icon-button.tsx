import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { type ColorToken, radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type IconButtonVariant = 'outlined' | 'tinted' | 'primary' | 'plain';

type IconButtonProps = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: number;
  raised?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const iconColors: Record<IconButtonVariant, ColorToken> = {
  outlined: 'text',
  tinted: 'textAccent',
  primary: 'onPrimary',
  plain: 'textSecondary',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  size = sizes.touchTarget,
  raised = false,
  disabled = false,
  style,
}: IconButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  const variantStyles: Record<IconButtonVariant, StyleProp<ViewStyle>> = {
    outlined: [styles.outlined, { backgroundColor: colors.card, borderColor: colors.border }],
    tinted: { backgroundColor: colors.primaryTint },
    primary: { backgroundColor: colors.primary },
    plain: null,
  };

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        variantStyles[variant],
        raised && { boxShadow: shadows.raised },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={iconColors[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: { borderWidth: 1 },
  disabled: { opacity: 0.45 },
});
