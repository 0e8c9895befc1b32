import type { UseQueryResult } from '@tanstack/react-query';
import type { Trail } from '@/core/trails/trail';
import type { TrailGuide } from '@/core/trails/trail-guide';
import { usePackageQuery } from './use-package-query';
import { useServices } from './use-services';

export function useTrailGuide(): UseQueryResult<TrailGuide | null> {
  return usePackageQuery(useServices().mapData.trailGuide, {
    queryKey: ['trailGuide'],
    readData: (trailGuide) => trailGuide,
  });
}

/** `data` is null without a Base map, and `data.trail` is null when the map has no such trail. */
export function useTrail(trailId: string): UseQueryResult<{ trail: Trail | null } | null> {
  return usePackageQuery(useServices().mapData.trailGuide, {
    queryKey: ['trail', trailId],
    readData: async (trailGuide) => ({ trail: await trailGuide.getTrail(trailId) }),
  });
}
