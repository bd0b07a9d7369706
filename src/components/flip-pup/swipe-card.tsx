import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useDerivedValue, withSpring } from 'react-native-reanimated';

import type { DeckCard } from '@/api/types.gen';
import { CardBack } from '@/components/flip-pup/card-back';
import { CardFace } from '@/components/flip-pup/card-face';
import { CardFront } from '@/components/flip-pup/card-front';
import { StackLayer } from '@/components/flip-pup/stack-layer';
import { SwipeStamp } from '@/components/flip-pup/swipe-stamp';
import { useCardSwipe } from '@/components/flip-pup/use-card-swipe';
import type { Choice } from '@/data/swipe';

const FLIP_SPRING = { duration: 420, dampingRatio: 0.85 };

export type CardHandlers = {
  onDecide: (card: DeckCard, choice: Choice) => void;
  onFlip: (card: DeckCard) => void;
  onBlock: (card: DeckCard) => void;
};

type SwipeCardProps = CardHandlers & {
  card: DeckCard;
  /** Null while the card is undecided. */
  choice: Choice | null;
  stackIndex: number;
  isFlipped: boolean;
  showsHint: boolean;
  dragProgress: SharedValue<number>;
};

export function SwipeCard({
  card,
  choice,
  stackIndex,
  isFlipped,
  showsHint,
  dragProgress,
  onDecide,
  onFlip,
  onBlock,
}: SwipeCardProps): ReactNode {
  const isTop = choice === null && stackIndex === 0;
  const decideCard = (newChoice: Choice) => onDecide(card, newChoice);
  const flipCard = () => onFlip(card);
  const { panGesture, translateX, swipeStyle } = useCardSwipe({
    dogId: card.id,
    choice,
    isEnabled: isTop,
    dragProgress,
    onDecide: decideCard,
  });
  const flipDegrees = useDerivedValue<number>(() => withSpring(isFlipped ? 180 : 0, FLIP_SPRING));

  // Most cards are never flipped, so the back mounts on the first flip.
  const [hasBack, setHasBack] = useState(false);
  if (isFlipped && !hasBack) setHasBack(true);

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        testID={`card-${card.id}`}
        aria-hidden={!isTop}
        style={[StyleSheet.absoluteFill, !isTop && styles.inactive, swipeStyle]}
      >
        <StackLayer index={stackIndex} dragProgress={dragProgress}>
          <CardFace side="front" flipDegrees={flipDegrees} isActive={!isFlipped}>
            <CardFront
              card={card}
              isActive={isTop && !isFlipped}
              showsHint={showsHint && isTop}
              onFlip={flipCard}
              onDecide={decideCard}
            />
          </CardFace>
          {hasBack && (
            <CardFace side="back" flipDegrees={flipDegrees} isActive={isFlipped}>
              <CardBack card={card} onFlip={flipCard} onBlock={() => onBlock(card)} />
            </CardFace>
          )}
        </StackLayer>
        <SwipeStamp choice="add" translateX={translateX} />
        <SwipeStamp choice="next" translateX={translateX} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
});
