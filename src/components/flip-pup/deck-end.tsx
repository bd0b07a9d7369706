import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeckMessage } from '@/components/flip-pup/deck-message';
import { InviteFriendButton } from '@/components/invites/invite-friend-button';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { countFilters, EMPTY_FILTERS } from '@/data/deck-filters';
import { useDeckFilters } from '@/hooks/use-deck';
import { openHomeArea } from '@/lib/navigation';

type DeckEndProps = { canUndo: boolean; onUndo: () => void };

export function DeckEnd({ canUndo, onUndo }: DeckEndProps): ReactNode {
  const [filters, setFilters] = useDeckFilters();
  const hasFilters = countFilters(filters) > 0;
  const text = hasFilters
    ? 'That’s everyone who fits your filters.\nClear them to look for more.'
    : 'You’ve seen everyone within 10 km.\nCheck back soon, or bring a friend along.';

  return (
    <DeckMessage pose="search" title="No more pups nearby." text={text}>
      {hasFilters && (
        <Button
          label="Clear filters"
          icon="options-outline"
          onPress={() => setFilters(EMPTY_FILTERS)}
        />
      )}
      <InviteFriendButton variant={hasFilters ? 'secondary' : 'primary'} />
      <View style={styles.row}>
        {canUndo && <Button label="Undo" variant="secondary" icon="arrow-undo" onPress={onUndo} />}
        <Button
          label="Change home area"
          variant="secondary"
          onPress={openHomeArea}
          style={styles.wideButton}
        />
      </View>
    </DeckMessage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wideButton: { flex: 1 },
});
