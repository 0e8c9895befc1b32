import type { LabelRecord } from '@/map-builder/places/label-record';
import type { TileFeature } from '@/map-builder/tiles/encode-vector-tiles';
import { assignMinZooms } from './assign-min-zooms';
import { createContextFinder } from './label-context';
import { createPlaceLabel, hasIcon, PLACE_RULES } from './label-rules';

export function createLabelFeatures(records: LabelRecord[]): Extract<TileFeature, { layer: 'labels' }>[] {
  const findContext = createContextFinder(records);
  const labels = records
    .map((record) => createPlaceLabel(record, findContext(record)))
    .sort((first, second) => second.priority - first.priority);
  // With `sortKey` in the order of placement, the renderer resolves a collision as this stage did.
  const placements = assignMinZooms(labels, PLACE_RULES).sort(
    (first, second) => first.minZoom - second.minZoom,
  );
  return placements.map(({ candidate: label, minZoom, side }, sortKey) => ({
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
