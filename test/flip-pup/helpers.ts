import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { DeckCard } from '@/api/types.gen';

import { createDeckResponses, luna, scout } from './deck-fixtures';
import { type EnvironmentOptions, flushUpdates } from '../support/environment';
import { renderApp } from '../support/render-app';

type FlipPupOptions = EnvironmentOptions & { cards?: DeckCard[] };

export function renderFlipPup({ cards = [scout, luna], ...options }: FlipPupOptions = {}) {
  const responses = { ...createDeckResponses(cards), ...options.responses };
  return renderApp('/flip-pup', { ...options, responses });
}

/** Only the front of the top card is exposed to screen readers. */
export function queryTopCard(dogName: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${dogName},`) });
}

export async function dragCard(
  dog: DeckCard,
  release: { translationX: number; velocityX?: number; state?: State },
) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${dog.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: release.translationX },
      { state: State.END, velocityX: 0, ...release },
    ]),
  );
  await flushUpdates();
}

export async function tapCard(dog: DeckCard, side: 'front' | 'back') {
  act(() => fireGestureHandler(getByGestureTestId(`${side}-${dog.id}`)));
  await flushUpdates();
}
