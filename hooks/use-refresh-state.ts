import { useStore } from 'zustand';
import { isRefreshLocked, TOPIC_FEEDS, type FeedFailure, type Topic } from '@/core/conditions/feed';
import { useCurrentTime } from './use-current-time';
import { useNetworkType } from './use-network-type';
import { useServices } from './use-services';

interface RefreshState {
  isRefreshing: boolean;
  isDisabled: boolean;
  /** Why Refresh is disabled, or why its result was not saved. */
  problem: FeedFailure['reason'] | 'offline' | null;
}

export function useRefreshState(topic: Topic): RefreshState {
  const { conditions, clock } = useServices();
  const isOffline = useNetworkType() === 'none';
  const names = TOPIC_FEEDS[topic];
  const isRefreshing = useStore(conditions.store, (states) =>
    names.some((name) => states[name].isRefreshing),
  );
  const failure = useStore(conditions.store, (states) => {
    const feeds = names.map((name) => states[name]);
    const failedFeed =
      feeds.find((feed) => isRefreshLocked(feed, clock.getTimeMs())) ??
      feeds.find((feed) => feed.failure?.reason === 'storage');
    return failedFeed?.failure ?? null;
  });
  // The lock expires without a change of state, so a timer runs the selector again.
  useCurrentTime(failure ? 1000 : 60_000);

  const problem = isOffline ? 'offline' : (failure?.reason ?? null);
  return { isRefreshing, problem, isDisabled: problem !== null && problem !== 'storage' };
}
