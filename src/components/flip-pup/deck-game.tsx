import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { DeckCard } from '@/api/types.gen';
import { BlockSheet } from '@/components/blocks/block-sheet';
import { CardSkeleton } from '@/components/flip-pup/card-skeleton';
import { CardStack } from '@/components/flip-pup/card-stack';
import { DeckControls } from '@/components/flip-pup/deck-controls';
import { LAYER_OFFSET, VISIBLE_LAYER_COUNT } from '@/components/flip-pup/stack-layer';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';
import { describeCard } from '@/data/card-labels';
import type { Choice } from '@/data/swipe';
import { useContainer } from '@/hooks/use-container';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { type Deck, selectCanUndo } from '@/store/deck';

type DeckGameProps = {
  deck: Deck;
  /** When false, only the exit of the last card is drawn, over whatever replaces the game. */
  isActive: boolean;
};

export function DeckGame({ deck, isActive }: DeckGameProps): ReactNode {
  const { deckPreferences } = useContainer();
  const padding = useContentPadding();
  const { cards, decisions } = useStore(deck.store);
  const canUndo = useStore(deck.store, selectCanUndo);
  const hasSeenHint = useStore(deckPreferences, (state) => state.hasSeenHint);
  const dragProgress = useSharedValue(0);
  const [flippedDogId, setFlippedDogId] = useState<string | null>(null);
  const [dogToBlock, setDogToBlock] = useState<DeckCard | null>(null);
  const topCard = cards.at(0);

  useEffect(() => {
    if (topCard) AccessibilityInfo.announceForAccessibility(describeCard(topCard, new Date()));
  }, [topCard]);

  // The back of a card opens the profile and Report, where its dog can be invited or blocked.
  function removeFlippedCardIfStale() {
    if (topCard?.id === flippedDogId) deck.removeDogIfStale(topCard.id);
  }
  useSocketEvent('pack:changed', removeFlippedCardIfStale);
  useSocketEvent('requests:changed', removeFlippedCardIfStale);

  function dismissHint() {
    if (!hasSeenHint) deckPreferences.setState({ hasSeenHint: true });
  }

  function decideCard(card: DeckCard, choice: Choice) {
    dismissHint();
    deck.decideCard(card.id, choice);
  }

  function flipCard(card: DeckCard) {
    dismissHint();
    setFlippedDogId((dogId) => (dogId === card.id ? null : card.id));
  }

  return (
    <>
      <View aria-hidden={!isActive} style={[styles.game, padding, !isActive && styles.inactive]}>
        {isActive && <OfflineBanner message="You’re offline. Reconnect to add or skip pups." />}
        <View style={styles.stack}>
          {isActive && !topCard && <CardSkeleton />}
          <CardStack
            cards={cards}
            decisions={decisions}
            flippedDogId={flippedDogId}
            showsHint={!hasSeenHint}
            dragProgress={dragProgress}
            onDecide={decideCard}
            onFlip={flipCard}
            onBlock={setDogToBlock}
          />
        </View>
        <View style={!isActive && styles.invisible}>
          <DeckControls
            hasCard={topCard !== undefined}
            canUndo={isActive && canUndo}
            dragProgress={dragProgress}
            onUndo={deck.undoDecision}
            onDecide={(choice) => topCard && decideCard(topCard, choice)}
            onFlip={() => topCard && flipCard(topCard)}
          />
        </View>
      </View>
      <BlockSheet
        dog={dogToBlock}
        visible={dogToBlock !== null}
        onClose={() => setDogToBlock(null)}
        onBlocked={() => dogToBlock && deck.removeDog(dogToBlock.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  game: { position: 'absolute', inset: 0, gap: spacing.md, paddingTop: spacing.xs },
  inactive: { pointerEvents: 'none' },
  invisible: { opacity: 0 },
  stack: { flex: 1, marginBottom: (VISIBLE_LAYER_COUNT - 1) * LAYER_OFFSET },
});
