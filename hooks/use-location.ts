import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { PermissionName, PermissionStatus } from '@/core/adapters';
import type { Fix } from '@/core/location/fix';
import { useServices } from './use-services';
import { useStrings } from './use-strings';

/** Keeps the GPS receiver on while the calling screen is focused. */
export function useLocationUpdates(): void {
  const { location } = useServices();
  useFocusEffect(useCallback(() => location.subscribe({}), [location]));
}

/** Re-renders on every fix, so call it in the smallest component that shows the position. */
export function useFix(): Fix | null {
  return useStore(useServices().location.store, (state) => state.fix);
}

export function usePermission(name: PermissionName): PermissionStatus {
  return useStore(useServices().location.store, (state) => state.permissions[name]);
}

/** Names the system setting that the user must turn on. */
export function useLocationOffText(): string {
  const { common, map } = useStrings();
  return usePermission('foregroundLocation') === 'approximate' ? map.preciseLocationOff : common.locationOff;
}
