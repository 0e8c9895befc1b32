import { toLatLon } from '@/core/geo/lat-lon';
import type { PlaceCategory } from '@/core/places/place';
import { createLineShape, createPointShape, createShape, type Shape } from '@/map-builder/geometry/shapes';
import { getWayCoordinates, type OsmData, type OsmTags } from '@/map-builder/sources/osm';
import { assembleOsmAreas } from '@/map-builder/sources/osm-areas';
import { moveAirportsToTerminals } from './airport-terminals';
import { classifyBuildingName, foldProperName, removeQualifier } from './classify-name';
import { classifyOsmTags, createTagMatcher, listPopularitySignals } from './classify-osm-tags';
import { createPlaceRecord, normalizeName, type PlaceRecord, type SettlementRank } from './place-record';

const NAME_KEYS = [
  'name',
  'name:is',
  'name:en',
  'alt_name',
  'official_name',
  'short_name',
  'loc_name',
  'old_name',
  'int_name',
  'brand',
];
const CODE_KEYS = ['iata', 'icao'];

/** These are worth a row among the nearest even without a name. */
const UNNAMED_CATEGORIES: PlaceCategory[] = [
  'hut',
  'shelter',
  'campsite',
  'waterfall',
  'hotSpring',
  'cave',
  'lighthouse',
  'viewpoint',
  'fuel',
  'charger',
  'hospital',
  'police',
  'toilets',
];

const THEMES: Partial<Record<PlaceCategory, PlaceRecord['theme']>> = {
  peak: 'land',
  volcano: 'land',
  mountain: 'land',
  valley: 'land',
  island: 'land',
  lake: 'water',
  river: 'water',
  waterfall: 'water',
  bay: 'sea',
  glacier: 'ice',
};

const isLinearFeature = createTagMatcher([
  'waterway=river|stream|waterfall',
  'natural=valley|ridge|cliff|gorge',
]);

/** The main name first. A value can hold several names: `Faxafoss/Vatnsleysufoss`. */
export function listOsmNames(tags: OsmTags): string[] {
  return NAME_KEYS.flatMap((key) => tags[key]?.split(/;|(?<=\p{L}{4}) ?\/ ?(?=\p{L}{4})/u) ?? [])
    .map(normalizeName)
    .filter(Boolean);
}

function isIndexed(tags: OsmTags): boolean {
  const category = classifyOsmTags(tags)?.category;
  if (!category) return false;
  return (
    listOsmNames(tags).length > 0 || (UNNAMED_CATEGORIES.includes(category) && tags.access !== 'private')
  );
}

function parseElevationM(text = ''): number | null {
  const match = /^(\d{1,4}(?:[.,]\d{1,2})?) ?m?$/.exec(text.trim());
  return match && Math.round(Number(match[1]!.replace(',', '.')));
}

/** Uses the name where the tags leave the kind open. */
function refineClassification(tags: OsmTags, name: string): Pick<PlaceRecord, 'category' | 'role'> {
  const classification = classifyOsmTags(tags)!;
  if (tags.natural === 'spring' && /(hver|laug|baðið|hot spring|hverasvæði)$/i.test(name))
    return { category: 'hotSpring', role: 'feature' };
  const isUnspecific = ['building', 'attraction'].includes(classification.category);
  const buildingCategory = isUnspecific ? classifyBuildingName(name) : null;
  return buildingCategory ? { category: buildingCategory, role: 'facility' } : classification;
}

/** `Básar` for the hut `Básar á Goðalandi`, and `lofthellir` for the attraction `Lofthellir Lava Cave`. */
function listShortNames(name: string, category: PlaceCategory): string[] {
  if (category === 'hut') return [removeQualifier(name)];
  return category === 'attraction' && name.includes(' ') ? [foldProperName(name)] : [];
}

function toRecord(tags: OsmTags, shape: Shape): PlaceRecord {
  const [name = '', ...otherNames] = listOsmNames(tags);
  const { category, role } = refineClassification(tags, name);
  return createPlaceRecord({
    source: 'osm',
    name,
    otherNames: [
      ...otherNames,
      ...listShortNames(name, category),
      ...CODE_KEYS.flatMap((key) => tags[key] ?? []),
    ],
    category,
    role,
    shape,
    theme: THEMES[category],
    settlementRank: category === 'town' ? (tags.place as SettlementRank) : null,
    elevationM: parseElevationM(tags.ele),
    signals: listPopularitySignals(tags),
  });
}

/** The nodes, areas and natural lines of an extract that are places. */
export function listOsmRecords(osm: OsmData): PlaceRecord[] {
  const nodeRecords = osm.taggedNodes
    .filter(({ tags }) => isIndexed(tags))
    .map(({ tags, coordinate }) => toRecord(tags, createPointShape(toLatLon(coordinate))));
  const areaRecords = assembleOsmAreas(osm, (tags) => isIndexed(tags) && !isLinearFeature(tags)).map(
    ({ tags, geometry }) => toRecord(tags, createShape(geometry)),
  );
  const lineRecords = [...osm.ways.values()]
    .filter(({ tags }) => isLinearFeature(tags) && isIndexed(tags))
    .flatMap((way) => {
      const line = getWayCoordinates(osm, way);
      return line.length < 2 ? [] : toRecord(way.tags, createLineShape(line));
    });
  return moveAirportsToTerminals([...nodeRecords, ...areaRecords, ...lineRecords]);
}
