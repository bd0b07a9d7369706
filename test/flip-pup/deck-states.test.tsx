import { act, screen } from '@testing-library/react-native';

import { saveHomeArea } from '@/hooks/use-home-area';

import { luna, scout } from './deck-fixtures';
import { queryTopCard, renderFlipPup } from './helpers';
import { HttpFailure } from '../fakes/api';
import { createDeferred, flushUpdates, setOnline } from '../support/environment';
import { buildPage } from '../support/factories';
import { pressButton } from '../support/render-app';

const END_TITLE = 'No more pups nearby.';

test('a skeleton shows until the first page arrives', async () => {
  await renderFlipPup({ responses: { 'GET /deck': createDeferred().promise } });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText(END_TITLE)).toBeNull();
});

test('without a home area, both ways to set one are offered', async () => {
  await renderFlipPup({ cards: [], me: { home_area: null } });

  expect(screen.getByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose on map' })).toBeOnTheScreen();
});

test('a new home area replaces the cards', async () => {
  const { api, container } = await renderFlipPup({ cards: [scout] });
  api.setResponse('GET /deck', buildPage([luna]));

  await act(() => saveHomeArea(container.queryClient, { lat: 48.85, lng: 2.35 }));
  await flushUpdates();

  expect(queryTopCard('Luna')).toBeOnTheScreen();
});

test('the end of the deck offers an invite and another home area', async () => {
  await renderFlipPup({ cards: [] });

  expect(screen.getByText(END_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite a friend' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change home area' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clear filters' })).toBeNull();
});

test('the last card can be undone from the end of the deck', async () => {
  await renderFlipPup({ cards: [scout] });
  await pressButton('Next');

  await pressButton('Undo');

  expect(queryTopCard('Scout')).toBeOnTheScreen();
});

test('a failed first page can be tried again', async () => {
  const { api } = await renderFlipPup({
    responses: { 'GET /deck': new HttpFailure(503, 'service_unavailable') },
  });
  await screen.findByText('We couldn’t fetch that');

  api.setResponse('GET /deck', buildPage([scout]));
  await pressButton('Try again');

  expect(queryTopCard('Scout')).toBeOnTheScreen();
});

describe('offline', () => {
  async function openOffline() {
    const { restartApp } = await renderFlipPup();
    await setOnline(false);
    await restartApp();
  }

  test('an unloaded deck says so instead of looking empty', async () => {
    await openOffline();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText(END_TITLE)).toBeNull();
  });

  test('the deck loads on reconnecting', async () => {
    await openOffline();

    await setOnline(true);
    await flushUpdates();

    expect(queryTopCard('Scout')).toBeOnTheScreen();
  });

  test('loaded cards stay, below a banner', async () => {
    await renderFlipPup();

    await setOnline(false);

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(queryTopCard('Scout')).toBeOnTheScreen();
  });
});
