import type { FeatureCollection } from 'geojson';
import type { OsmData } from '@/map-builder/sources/osm';
import { assembleOsmAreas } from '@/map-builder/sources/osm-areas';

/** The level of a sveitarfélag in OpenStreetMap. */
const MUNICIPALITY_ADMIN_LEVEL = '6';

/** The municipalities of an extract, with the property names of IS 50V. */
export function extractMunicipalities(osm: OsmData): FeatureCollection {
  const areas = assembleOsmAreas(
    osm,
    (tags) =>
      tags.boundary === 'administrative' &&
      tags.admin_level === MUNICIPALITY_ADMIN_LEVEL &&
      Boolean(tags.name),
  ).filter((area) => area.elementType === 'relation');
  if (areas.length === 0)
    throw new Error(
      `the extract has no administrative boundary with admin_level=${MUNICIPALITY_ADMIN_LEVEL}`,
    );
  return {
    type: 'FeatureCollection',
    features: areas.map(({ tags, geometry }) => ({
      type: 'Feature',
      properties: { sveitarfelag: tags.name },
      geometry,
    })),
  };
}
