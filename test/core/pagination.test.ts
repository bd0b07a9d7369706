import { InfiniteQueryObserver } from '@tanstack/react-query';

import { listFeed } from '@/api/sdk.gen';
import type { PostView } from '@/api/types.gen';
import { createPagedQuery, loadNextPage, updatePages } from '@/lib/pagination';
import { queryKeys } from '@/lib/query-keys';

import { createDeferred } from '../support/environment';
import { buildPage, buildPost } from '../support/factories';
import { startCore } from '../support/start-core';

const NEWER_POST = buildPost();
const OLDER_POST = buildPost();

async function loadFirstPage() {
  const options = createPagedQuery(queryKeys.feed, (cursor) => listFeed({ query: { cursor } }));
  const {
    api,
    core,
    subject: feed,
  } = await startCore(({ queryClient }) => new InfiniteQueryObserver(queryClient, options));
  api.setResponse('GET /feed', ({ query }) =>
    query.get('cursor') === 'older' ? buildPage([OLDER_POST]) : buildPage([NEWER_POST], 'older'),
  );
  feed.subscribe(jest.fn());
  await feed.refetch();
  return { api, feed, queryClient: core.queryClient };
}

async function loadTwoPages() {
  const app = await loadFirstPage();
  await loadNextPage(app.feed.getCurrentResult());
  return app;
}

test('a paged query follows next_cursor to the end and joins the items', async () => {
  const { feed } = await loadTwoPages();
  expect(feed.getCurrentResult()).toMatchObject({
    data: [NEWER_POST, OLDER_POST],
    hasNextPage: false,
  });
});

test('updatePages changes the items of a later page', async () => {
  const { feed, queryClient } = await loadTwoPages();
  queryClient.setQueryData(
    queryKeys.feed,
    updatePages<PostView>((posts) => posts.filter(({ id }) => id !== OLDER_POST.id)),
  );
  expect(feed.getCurrentResult().data).toEqual([NEWER_POST]);
});

test('a next page that is requested during a refetch follows the refetched items', async () => {
  const { api, feed } = await loadFirstPage();
  const refetchedPost = buildPost();
  const firstPage = createDeferred();
  api.setResponse('GET /feed', ({ query }) =>
    query.has('cursor') ? buildPage([OLDER_POST]) : firstPage.promise,
  );
  void feed.refetch();

  const nextPage = loadNextPage(feed.getCurrentResult());
  firstPage.resolve(buildPage([refetchedPost], 'older'));
  await nextPage;

  expect(feed.getCurrentResult().data).toEqual([refetchedPost, OLDER_POST]);
});
