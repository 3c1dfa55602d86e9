import {
  MutationCache,
  notifyManager,
  QueryCache,
  QueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { watchForeground } from '@/device/foreground';
import { localData } from '@/device/local-data';
import { isSignedIn, personalKey } from '@/stores/session';
import { toast } from '@/stores/toasts';
import { failedWith } from './call-error';

declare module '@tanstack/react-query' {
  interface Register {
    /** `passing` keeps an answer, such as a search, out of the stored cache. */
    queryMeta: { passing?: boolean };
    /** `quiet` says that the caller shows a failure itself. */
    mutationMeta: { quiet?: boolean };
  }
}

const MINUTE = 60_000;
const kept = { queries: 120, pages: 2, characters: 2_000_000, age: 30 * 24 * 60 * MINUTE };
const SAVE_DELAY_MS = 400;

// With the default timer, a tap's effect would miss the frame that the tap itself draws.
notifyManager.setScheduler(queueMicrotask);

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // Live events mark what is stale, so time alone seldom has to.
      queries: {
        staleTime: 5 * MINUTE,
        gcTime: 24 * 60 * MINUTE,
        retry: false,
        refetchOnReconnect: 'always',
      },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        if (failedWith(error, 'not_found', 'forbidden')) query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.quiet) toast(error.message);
      },
    }),
  });

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, kept.pages), pageParams: pageParams.slice(0, kept.pages) }
    : data;
}

/** The newest answers that fit, each stale, so that it is shown at once and then checked. */
function bounded(snapshot: PersistedClient): PersistedClient {
  let room = kept.characters;
  const queries = [...snapshot.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, kept.queries)
    .map(({ state, queryKey, queryHash, dehydratedAt }) => ({
      queryKey,
      queryHash,
      dehydratedAt,
      state: {
        ...state,
        data: firstPages(state.data),
        status: 'success' as const,
        error: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => (room -= JSON.stringify(query).length) > 0);
  return { ...snapshot, clientState: { mutations: [], queries } };
}

/** Fills the client from one person's stored cache and keeps that current until it is stopped. */
export async function attachStoredCache(
  queryClient: QueryClient,
  userId: string,
): Promise<() => void> {
  const key = personalKey(userId, 'cache');
  let unsaved: PersistedClient | undefined;

  function save(): void {
    if (unsaved && isSignedIn(userId)) {
      void localData.setItem(key, JSON.stringify(bounded(unsaved)));
    }
    unsaved = undefined;
  }

  const persister: Persister = {
    persistClient(snapshot) {
      if (!unsaved) setTimeout(save, SAVE_DELAY_MS);
      unsaved = snapshot;
    },
    restoreClient: async () =>
      (JSON.parse((await localData.getItem(key)) ?? 'null') as PersistedClient | null) ?? undefined,
    removeClient: () => localData.removeItem(key),
  };
  const [stopSaving, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: kept.age,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.passing,
    },
  });
  // A damaged cache has been removed by now, and is simply loaded again.
  await restored.catch(() => undefined);
  const stopWatching = watchForeground(save);

  return () => {
    unsaved = undefined;
    stopSaving();
    stopWatching();
  };
}
