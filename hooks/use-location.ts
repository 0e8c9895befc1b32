import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { PermissionName, PermissionStatus } from '@/core/adapters';
import type { Fix } from '@/core/location/fix';
import { useServices } from './use-services';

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
