import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { scout } from './deck-fixtures';
import { dragCard, queryTopCard, renderFlipPup } from './helpers';
import { NETWORK_FAILURE } from '../fakes/api';
import { advanceTime, createDeferred, flushUpdates } from '../support/environment';
import { pressButton } from '../support/render-app';

const ADD_ROUTE = 'POST /pack-requests';
const SKIP_ROUTE = 'PUT /skips/{id}';
const ANIMATION_DURATION_MS = 1000;

test.each([
  ['a drag to the right adds', { translationX: 120 }, ADD_ROUTE],
  ['a drag to the left skips', { translationX: -120 }, SKIP_ROUTE],
  ['a short flick to the right adds', { translationX: 40, velocityX: 900 }, ADD_ROUTE],
  ['a short flick to the left skips', { translationX: -40, velocityX: -900 }, SKIP_ROUTE],
] as const)('%s', async (_title, release, expectedRoute) => {
  const { api } = await renderFlipPup();

  await dragCard(scout, release);

  expect(api.getRequests(expectedRoute)).toHaveLength(1);
  expect(queryTopCard('Luna')).toBeOnTheScreen();
});

test.each([
  ['a short, slow drag', { translationX: 100, velocityX: 200 }],
  ['a flick back toward the centre', { translationX: 150, velocityX: -900 }],
  ['a drag that the system cancels', { translationX: 150, state: State.CANCELLED }],
])('%s decides nothing', async (_title, release) => {
  await renderFlipPup();

  await dragCard(scout, release);

  expect(queryTopCard('Scout')).toBeOnTheScreen();
});

test.each([
  ['add', ADD_ROUTE],
  ['next', SKIP_ROUTE],
] as const)('the screen-reader action "%s" decides the card', async (actionName, expectedRoute) => {
  const { api } = await renderFlipPup();

  fireEvent(screen.getByTestId('front-scout'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();

  expect(api.getRequests(expectedRoute)).toHaveLength(1);
});

test.each([
  ['Add', ADD_ROUTE],
  ['Next', SKIP_ROUTE],
] as const)('a double tap on %s decides one card', async (label, expectedRoute) => {
  const { api } = await renderFlipPup();

  await pressButton(label);
  await advanceTime(150);
  await pressButton(label);

  expect(api.getRequests(expectedRoute)).toHaveLength(1);
});

test('the buttons that follow the last card are covered for the length of a double tap', async () => {
  await renderFlipPup({ cards: [scout] });
  await advanceTime(ANIMATION_DURATION_MS);

  await pressButton('Add');
  expect(screen.getByTestId('press-guard')).toBeOnTheScreen();

  await advanceTime(300);
  expect(screen.queryByTestId('press-guard')).toBeNull();
});

test('two separate taps decide two cards', async () => {
  const { api } = await renderFlipPup();

  await pressButton('Next');
  await advanceTime(300);
  await pressButton('Next');

  expect(api.getRequests(SKIP_ROUTE)).toHaveLength(2);
});

test('Undo brings the last card back', async () => {
  await renderFlipPup();
  await dragCard(scout, { translationX: -120 });

  await pressButton('Undo');

  expect(queryTopCard('Scout')).toBeOnTheScreen();
});

test('the card of a failed swipe moves back to the centre', async () => {
  const response = createDeferred();
  await renderFlipPup({ responses: { [ADD_ROUTE]: response.promise } });
  await dragCard(scout, { translationX: 120 });
  await advanceTime(ANIMATION_DURATION_MS);

  response.resolve(NETWORK_FAILURE);
  await flushUpdates();
  await advanceTime(ANIMATION_DURATION_MS);

  expect(screen.getByTestId('card-scout')).toHaveAnimatedStyle({
    opacity: 1,
    transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }],
  });
});

test('the gesture hint shows until the first swipe, and not after a restart', async () => {
  const { restartApp } = await renderFlipPup();
  expect(screen.getByText('Swipe right')).toBeOnTheScreen();

  await dragCard(scout, { translationX: 120 });
  await restartApp();

  expect(queryTopCard('Scout')).toBeOnTheScreen();
  expect(screen.queryByText('Swipe right')).toBeNull();
});
