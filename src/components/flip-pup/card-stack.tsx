import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { DeckCard } from '@/api/types.gen';
import { VISIBLE_LAYER_COUNT } from '@/components/flip-pup/stack-layer';
import { type CardHandlers, SwipeCard } from '@/components/flip-pup/swipe-card';
import { Photo } from '@/components/ui/photo';
import type { Decision } from '@/store/deck';

/** The newest decided cards stay mounted, to finish their exit and to animate back on Undo. */
const MOUNTED_DECISION_COUNT = 2;
const PRELOADED_PHOTO_COUNT = 6;

type CardStackProps = CardHandlers & {
  cards: DeckCard[];
  decisions: Decision[];
  flippedDogId: string | null;
  showsHint: boolean;
  dragProgress: SharedValue<number>;
};

export function CardStack({
  cards,
  decisions,
  flippedDogId,
  ...cardProps
}: CardStackProps): ReactNode {
  const stackedCards = cards
    .slice(0, VISIBLE_LAYER_COUNT)
    .map((card, stackIndex) => ({ card, choice: null, stackIndex }))
    .reverse();
  const decidedCards = decisions
    .slice(-MOUNTED_DECISION_COUNT)
    .map(({ card, choice }) => ({ card, choice, stackIndex: 0 }))
    .reverse();
  const upcomingPhotoUrls = cards
    .slice(VISIBLE_LAYER_COUNT, VISIBLE_LAYER_COUNT + PRELOADED_PHOTO_COUNT)
    .flatMap((card) => card.photo_url ?? []);

  return (
    <View style={StyleSheet.absoluteFill}>
      {upcomingPhotoUrls.map((url) => (
        <Photo key={url} url={url} style={styles.preloadedPhoto} />
      ))}
      {[...stackedCards, ...decidedCards].map(({ card, choice, stackIndex }) => (
        <SwipeCard
          key={card.id}
          card={card}
          choice={choice}
          stackIndex={stackIndex}
          isFlipped={card.id === flippedDogId}
          {...cardProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A mounted photo downloads into the disk cache, provided that it has a size.
  preloadedPhoto: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
