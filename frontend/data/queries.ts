import type { Page } from '@diwan/contract/paging';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Loadable, PagedList } from '@/components/kit/loadable';
import { firstScreenDrawn } from '@/device/paint';
import type { Topic } from './changes';
import { useInSight } from './useInSight';
import { failedWith } from './call-error';

/** Its first part says which changes make the answer stale. */
export type Key = readonly [Topic, ...unknown[]];

const loadable = <Data>(
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'>,
  data: Data | undefined,
): Loadable<Data> => ({
  data,
  error: query.error,
  offline: query.isPaused || failedWith(query.error, 'offline'),
  reload: query.refetch,
});

type ReadOptions<Data> = Pick<
  UseQueryOptions<Data, Error, Data, Key>,
  'enabled' | 'meta' | 'placeholderData'
>;

// A screen that is out of sight stops listening, and catches up when it is shown again.

export function useRead<Data>(
  queryKey: Key,
  load: (signal: AbortSignal) => Promise<Data>,
  options?: ReadOptions<NoInfer<Data>>,
): Loadable<Data> {
  const subscribed = useInSight();
  const query = useQuery({
    ...options,
    queryKey,
    subscribed,
    queryFn: ({ signal }) => firstScreenDrawn.then(() => load(signal)),
  });
  return loadable(query, query.data);
}

export function usePages<Item>(
  queryKey: Key,
  load: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
  { searching = false, enabled = true } = {},
): PagedList<Item> {
  const query = useInfiniteQuery({
    queryKey,
    enabled,
    subscribed: useInSight(),
    queryFn: ({ pageParam, signal }) => firstScreenDrawn.then(() => load(pageParam, signal)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor ?? undefined,
    // Earlier results stay while the next letter's are on their way.
    placeholderData: (earlier) => (searching ? earlier : undefined),
    meta: { passing: searching },
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    ...loadable(query, items),
    hasMore: query.hasNextPage,
    loadingMore: query.isFetching,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}

/** A record from any loaded list under the key, so that its detail can open at once. */
export function findInPages<Item extends { id: string }>(
  client: QueryClient,
  queryKey: Key,
  id: string,
): Item | undefined {
  return client
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((item) => item.id === id);
}

/** Rewrites the items of every loaded list under the key. */
export function editPages<Item>(
  client: QueryClient,
  queryKey: Key,
  edit: (items: Item[]) => Item[],
): void {
  client.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && { ...data, pages: data.pages.map((page) => ({ ...page, items: edit(page.items) })) },
  );
}
