import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { countCharacters } from '@/data/text';
import { useTheme } from '@/hooks/use-theme';

export type TextFieldProps = Omit<TextInputProps, 'style' | 'maxLength'> & {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only, as a search box does. */
  hideLabel?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that nothing pasted is lost; the form rejects it. */
  maxCharacters?: number;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  value,
  hideLabel = false,
  icon,
  hint,
  error,
  maxCharacters,
  trailing,
  multiline = false,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const characterCount = countCharacters(value);
  const isTooLong = maxCharacters !== undefined && characterCount > maxCharacters;
  const validBorderColor = isFocused ? colors.textAccent : colors.border;
  const borderColor = error || isTooLong ? colors.danger : validBorderColor;

  const counter = maxCharacters !== undefined && (
    <AppText variant="caption" color={isTooLong ? 'danger' : 'textSecondary'}>
      {`${characterCount} / ${maxCharacters}`}
    </AppText>
  );

  return (
    <Field
      label={hideLabel ? undefined : label}
      labelAccessory={counter}
      hint={hint}
      error={error}
      style={style}
    >
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          autoCapitalize={secureTextEntry ? 'none' : 'sentences'}
          autoCorrect={!secureTextEntry}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.textAccent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.text },
            icon && styles.inputWithIcon,
            multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radii.md },
  // The input extends under the icon, so that a tap on the icon focuses it too.
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    // The border of the box marks the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputWithIcon: { paddingLeft: sizes.touchTarget },
  multiline: { minHeight: 120, maxHeight: 200, textAlignVertical: 'top' },
});
