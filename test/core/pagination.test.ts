import { InfiniteQueryObserver } from '@tanstack/react-query';

import { listFeed } from '@/api/sdk.gen';
import type { PostView } from '@/api/types.gen';
import { createPagedQuery, updatePages } from '@/lib/pagination';
import { queryKeys } from '@/lib/query-keys';

import { buildPage, buildPost } from '../support/factories';
import { startCore } from '../support/start-core';

const NEWER_POST = buildPost();
const OLDER_POST = buildPost();

async function loadTwoPages() {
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
  await feed.fetchNextPage();
  return { feed, queryClient: core.queryClient };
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
