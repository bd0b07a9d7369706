import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DeckEnd } from '@/components/flip-pup/deck-end';
import { DeckGame } from '@/components/flip-pup/deck-game';
import { DeckMessage } from '@/components/flip-pup/deck-message';
import { SavedHomeAreaChooser } from '@/components/home-area/home-area-chooser';
import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMe } from '@/hooks/use-me';
import { getErrorMessage } from '@/lib/error-messages';
import { type Deck, type DeckState, selectCanUndo } from '@/store/deck';

type DeckStatus = 'playing' | 'loading' | 'offline' | 'failed' | 'ended';

function getDeckStatus(state: DeckState, isOnline: boolean): DeckStatus {
  if (state.cards.length > 0) return 'playing';
  if (!isOnline) return 'offline';
  if (state.hasLoadedAllPages) return 'ended';
  return state.pageError ? 'failed' : 'loading';
}

export function DeckContent({ deck }: { deck: Deck }): ReactNode {
  const { dog, home_area: homeArea } = useMe();
  const isOnline = useIsOnline();
  const state = useStore(deck.store);
  const status = getDeckStatus(state, isOnline);

  if (homeArea === null) {
    return (
      <DeckMessage
        pose="wag"
        title="Where do you play?"
        text={`Set a home area, and ${dog.name} can meet the pups who live nearby.`}
      >
        <SavedHomeAreaChooser />
      </DeckMessage>
    );
  }

  return (
    <View style={styles.content}>
      {status === 'offline' && (
        <DeckMessage
          pose="nap"
          title="You’re offline"
          text="Check your connection. Flip Pup carries on as soon as you’re back."
        />
      )}
      {status === 'failed' && (
        <DeckMessage
          pose="search"
          title="We couldn’t fetch that"
          text={getErrorMessage(state.pageError)}
        >
          <Button label="Try again" icon="refresh" onPress={deck.loadNextPage} />
        </DeckMessage>
      )}
      {status === 'ended' && <DeckEnd canUndo={selectCanUndo(state)} onUndo={deck.undoDecision} />}
      <DeckGame deck={deck} isActive={status === 'playing' || status === 'loading'} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
