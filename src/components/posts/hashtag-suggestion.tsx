import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import { SUGGESTED_HASHTAG } from '@/data/caption';

type HashtagSuggestionProps = { isAccepted: boolean; onChange: (isAccepted: boolean) => void };

export function HashtagSuggestion({ isAccepted, onChange }: HashtagSuggestionProps): ReactNode {
  return (
    <View style={styles.row}>
      <Chip
        role="checkbox"
        label={`#${SUGGESTED_HASHTAG}`}
        icon={isAccepted ? 'checkmark' : 'add'}
        selected={isAccepted}
        onPress={() => onChange(!isAccepted)}
      />
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {isAccepted ? 'Added. Tap to remove.' : 'Tap to add.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hint: { flex: 1 },
});
