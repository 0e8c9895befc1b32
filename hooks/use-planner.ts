import { useStore } from 'zustand';
import type { PlannerState } from '@/core/planner/planner-state';
import { useServices } from './use-services';

export function usePlannerState<Value>(selectValue: (state: PlannerState) => Value): Value {
  return useStore(useServices().planner.store, selectValue);
}

export function useIsPlannerOpen(): boolean {
  return usePlannerState((state) => state.isOpen);
}
