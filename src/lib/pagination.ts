import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

type Cursor = string | null;

/** The cached form of a paged list. */
export type Pages<Item> = InfiniteData<Page<Item>, Cursor>;

export function flattenPages<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Options for `useInfiniteQuery`, whose `data` is then the items of all loaded pages. */
export function createPagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<{ data: Page<Item> }>,
): UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor> {
  return {
    queryKey,
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam)).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
  };
}

/** An updater for `setQueryData` that applies `updateItems` to each loaded page. */
export function updatePages<Item>(
  updateItems: (items: Item[], pageIndex: number) => Item[],
): (data: Pages<Item> | undefined) => Pages<Item> | undefined {
  return (data) =>
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })),
    };
}

/** An updater for `setQueryData` that puts `item` first, and removes any earlier copy of it. */
export function prependItem<Item extends { id: string }>(
  item: Item,
): (data: Pages<Item> | undefined) => Pages<Item> | undefined {
  return updatePages((items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    return pageIndex === 0 ? [item, ...otherItems] : otherItems;
  });
}

/** Never cancels a refetch in flight, which may be removing a pin or bringing a missed message. */
export async function loadNextPage(query: UseInfiniteQueryResult<unknown[]>): Promise<void> {
  if (!query.hasNextPage) return;
  const itemCount = query.data?.length ?? 0;
  const result = await query.fetchNextPage({ cancelRefetch: false });
  // During a refetch, that call only waits for the refetch and adds no page.
  const isPageMissing = result.isSuccess && result.hasNextPage && result.data.length <= itemCount;
  if (isPageMissing) await query.fetchNextPage({ cancelRefetch: false });
}
