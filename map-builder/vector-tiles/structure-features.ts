import type { TileLayerProperties } from '@/core/map-style/tile-schema';
import { getWayCoordinates, type OsmData, type OsmTags } from '@/map-builder/sources/osm';
import type { TileFeature } from '@/map-builder/tiles/encode-vector-tiles';

type StructureClass = TileLayerProperties['structures']['class'];

const MIN_ZOOMS: Record<StructureClass, number> = { runway: 9, taxiway: 11, powerLine: 11, pier: 12 };

function classifyStructure(tags: OsmTags): StructureClass | null {
  if (tags.area === 'yes') return null;
  if (tags.aeroway === 'runway' || tags.aeroway === 'taxiway') return tags.aeroway;
  if (tags.man_made === 'pier' || tags.man_made === 'breakwater' || tags.waterway === 'dam') return 'pier';
  return tags.power === 'line' ? 'powerLine' : null;
}

export function createStructureFeatures(osm: OsmData): TileFeature[] {
  return [...osm.ways.values()].flatMap((way): TileFeature[] => {
    const structureClass = classifyStructure(way.tags);
    if (!structureClass) return [];
    return [
      {
        layer: 'structures',
        properties: { class: structureClass },
        minZoom: MIN_ZOOMS[structureClass],
        geometry: { type: 'LineString', coordinates: getWayCoordinates(osm, way) },
      },
    ];
  });
}
