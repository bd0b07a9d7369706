import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  /** When set, the row is a radio button. */
  checked?: boolean;
  /** For a row that acts at once and opens no screen. */
  hideChevron?: boolean;
  /** Marks the row as having something unread. */
  hasDot?: boolean;
  /** Controls shown below the row, outside its pressable area. */
  children?: ReactNode;
};

export function SettingsRow({
  label,
  subtitle,
  icon,
  tone = 'accent',
  onPress,
  checked,
  hideChevron = false,
  hasDot = false,
  children,
}: SettingsRowProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isRadio = checked !== undefined;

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
      {isRadio && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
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
          role={isRadio ? 'radio' : 'button'}
          aria-checked={checked}
          aria-label={[label, subtitle, hasDot && 'unread'].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={styles.row}
        >
          {content}
          {!isRadio && !hideChevron && <Icon name="chevron-forward" color="textSecondary" />}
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
