import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isPreciseLocationRefused } from '@/core/location/location-permission';
import { getSignalStatus, type SignalStatus } from '@/core/navigation/guidance';
import {
  selectIsLowPower,
  selectTrip,
  type GuidingState,
  type NavigationState,
} from '@/core/navigation/navigation-state';
import { useCurrentTime } from './use-current-time';
import { usePermission } from './use-location';
import { useStoreWhileVisible } from './use-screen-visibility';
import { useServices } from './use-services';

const SIGNAL_CHECK_INTERVAL_MS = 3000;

export function useNavigatorState<Value>(selectValue: (state: NavigationState) => Value): Value {
  return useStore(useServices().navigator.store, selectValue);
}

/** Null outside guidance. Results are compared shallowly: select the displayed values, not the fix. */
export function useGuidance<Value>(selectValue: (state: GuidingState) => Value): Value | null {
  return useStoreWhileVisible(
    useServices().navigator.store,
    useShallow((state) => (state.status === 'guiding' ? selectValue(state) : null)),
  );
}

export function useIsNavigating(): boolean {
  return useNavigatorState((state) => selectTrip(state) !== null);
}

/** True while the black view covers the map. */
export function useIsLowPower(): boolean {
  return useNavigatorState(selectIsLowPower);
}

export function useSignalStatus(): SignalStatus | 'locationOff' {
  const nowMs = useCurrentTime(SIGNAL_CHECK_INTERVAL_MS);
  const isDenied = isPreciseLocationRefused(usePermission('foregroundLocation'));
  const signalStatus = useGuidance((state) => getSignalStatus(state, nowMs));
  return isDenied ? 'locationOff' : (signalStatus ?? 'waiting');
}
