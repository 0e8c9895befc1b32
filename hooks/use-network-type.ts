import { useStore } from 'zustand';
import type { NetworkType } from '@/core/adapters';
import { useServices } from './use-services';

export function useNetworkType(): NetworkType {
  return useStore(useServices().networkType);
}
