import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
  type QueryState,
} from '@tanstack/react-query';
import {
  type AsyncStorage,
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { queryKeys } from '@/lib/query-keys';

/** The queries that are available offline after a restart. */
const PERSISTED_KEYS: QueryKey[] = [
  queryKeys.me,
  queryKeys.badges,
  queryKeys.pack,
  queryKeys.packRequests,
  queryKeys.conversations,
  queryKeys.messages,
  queryKeys.feed,
  queryKeys.feedback,
];

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Android cannot read an AsyncStorage value of more than 2 MB.
const MAX_PAGE_COUNT = 5;
const MAX_THREAD_COUNT = 10;

type SavedQuery = PersistedClient['clientState']['queries'][number];

const SUCCESS_STATE: Partial<QueryState> = {
  status: 'success',
  error: null,
  fetchFailureCount: 0,
  fetchFailureReason: null,
  isInvalidated: true,
};

function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && PERSISTED_KEYS.some((key) => partialMatchKey(queryKey, key));
}

/** A `JSON.stringify` replacer that omits every coordinate and truncates paged lists. */
function replaceValue(key: string, value: unknown): unknown {
  if (key === 'lat' || key === 'lng') return undefined;
  const isPageList = (key === 'pages' || key === 'pageParams') && Array.isArray(value);
  return isPageList ? value.slice(0, MAX_PAGE_COUNT) : value;
}

function omitOlderThreads(queries: SavedQuery[]): SavedQuery[] {
  const olderThreads = queries
    .filter(({ queryKey }) => partialMatchKey(queryKey, queryKeys.messages))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_THREAD_COUNT);
  return queries.filter((query) => !olderThreads.includes(query));
}

/** Saves each query as stale and successful, so that its data survives a failed refetch. */
function serializeClient(client: PersistedClient): string {
  const queries = omitOlderThreads(client.clientState.queries).map((query) => ({
    ...query,
    state: { ...query.state, ...SUCCESS_STATE },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } }, replaceValue);
}

/** Saves the allow-listed queries on every change. Returns the function that loads them. */
export function persistQueries(
  queryClient: QueryClient,
  storage: AsyncStorage,
): () => Promise<void> {
  PERSISTED_KEYS.forEach((key) => queryClient.setQueryDefaults(key, { gcTime: Infinity }));
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeClient }),
    buster: Constants.expoConfig?.version,
  };
  persistQueryClientSubscribe({ ...options, dehydrateOptions: { shouldDehydrateQuery } });
  return () => persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS });
}
