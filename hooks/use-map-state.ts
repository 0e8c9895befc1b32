import { useStore } from 'zustand';
import type { MapState } from '@/core/map/map-controller';
import { useServices } from './use-services';

export function useMapState<Value>(selectValue: (state: MapState) => Value): Value {
  return useStore(useServices().mapController.store, selectValue);
}
