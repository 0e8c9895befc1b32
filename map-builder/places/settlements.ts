import { least } from 'd3-array';
import { projectToPlane } from '@/core/geo/plane';
import { foldName } from '@/core/places/fold-name';
import { createPointIndex } from '@/map-builder/geometry/point-index';
import { computeGapM } from '@/map-builder/geometry/shapes';
import type { PlaceRecord } from './place-record';
import type { Address } from './read-addresses';

const SAME_TOWN_DISTANCE_M = 4000;
const INHABITED_RADIUS_M = 800;
const MIN_SHARED_LETTER_COUNT = 5;
const HAYFIELD_PATTERN = /(tún|flöt|mói|mýri|völlur|vellir|veita|dældir|brekka|hvammur)$/i;

/** Vestmannaeyjar and Vestmannaeyjabær; Hrafnagilshverfi and Hrafnagil. */
function haveSimilarNames(first: PlaceRecord, second: PlaceRecord): boolean {
  const [firstName, secondName] = [foldName(first.name), foldName(second.name)];
  return (
    firstName.includes(secondName) ||
    secondName.includes(firstName) ||
    firstName.slice(0, MIN_SHARED_LETTER_COUNT) === secondName.slice(0, MIN_SHARED_LETTER_COUNT)
  );
}

/**
 * Returns `records` with one record for each settlement. OpenStreetMap gives the rank and the centre, and IS 50V
 * the official name. IS 50V's settlement class also holds hayfields and parts of towns, so a name that only it has
 * counts as a hamlet only when it is inhabited and away from other towns.
 */
export function reconcileSettlements(records: PlaceRecord[], addresses: Address[]): PlaceRecord[] {
  const osmTowns = records.filter(({ category }) => category === 'town');
  const unmatchedNames = new Set(records.filter(({ theme }) => theme === 'settlement'));
  const findAddresses = createPointIndex(addresses, projectToPlane);

  function isNear(first: PlaceRecord, second: PlaceRecord): boolean {
    return computeGapM(first.shape, second.shape) <= SAME_TOWN_DISTANCE_M;
  }

  const towns = osmTowns.map((town) => {
    const candidates = [...unmatchedNames].filter(
      (record) => isNear(town, record) && haveSimilarNames(town, record),
    );
    const official = least(candidates, ({ name }) => (name === town.name ? 0 : 1));
    if (!official) return town;
    unmatchedNames.delete(official);
    return {
      ...town,
      name: official.name,
      otherNames: [town.name, ...town.otherNames, ...official.otherNames],
    };
  });

  const remainingNames = [...unmatchedNames].map((record): PlaceRecord => {
    const isHamlet =
      !HAYFIELD_PATTERN.test(record.name) &&
      !osmTowns.some((town) => isNear(town, record)) &&
      findAddresses(record.shape.position, INHABITED_RADIUS_M).some(
        ({ houseNumber }) => houseNumber !== null,
      );
    return isHamlet
      ? { ...record, category: 'town', role: 'town', settlementRank: 'hamlet' }
      : { ...record, theme: 'land' };
  });

  const otherRecords = records.filter(({ category, theme }) => category !== 'town' && theme !== 'settlement');
  return [...towns, ...remainingNames, ...otherRecords];
}
