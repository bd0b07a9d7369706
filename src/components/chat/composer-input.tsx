import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const LINE_HEIGHT = 20;
const MAX_HEIGHT = sizes.touchTarget + 4 * LINE_HEIGHT;

type ComposerInputProps = {
  label: string;
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  /** A button at the end of the input. */
  children: ReactNode;
};

/** A pill that grows with its text. It has no `maxLength`, which would truncate pasted text. */
export function ComposerInput({
  label,
  text,
  isInvalid,
  onChangeText,
  children,
}: ComposerInputProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFocused && { borderColor: colors.textAccent },
        isInvalid && { borderColor: colors.danger },
      ]}
    >
      <TextInput
        multiline
        aria-label={label}
        placeholder="Write a message"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.textAccent}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1, flexDirection: 'row', borderWidth: 1, borderRadius: sizes.touchTarget / 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_HEIGHT,
    paddingVertical: (sizes.touchTarget - LINE_HEIGHT) / 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    fontSize: typography.body.fontSize,
    lineHeight: LINE_HEIGHT,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
