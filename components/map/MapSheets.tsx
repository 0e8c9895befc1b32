import type { ReactElement } from 'react';
import { RoadSegmentSheet } from '@/components/conditions/RoadSegmentSheet';
import { LayersSheet } from '@/components/layers/LayersSheet';
import { PlannerSheet } from '@/components/planner/PlannerSheet';
import { PlaceSheet } from '@/components/search/PlaceSheet';
import { PointSheet } from '@/components/search/PointSheet';
import { useMapState } from '@/hooks/use-map-state';
import { useIsPlannerOpen } from '@/hooks/use-planner';

/** Shows at most one sheet: a detail sheet, or else the planner. */
export function MapSheets(): ReactElement | null {
  const sheet = useMapState((state) => state.sheet);
  const isPlannerOpen = useIsPlannerOpen();

  switch (sheet?.type) {
    case 'layers':
      return <LayersSheet />;
    case 'place':
      return <PlaceSheet placeId={sheet.placeId} />;
    case 'point':
      return <PointSheet point={sheet.point} />;
    case 'roadSegment':
      return <RoadSegmentSheet segmentId={sheet.segmentId} />;
    case undefined:
      return isPlannerOpen ? <PlannerSheet /> : null;
  }
}
