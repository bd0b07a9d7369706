import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';

const PHRASES = ['On my way!', 'Park at 5?', 'Hi! Want to play?', 'Where are you?', 'We’re here!'];

export function QuickMessages({ onSelect }: { onSelect: (phrase: string) => void }): ReactNode {
  const { paddingHorizontal } = useContentPadding();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingHorizontal }]}
    >
      {PHRASES.map((phrase) => (
        <Chip key={phrase} label={phrase} onPress={() => onSelect(phrase)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingVertical: spacing.xs },
});
