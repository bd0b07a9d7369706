import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';

type SearchFieldProps = { text: string; onChangeText: (text: string) => void };

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactNode {
  const { paddingHorizontal } = useContentPadding();
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label="Clear search"
      onPress={() => onChangeText('')}
    />
  );

  return (
    <TextField
      hideLabel
      role="searchbox"
      label="Dog’s name"
      icon="search"
      placeholder="Search by dog’s name"
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      value={text}
      onChangeText={onChangeText}
      trailing={text !== '' && clearButton}
      style={[styles.field, { paddingHorizontal }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
