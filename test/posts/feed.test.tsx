import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildOwnPost, EMPTY_FEED_MESSAGE, pullToRefresh, renderHome } from './helpers';
import { type FakeRequest, NETWORK_FAILURE } from '../fakes/api';
import { advanceTime, createDeferred, setOnline } from '../support/environment';
import { buildPage, buildPost } from '../support/factories';
import { pressButton } from '../support/render-app';

const QUERY_RETRY_DURATION_MS = 5000;

const savedPost = buildPost({ caption: 'Saved post' });

function respondWithSecondPage(secondPage: object) {
  return ({ query }: FakeRequest) =>
    query.get('cursor') === 'second' ? secondPage : buildPage([savedPost], 'second');
}

test('the empty feed leads to Flip Pup', async () => {
  await renderHome();
  expect(screen.getByText(EMPTY_FEED_MESSAGE)).toBeOnTheScreen();

  await pressButton('Play Flip Pup');

  expect(screen).toHavePathname('/flip-pup');
});

test('a loading feed is not called empty', async () => {
  await renderHome([], { responses: { 'GET /feed': createDeferred().promise } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_FEED_MESSAGE)).not.toBeOnTheScreen();
});

test('a feed that cannot be loaded offers to try again', async () => {
  const { api } = await renderHome([], { responses: { 'GET /feed': NETWORK_FAILURE } });
  await advanceTime(QUERY_RETRY_DURATION_MS);
  api.setResponse('GET /feed', buildPage([savedPost]));

  await pressButton('Try again');

  expect(screen.getByText('Saved post')).toBeOnTheScreen();
});

test.each([
  ['You · Just now', buildOwnPost],
  ['In your Pack · Just now', () => buildPost({ is_pack_member: true })],
  ['Nearby · Just now', buildPost],
])('a post says why it is in the feed: %s', async (expected, createPost) => {
  await renderHome([createPost()]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('pulling down fetches new posts', async () => {
  const { api } = await renderHome([savedPost]);
  api.setResponse('GET /feed', buildPage([buildPost({ caption: 'Newer post' }), savedPost]));

  await pullToRefresh();

  expect(screen.getByText('Newer post')).toBeOnTheScreen();
});

test('pulling down while offline leaves no spinner', async () => {
  await renderHome([savedPost]);
  await setOnline(false);

  await pullToRefresh();

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('the end of a page loads the next one', async () => {
  const secondPage = buildPage([buildPost({ caption: 'Older post' })]);

  await renderHome([], { responses: { 'GET /feed': respondWithSecondPage(secondPage) } });

  expect(await screen.findByText('Older post')).toBeOnTheScreen();
});

test('a next page that failed can be requested again', async () => {
  const { api } = await renderHome([], {
    responses: { 'GET /feed': respondWithSecondPage(NETWORK_FAILURE) },
  });
  await advanceTime(QUERY_RETRY_DURATION_MS);
  const secondPage = buildPage([buildPost({ caption: 'Older post' })]);
  api.setResponse('GET /feed', respondWithSecondPage(secondPage));

  await pressButton('Show older posts');

  expect(screen.getByText('Older post')).toBeOnTheScreen();
});

test('after an offline restart the saved feed is shown under a banner', async () => {
  const { restartApp } = await renderHome([savedPost]);
  await setOnline(false);

  await restartApp();

  expect(screen.getByText('You’re offline. Showing saved posts.')).toBeOnTheScreen();
  expect(screen.getByText('Saved post')).toBeOnTheScreen();
});

test('after a failed refresh the saved feed is shown under a banner', async () => {
  const { api } = await renderHome([savedPost]);
  api.setResponse('GET /feed', NETWORK_FAILURE);

  await pullToRefresh();
  await advanceTime(QUERY_RETRY_DURATION_MS);

  expect(screen.getByText('We couldn’t refresh. Showing saved posts.')).toBeOnTheScreen();
  expect(screen.getByText('Saved post')).toBeOnTheScreen();
});

test('the saved feed survives a restart that follows a failed refresh', async () => {
  const { api, restartApp } = await renderHome([savedPost]);
  api.setResponse('GET /feed', NETWORK_FAILURE);
  await pullToRefresh();
  await advanceTime(QUERY_RETRY_DURATION_MS);

  await restartApp();

  expect(screen.getByText('Saved post')).toBeOnTheScreen();
});

test('without a home area, the end of the feed offers to set one', async () => {
  await renderHome([buildOwnPost()], { me: { home_area: null } });

  await pressButton('Set a home area to see nearby posts');

  expect(screen).toHavePathname('/home-area');
});
