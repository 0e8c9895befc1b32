import { projectToPlane } from '@/core/geo/plane';
import { createPointIndex } from '@/map-builder/geometry/point-index';
import type { LabelRecord } from '@/map-builder/places/label-record';
import type { TileFeature } from '@/map-builder/tiles/encode-vector-tiles';
import { assignMinZooms } from './assign-min-zooms';
import { createPlaceLabel, hasIcon, PLACE_RULES } from './label-rules';

/** A place is urban when it has this many businesses around it. */
const URBAN_AREA = { radiusM: 1000, minBusinessCount: 15 };

export function createLabelFeatures(records: LabelRecord[]): Extract<TileFeature, { layer: 'labels' }>[] {
  const findBusinesses = createPointIndex(
    records.filter(({ theme }) => theme === 'business'),
    projectToPlane,
  );

  function isUrban(record: LabelRecord): boolean {
    return findBusinesses(projectToPlane(record), URBAN_AREA.radiusM).length >= URBAN_AREA.minBusinessCount;
  }

  const labels = records
    .map((record) => createPlaceLabel(record, { isUrban: isUrban(record) }))
    .sort((first, second) => second.priority - first.priority);
  return assignMinZooms(labels, PLACE_RULES).map(({ candidate: label, minZoom, side }, sortKey) => ({
    layer: 'labels',
    properties: {
      placeId: label.placeId,
      name: label.name,
      type: label.type,
      class: label.labelClass,
      rank: label.rank,
      minZoom,
      sortKey,
      ...(hasIcon(label.labelClass) && { side }),
      ...(label.elevationM !== null && { elevationM: Math.round(label.elevationM) }),
    },
    minZoom,
    geometry: { type: 'Point', coordinates: label.coordinate },
  }));
}
