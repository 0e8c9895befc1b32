import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getPlan } from '@/core/plans/plan-repository';
import type { RoutePlan } from '@/core/plans/route-plan';
import {
  deleteSavedItem,
  listSavedItems,
  renameSavedItem,
  type SavedItem,
  type SavedItemReference,
} from '@/core/tracks/saved-items';
import { getTrackDetail, type TrackDetail } from '@/core/tracks/track-repository';
import { useServices } from './use-services';

const LIST_QUERY_KEY = ['savedItems'];

/** Reads again whenever the screen gains focus, because tracks and plans are saved on other screens. */
export function useSavedItems(): UseQueryResult<SavedItem[]> {
  const { userDatabase } = useServices();
  const query = useQuery({
    queryKey: LIST_QUERY_KEY,
    queryFn: () => listSavedItems(userDatabase),
    // Unchanged items keep their identity, so their cards are not rendered again.
    structuralSharing: true,
  });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

export function useTrackDetail(trackId: string): UseQueryResult<TrackDetail | null> {
  const { userDatabase } = useServices();
  return useQuery({ queryKey: ['track', trackId], queryFn: () => getTrackDetail(userDatabase, trackId) });
}

export function usePlan(planId: string): UseQueryResult<RoutePlan | null> {
  const { userDatabase } = useServices();
  return useQuery({ queryKey: ['plan', planId], queryFn: () => getPlan(userDatabase, planId) });
}

interface SavedItemMutations {
  renameItem(name: string): Promise<void>;
  deleteItem(): Promise<void>;
}

export function useSavedItemMutations(item: SavedItemReference): SavedItemMutations {
  const services = useServices();
  const queryClient = useQueryClient();
  return {
    async renameItem(name) {
      await renameSavedItem(services, item, name);
      queryClient.setQueryData<object | null>(
        [item.type, item.id],
        (detail) => detail && { ...detail, name },
      );
      await queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
    },
    async deleteItem() {
      await deleteSavedItem(services, item);
      await queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
    },
  };
}
