import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DotBadge } from '@/components/ui/count-badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, type Tone, tones } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type SettingsRowProps = {
  label: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  /** When set, the row is a radio button or a checkbox, as `checkRole` says. */
  checked?: boolean;
  checkRole?: 'radio' | 'checkbox';
  /** Shows a spinner in place of the check mark. */
  busy?: boolean;
  /** For a row that acts at once and opens no screen. */
  hideChevron?: boolean;
  /** Marks the row as having something unread. */
  hasDot?: boolean;
  /** Controls shown below the row, outside its pressable area. */
  children?: ReactNode;
};

const checkIcons = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

export function SettingsRow({
  label,
  subtitle,
  icon,
  tone = 'accent',
  onPress,
  checked,
  checkRole = 'radio',
  busy = false,
  hideChevron = false,
  hasDot = false,
  children,
}: SettingsRowProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isCheckable = checked !== undefined;

  const content = (
    <>
      {icon && (
        <View style={[styles.icon, { backgroundColor: colors[background] }]}>
          <Icon name={icon} color={foreground} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="calloutStrong">{label}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasDot && <DotBadge />}
      {busy && <ActivityIndicator aria-hidden color={colors.textAccent} />}
      {isCheckable && !busy && (
        <Icon
          name={checkIcons[checkRole][checked ? 'on' : 'off']}
          size={24}
          color={checked ? 'textAccent' : 'textSecondary'}
        />
      )}
    </>
  );

  return (
    <View>
      {onPress ? (
        <Touchable
          role={isCheckable ? checkRole : 'button'}
          aria-checked={checked}
          aria-busy={busy}
          aria-label={[label, subtitle, hasDot && 'unread'].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={styles.row}
        >
          {content}
          {!isCheckable && !hideChevron && <Icon name="chevron-forward" color="textSecondary" />}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    padding: spacing.md,
  },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
