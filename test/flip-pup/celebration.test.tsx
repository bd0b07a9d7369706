import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { acceptedRequest, requester, scout } from './deck-fixtures';
import { queryTopCard, renderFlipPup } from './helpers';
import { pressButton } from '../support/render-app';

beforeEach(async () => {
  await renderFlipPup({
    cards: [requester, scout],
    responses: { 'POST /pack-requests': acceptedRequest },
  });
  await pressButton('Add');
});

test('the celebration names both dogs', () => {
  expect(screen.getByRole('heading', { name: 'Waffles is in your Pack!' })).toBeOnTheScreen();
  expect(screen.getByText(/Waffles added Biscuit too/)).toBeOnTheScreen();
});

test('"Say hi" opens the chat with the new member', async () => {
  await pressButton('Say hi');

  expect(screen).toHavePathname('/chat/waffles');
});

test('"Keep flipping" shows the next card, with nothing to undo', async () => {
  await pressButton('Keep flipping');

  expect(queryTopCard('Scout')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('going back closes the celebration and stays in the game', () => {
  act(() => router.back());

  expect(queryTopCard('Scout')).toBeOnTheScreen();
});
