import { ApiError } from '@/lib/api-error';
import { queryKeys } from '@/lib/query-keys';
import type { Core } from '@/store/core';

import { readStoredData } from '../support/environment';
import { buildMe, buildPage, buildPin, buildPost } from '../support/factories';
import { startCore } from '../support/start-core';

const FEED = { pages: [buildPage([buildPost()])], pageParams: [null] };

const getQueryClient = (core: Core) => core.queryClient;

test('the feed survives a restart', async () => {
  const { subject: queryClient, restartCore } = await startCore(getQueryClient);
  queryClient.setQueryData(queryKeys.feed, FEED);
  const { subject: restoredClient } = await restartCore();
  expect(restoredClient.getQueryData(queryKeys.feed)).toEqual(FEED);
});

test('the feed survives a failed refetch and a restart, without the error', async () => {
  const { subject: queryClient, restartCore } = await startCore(getQueryClient);
  queryClient.setQueryData(queryKeys.feed, FEED);
  await queryClient.prefetchQuery({
    queryKey: queryKeys.feed,
    queryFn: () => Promise.reject(new ApiError('unknown')),
    staleTime: 0,
  });
  const { subject: restoredClient } = await restartCore();
  expect(restoredClient.getQueryState(queryKeys.feed)).toMatchObject({ data: FEED, error: null });
});

test('only the first pages of a long list are saved', async () => {
  const { subject: queryClient, restartCore } = await startCore(getQueryClient);
  const pageParams = ['a', 'b', 'c', 'd', 'e', 'f'];
  queryClient.setQueryData(queryKeys.feed, {
    pages: pageParams.map(() => buildPage()),
    pageParams,
  });
  const { subject: restoredClient } = await restartCore();
  expect(restoredClient.getQueryData(queryKeys.feed)).toHaveProperty('pages.length', 5);
});

test('only the ten most recently updated threads are saved', async () => {
  const { subject: queryClient, restartCore } = await startCore(getQueryClient);
  for (let updatedAt = 1; updatedAt <= 11; updatedAt += 1) {
    queryClient.setQueryData([...queryKeys.messages, updatedAt], 'thread', { updatedAt });
  }
  const { subject: restoredClient } = await restartCore();
  expect(restoredClient.getQueryData([...queryKeys.messages, 1])).toBeUndefined();
  expect(restoredClient.getQueryData([...queryKeys.messages, 2])).toBe('thread');
});

test('no coordinate is saved', async () => {
  const { subject: queryClient } = await startCore(getQueryClient);
  const position = { lat: 48.87, lng: -71.23 };
  queryClient.setQueryData(queryKeys.me, buildMe({ home_area: position }));
  queryClient.setQueryData(queryKeys.mapPins, buildPage([buildPin(position)]));
  const storedData = await readStoredData();
  expect(storedData).toContain('Biscuit');
  expect(storedData).not.toMatch(/48\.87|71\.23/);
});

test('a restored account still shows that it has a home area', async () => {
  const { subject: queryClient, restartCore } = await startCore(getQueryClient);
  queryClient.setQueryData(queryKeys.me, buildMe());
  const { subject: restoredClient } = await restartCore();
  expect(restoredClient.getQueryData(queryKeys.me)).toHaveProperty('home_area', {});
});
