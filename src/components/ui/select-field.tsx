import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type SelectFieldProps = {
  label: string;
  value: string | null;
  placeholder: string;
  icon?: IconName;
  error?: string;
  onPress: () => void;
};

/** Looks like a text field and opens a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  icon,
  error,
  onPress,
}: SelectFieldProps): ReactNode {
  const { colors } = useTheme();
  const text = value ?? placeholder;

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.border },
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <AppText color={value === null ? 'textSecondary' : 'text'} style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
