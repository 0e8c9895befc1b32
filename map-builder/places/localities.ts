import { group, least, rollup } from 'd3-array';
import { clamp } from 'es-toolkit/math';
import { getPlaneDistanceM, projectToPlane, type PlanePoint } from '@/core/geo/plane';
import type { Municipalities } from './municipalities';
import type { Locality, PlaceRecord, SettlementRank } from './place-record';
import type { Address } from './read-addresses';

/** A town's radius grows with its address count, within the limits of its rank. */
const TOWN_RADII_M: Record<SettlementRank, { min: number; max: number }> = {
  city: { min: 10_000, max: 12_000 },
  town: { min: 1800, max: 7000 },
  village: { min: 1000, max: 2000 },
  hamlet: { min: 500, max: 1000 },
};
const RADIUS_PER_ROOT_ADDRESS_M = 75;

export interface Localities {
  isInTown(point: PlanePoint): boolean;
  findLocality(record: PlaceRecord): Locality | null;
  /** The size of the town at `point`, or null outside towns. */
  findTownSize(point: PlanePoint): { addressCount: number; radiusM: number } | null;
}

interface Town {
  record: PlaceRecord;
  municipality: string | null;
  radiusM: number;
  addressCount: number;
}

/** Only towns of the point's own municipality count, which separates the towns of the capital area. */
function createTownFinder(towns: Town[]): (point: PlanePoint, municipality: string | null) => Town | null {
  const townsByMunicipality = group(towns, (town) => town.municipality);
  return (point, municipality) => {
    function getDistanceM({ record }: Town): number {
      return getPlaneDistanceM(point, record.shape.position);
    }
    const enclosingTowns = townsByMunicipality
      .get(municipality)
      ?.filter((town) => getDistanceM(town) <= town.radiusM);
    return least(enclosingTowns ?? [], getDistanceM) ?? null;
  };
}

function measureTowns(records: PlaceRecord[], addresses: Address[], { findName }: Municipalities): Town[] {
  const catchments = records.map((record) => ({
    record,
    municipality: findName(record.shape.position),
    radiusM: TOWN_RADII_M[record.settlementRank!].max,
    addressCount: 0,
  }));
  const findCatchment = createTownFinder(catchments);
  const addressCounts = rollup(
    addresses.filter(({ houseNumber }) => houseNumber !== null).map(projectToPlane),
    (points) => points.length,
    (point) => findCatchment(point, findName(point)),
  );
  return catchments.map((town) => {
    const addressCount = addressCounts.get(town) ?? 0;
    const { min, max } = TOWN_RADII_M[town.record.settlementRank!];
    const radiusM = clamp(RADIUS_PER_ROOT_ADDRESS_M * Math.sqrt(addressCount), min, max);
    return { ...town, addressCount, radiusM };
  });
}

export function createLocalities(
  records: PlaceRecord[],
  addresses: Address[],
  municipalities: Municipalities,
): Localities {
  const townRecords = records.filter(({ category }) => category === 'town');
  const findTown = createTownFinder(measureTowns(townRecords, addresses, municipalities));

  function findTownSize(point: PlanePoint): Town | null {
    return findTown(point, municipalities.findName(point));
  }

  return {
    findTownSize,
    isInTown: (point) => findTownSize(point) !== null,
    findLocality({ shape: { position }, category, source }) {
      const municipality = municipalities.findName(position);
      if (municipality === null || source === 'municipalities') return null;
      const town = category === 'town' ? null : findTown(position, municipality)?.record;
      return town
        ? { name: town.name, otherNames: [...town.otherNames, municipality] }
        : { name: municipality, otherNames: [] };
    },
  };
}
