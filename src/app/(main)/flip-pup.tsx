import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Celebration } from '@/components/flip-pup/celebration';
import { DeckContent } from '@/components/flip-pup/deck-content';
import { FilterButton } from '@/components/flip-pup/filter-button';
import { PressGuard } from '@/components/flip-pup/press-guard';
import { StackPage } from '@/components/ui/stack-page';
import { useDeck } from '@/hooks/use-deck';

export default function FlipPupScreen(): ReactNode {
  const deck = useDeck();
  const newMember = useStore(deck.store, (state) => state.newMembers.at(0));
  const topCard = useStore(deck.store, (state) => state.cards.at(0));

  return (
    <>
      {/* The iOS back gesture is a swipe to the right, which here means Add. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View aria-hidden={newMember !== undefined} style={styles.page}>
        <StackPage title="Flip Pup" action={<FilterButton />}>
          <DeckContent deck={deck} />
        </StackPage>
      </View>
      {newMember && (
        <Celebration key={newMember.id} newMember={newMember} onDismiss={deck.dismissCelebration} />
      )}
      <PressGuard key={`${topCard?.id}:${newMember?.id}`} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
});
