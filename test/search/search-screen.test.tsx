import { fireEvent, screen } from '@testing-library/react-native';

import type { DogSearchResult } from '@/api/types.gen';
import { ERROR_MESSAGES } from '@/lib/error-messages';

import { type FakeApi, HttpFailure } from '../fakes/api';
import { advanceTime, createDeferred, flushUpdates, setOnline } from '../support/environment';
import { buildDog, buildPackRequest, buildPage } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

const bella = buildDog({ name: 'Bella', breed: 'Pug', distance_km: 4 });

async function typeText(text: string, pauseMs = 300) {
  fireEvent.changeText(screen.getByLabelText('Dog’s name'), text);
  await advanceTime(pauseMs);
  await flushUpdates();
}

async function renderResults(dogs: DogSearchResult[]) {
  const app = await renderApp('/search', { responses: { 'GET /dogs': buildPage(dogs) } });
  await typeText('be');
  return app;
}

function getSearchedNames(api: FakeApi) {
  return api.getRequests('GET /dogs').map(({ query }) => query.get('name'));
}

test('before any typing, the screen offers Flip Pup and Invite a friend', async () => {
  await renderApp('/search');

  expect(screen.getByRole('button', { name: /Flip Pup/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite a friend' })).toBeOnTheScreen();
});

test.each(['b', ' b  ', '🐶'])('the single character of %j is not searched for', async (text) => {
  const { api } = await renderApp('/search');

  await typeText(text);

  expect(getSearchedNames(api)).toEqual([]);
});

test.each([
  ['stray spaces', '  sir   bis ', 'sir bis'],
  ['URL syntax', '100% & #1+', '100% & #1+'],
  ['too many characters', '🐶'.repeat(100), '🐶'.repeat(60)],
])('text with %s is searched for as a valid name', async (_description, text, expected) => {
  const { api } = await renderApp('/search');

  await typeText(text);

  expect(getSearchedNames(api)).toEqual([expected]);
});

test('fast typing sends one search', async () => {
  const { api } = await renderApp('/search');

  await typeText('be', 100);
  await typeText('bel', 100);
  await typeText('bell');

  expect(getSearchedNames(api)).toEqual(['bell']);
});

test('a result shows its breed and rough distance', async () => {
  await renderResults([bella]);

  expect(screen.getByText('Pug')).toBeOnTheScreen();
  expect(screen.getByText('About 4 km away')).toBeOnTheScreen();
});

test.each([
  ['none', 'Invite to Pack'],
  ['request_sent', 'Requested'],
  ['request_received', 'Accept'],
  ['member', 'In your Pack'],
] as const)('a result with the relation %s shows "%s"', async (relation, expected) => {
  await renderResults([{ ...bella, relation }]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Invite to Pack sends the request and shows it without waiting', async () => {
  const { api } = await renderResults([bella]);
  api.setResponse('POST /pack-requests', createDeferred().promise);

  await pressButton(/Invite to Pack/);

  expect(api.getRequests('POST /pack-requests')[0].body).toEqual({ to_dog: bella.id });
  expect(screen.getByText('Requested')).toBeOnTheScreen();
});

test('a duplicate request shows a toast', async () => {
  const { api } = await renderResults([bella]);
  api.setResponse('POST /pack-requests', new HttpFailure(409, 'duplicate_request'));

  await pressButton(/Invite to Pack/);

  expect(screen.getByText(ERROR_MESSAGES.duplicate_request)).toBeOnTheScreen();
});

test('a request that meets a reverse request announces the new member', async () => {
  const { api } = await renderResults([bella]);
  api.setResponse('POST /pack-requests', buildPackRequest({ dog: bella, status: 'accepted' }));

  await pressButton(/Invite to Pack/);

  expect(screen.getByText('Bella is in your Pack!')).toBeOnTheScreen();
});

test('Accept answers the request of that result', async () => {
  const { api } = await renderResults([
    { ...bella, relation: 'request_received', request_id: 'bella-request' },
  ]);

  await pressButton('Accept Bella');

  expect(api.getRequests('POST /pack-requests/bella-request/accept')).toHaveLength(1);
});

test('with no results, Invite a friend shares the invite link', async () => {
  const { api, services } = await renderResults([]);
  const url = 'https://wagalong.example.com/invite?code=ABCD2345';
  api.setResponse('POST /invites', { code: 'ABCD2345', url });
  const shareText = jest.spyOn(services.system, 'shareText');

  await pressButton('Invite a friend');

  expect(shareText).toHaveBeenCalledWith(`Biscuit wants to play! Join us on Wagalong: ${url}`);
});

test('the results stay while the next ones load', async () => {
  const { api } = await renderResults([bella]);
  api.setResponse('GET /dogs', createDeferred().promise);

  await typeText('bel');

  expect(screen.getByText('Bella')).toBeOnTheScreen();
});

test('offline, a new search says so in place of the previous results', async () => {
  await renderResults([bella]);
  await setOnline(false);

  await typeText('zoe');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('Bella')).not.toBeOnTheScreen();
});
