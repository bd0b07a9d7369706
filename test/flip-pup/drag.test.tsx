import { act, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DeckGame } from '@/components/flip-pup/deck-game';
import { AppProviders } from '@/components/navigation/app-providers';
import { createContainer } from '@/container';
import { ContainerContext } from '@/hooks/use-container';
import { playHaptic } from '@/lib/haptics';
import { createDeck } from '@/store/deck';

import { luna, scout } from './deck-fixtures';
import {
  advanceTime,
  createEnvironment,
  flushUpdates,
  replaceRunningCore,
} from '../support/environment';

jest.mock('@/lib/haptics');

const FRAME_DURATION_MS = 17;

async function renderGame() {
  const container = createContainer((await createEnvironment()).services);
  replaceRunningCore(container);
  const deck = createDeck(container.queryClient, container.deckRequestQueue);
  deck.store.setState({ cards: [scout, luna] });
  const handleRender = jest.fn();
  render(
    <ContainerContext value={container}>
      <AppProviders>
        <Profiler id="game" onRender={handleRender}>
          <DeckGame deck={deck} isActive />
        </Profiler>
      </AppProviders>
    </ContainerContext>,
  );
  await flushUpdates();
  return { getRenderCount: () => handleRender.mock.calls.length };
}

/** Moves the finger once per frame without lifting it, which `fireGestureHandler` cannot do. */
async function moveFinger(translations: number[]) {
  const { handlerTag } = getByGestureTestId('swipe-scout');
  for (const translationX of translations) {
    const event = { handlerTag, state: State.ACTIVE, translationX, translationY: 0 };
    act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
    await advanceTime(FRAME_DURATION_MS);
  }
}

function getStamp(testId: string) {
  const card = within(screen.getByTestId('card-scout'));
  return card.getByTestId(testId, { includeHiddenElements: true });
}

test('the gesture callbacks are worklets, so they run on the UI thread', async () => {
  await renderGame();

  expect(getByGestureTestId('swipe-scout').handlers.isWorklet).not.toContain(false);
});

test('the card follows the finger and tilts for 50 frames without a React render', async () => {
  const { getRenderCount } = await renderGame();
  const initialRenderCount = getRenderCount();

  await moveFinger(Array.from({ length: 50 }, (_, frame) => 2 * (frame + 1)));

  expect(screen.getByTestId('card-scout')).toHaveAnimatedStyle({
    transform: [{ translateX: 100 }, { translateY: 0 }, { rotate: '6deg' }],
  });
  expect(initialRenderCount).toBeGreaterThan(0);
  expect(getRenderCount()).toBe(initialRenderCount);
});

test.each([
  [120, 'add-stamp', 'next-stamp'],
  [-120, 'next-stamp', 'add-stamp'],
])('a drag of %d points shows only the %s', async (translationX, shownStamp, hiddenStamp) => {
  await renderGame();

  await moveFinger([translationX]);

  expect(getStamp(shownStamp)).toHaveAnimatedStyle({ opacity: 1 });
  expect(getStamp(hiddenStamp)).toHaveAnimatedStyle({ opacity: 0 });
});

test('one haptic plays as the drag passes the threshold', async () => {
  await renderGame();

  await moveFinger([50, 100]);
  expect(playHaptic).not.toHaveBeenCalled();

  await moveFinger([120, 150, 180]);
  expect(playHaptic).toHaveBeenCalledTimes(1);
});
