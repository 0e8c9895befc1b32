import type { LabelRecord } from '@/map-builder/places/label-record';
import type { TileFeature } from '@/map-builder/tiles/encode-vector-tiles';
import { assignMinZooms } from './assign-min-zooms';
import { createPlaceLabel, getSeawardSide, PLACE_SPACING } from './label-rules';

export function createLabelFeatures(records: LabelRecord[]): Extract<TileFeature, { layer: 'labels' }>[] {
  const labels = records.map(createPlaceLabel).sort((first, second) => second.priority - first.priority);
  return [...assignMinZooms(labels, PLACE_SPACING)].map(([label, minZoom], sortKey) => {
    const { id: placeId, name, type, elevationM } = label.record;
    return {
      layer: 'labels',
      properties: {
        placeId,
        name,
        type,
        class: label.labelClass,
        rank: label.rank,
        minZoom,
        sortKey,
        ...(type === 'town' && { side: getSeawardSide(label.record) }),
        ...(type === 'peak' && elevationM !== null && { elevationM: Math.round(elevationM) }),
      },
      minZoom,
      geometry: { type: 'Point', coordinates: label.coordinate },
    };
  });
}
