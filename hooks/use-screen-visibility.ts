import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { ReadonlyStore, Unsubscribe } from '@/core/adapters';
import { useServices } from './use-services';

/** False in the background, and behind another tab or screen. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useStore(useServices().appState, (state) => state === 'active');
  return isFocused && isInForeground;
}

function skipSubscription(): Unsubscribe {
  return () => {};
}

/** Like `useStore`, but a change causes no render until the caller's screen is visible again. */
export function useStoreWhileVisible<State, Value>(
  store: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
): Value {
  const subscribe = useIsScreenVisible() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
