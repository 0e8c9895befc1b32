import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Adapters, ReadonlyStore } from '@/core/adapters';
import { createStoredValue, type StoredValue } from '@/core/storage/stored-value';
import {
  FEED_NAMES,
  isRefreshLocked,
  type FeedName,
  type FeedProgress,
  type FeedResult,
  type FeedRows,
  type FeedSnapshot,
  type FeedState,
  type FeedStates,
} from './feed';
import { ProviderError } from './providers/provider-error';

type FeedFetchers = {
  [Name in FeedName]: (onProgress: (progress: FeedProgress) => void) => Promise<FeedResult<FeedRows[Name]>>;
};

/** The latest valid result of each feed, in memory and in the key-value store. */
export interface FeedCache {
  store: ReadonlyStore<FeedStates>;
  /** Reads the stored snapshot on the first call. */
  loadFeed(name: FeedName): Promise<void>;
  /** Joins a refresh in progress. It never rejects: a failure is recorded in the state and keeps the snapshot. */
  refreshFeed(name: FeedName): Promise<void>;
  /** The rows after any refresh in progress. Rejects with a ProviderError when there is no snapshot. */
  requireRows<Name extends FeedName>(name: Name): Promise<FeedRows[Name][]>;
}

/** Increment it when a row type changes incompatibly. Rows are validated on fetch, not on each start. */
const CACHE_VERSION = 1;

const entrySchema = z.object({
  version: z.literal(CACHE_VERSION),
  snapshot: z.object({
    rows: z.custom<unknown[]>(Array.isArray),
    skippedRowCount: z.number(),
    fetchedAtMs: z.number(),
    dataTimeMs: z.number(),
  }),
});

/** In any other feed, an empty response is a fault and must not replace the cache. */
const OPTIONAL_ROW_FEEDS: FeedName[] = ['warnings', 'roadNotices'];

const INITIAL_STATE: FeedState = {
  isLoaded: false,
  snapshot: null,
  isRefreshing: false,
  progress: null,
  failure: null,
};

function createSnapshot<Row>({ exportedAtMs, ...result }: FeedResult<Row>, nowMs: number): FeedSnapshot<Row> {
  return { ...result, fetchedAtMs: nowMs, dataTimeMs: Math.min(exportedAtMs ?? nowMs, nowMs) };
}

export function createFeedCache(
  { keyValueStore, clock, networkType }: Pick<Adapters, 'keyValueStore' | 'clock' | 'networkType'>,
  fetchers: FeedFetchers,
): FeedCache {
  const store = createStore(
    () => Object.fromEntries(FEED_NAMES.map((name) => [name, INITIAL_STATE])) as FeedStates,
  );
  const loads = new Map<FeedName, Promise<void>>();
  const refreshes = new Map<FeedName, Promise<void>>();

  function getEntry(name: FeedName): StoredValue<z.infer<typeof entrySchema>> {
    return createStoredValue(keyValueStore, `conditions.${name}`, entrySchema);
  }

  function updateFeed(name: FeedName, changes: Partial<FeedState>): void {
    store.setState((states) => ({ [name]: { ...states[name], ...changes } }));
  }

  async function readSnapshot(name: FeedName): Promise<void> {
    // An unreadable entry is the same as no cache: the next refresh replaces it.
    const entry = await getEntry(name)
      .read()
      .catch(() => null);
    updateFeed(name, { isLoaded: true, snapshot: entry?.snapshot ?? null });
  }

  function loadFeed(name: FeedName): Promise<void> {
    if (!loads.has(name)) loads.set(name, readSnapshot(name));
    return loads.get(name)!;
  }

  function isOffline(): boolean {
    return networkType.getState() === 'none';
  }

  async function replaceSnapshot(name: FeedName): Promise<void> {
    await loadFeed(name);
    if (isOffline() || isRefreshLocked(store.getState()[name], clock.getTimeMs())) return;

    updateFeed(name, { isRefreshing: true });
    try {
      const result = await fetchers[name]((progress) => updateFeed(name, { progress }));
      if (result.rows.length === 0 && !OPTIONAL_ROW_FEEDS.includes(name))
        throw new ProviderError('invalid', `Feed ${name} has no rows`);
      const snapshot = createSnapshot<unknown>(result, clock.getTimeMs());
      updateFeed(name, { snapshot, failure: null });
      await getEntry(name).write({ version: CACHE_VERSION, snapshot });
    } catch (error) {
      const reason = error instanceof ProviderError ? error.reason : 'storage';
      // A lost connection is not a provider failure, so it does not delay the next attempt.
      if (!isOffline()) updateFeed(name, { failure: { reason, timeMs: clock.getTimeMs() } });
    } finally {
      updateFeed(name, { isRefreshing: false, progress: null });
    }
  }

  return {
    store,
    loadFeed,
    refreshFeed(name) {
      if (!refreshes.has(name))
        refreshes.set(
          name,
          replaceSnapshot(name).finally(() => refreshes.delete(name)),
        );
      return refreshes.get(name)!;
    },
    async requireRows(name) {
      await (refreshes.get(name) ?? loadFeed(name));
      const { snapshot, failure } = store.getState()[name];
      if (snapshot) return snapshot.rows;
      const reason = failure && failure.reason !== 'storage' ? failure.reason : 'unreachable';
      throw new ProviderError(reason, `Feed ${name} has no snapshot`);
    },
  };
}
