import { rollup, sort } from 'd3-array';
import { BUSINESS_CATEGORIES } from '@/core/places/category-match';
import { foldName } from '@/core/places/fold-name';
import { joinBoxes } from '@/map-builder/geometry/shapes';
import { readOsm } from '@/map-builder/sources/osm';
import { listAddressRecords } from './address-records';
import { inferWaterfalls } from './infer-waterfalls';
import { createLocalities, type Localities } from './localities';
import { mergeRecords } from './merge-records';
import { readMunicipalities } from './municipalities';
import { listOsmRecords } from './osm-records';
import type { IndexedPlace, PlaceRecord } from './place-record';
import { createPopularityScorer } from './popularity';
import { computeProminence } from './prominence';
import { readAddresses } from './read-addresses';
import { readPlaceNames } from './read-place-names';
import { removeRedundantPlaces } from './remove-redundant-places';
import { reconcileSettlements } from './settlements';
import { indexSurroundings, type Surroundings } from './surroundings';
import { addVisitorNames } from './visitor-names';
import { listNamedWays, listWayRecords, type NamedWay } from './way-records';

/** The default extent of a feature that the sources give only as a point. */
const SIZE_CLASS_EXTENTS_M = { small: 0, medium: 3000, large: 15_000 };

interface OsmContent {
  records: PlaceRecord[];
  ways: NamedWay[];
  surroundings: Surroundings;
}

/** A function of its own, so that the extract can be garbage-collected before the other sources are read. */
async function readOsmContent(sourcesDirectory: string): Promise<OsmContent> {
  const osm = await readOsm(sourcesDirectory);
  return { records: listOsmRecords(osm), ways: listNamedWays(osm), surroundings: indexSurroundings(osm) };
}

interface PlaceSources {
  records: PlaceRecord[];
  surroundings: Surroundings;
  localities: Localities;
}

export async function readPlaceSources(sourcesDirectory: string): Promise<PlaceSources> {
  const osm = await readOsmContent(sourcesDirectory);
  const addresses = await readAddresses(sourcesDirectory);
  const municipalities = await readMunicipalities(sourcesDirectory);
  const namedRecords = reconcileSettlements(
    [...osm.records, ...(await readPlaceNames(sourcesDirectory))],
    addresses,
  );
  const localities = createLocalities(namedRecords, addresses, municipalities);
  const records = [
    ...namedRecords,
    ...municipalities.records,
    ...listWayRecords(osm.ways, localities),
    ...listAddressRecords(addresses, localities),
  ];
  return { records, surroundings: osm.surroundings, localities };
}

function computeExtentM({ shape, sizeClass }: PlaceRecord): number {
  const [minX, minY, maxX, maxY] = joinBoxes(shape.boxes);
  return Math.max(maxX - minX, maxY - minY) || SIZE_CLASS_EXTENTS_M[sizeClass ?? 'small'];
}

/** Merges and ranks the records. They are sorted by name, so that one search reads neighbouring database pages. */
export function buildPlaces({ records, surroundings, localities }: PlaceSources): IndexedPlace[] {
  const mergedRecords = removeRedundantPlaces(
    inferWaterfalls(mergeRecords(records), surroundings),
    localities,
  );
  const scorePopularity = createPopularityScorer(mergedRecords, surroundings, localities);
  const businessCountsByTown = rollup(
    mergedRecords.filter(({ category }) => BUSINESS_CATEGORIES.includes(category)),
    (businesses) => businesses.length,
    ({ shape }) => localities.findTownSize(shape.position),
  );
  const places = mergedRecords.map((record) => {
    const town = record.category === 'town' ? localities.findTownSize(record.shape.position) : null;
    const extentM = Math.round(town?.radiusM ?? computeExtentM(record));
    return {
      record,
      locality: localities.findLocality(record),
      prominence: computeProminence(record, {
        popularityPoints: scorePopularity(record, extentM),
        townAddressCount: town?.addressCount ?? 0,
        townBusinessCount: (town && businessCountsByTown.get(town)) ?? 0,
      }),
      extentM,
    };
  });
  addVisitorNames(places);
  return sort(places, ({ record }) => foldName(record.name));
}
