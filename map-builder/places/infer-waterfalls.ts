import type { PlaceCategory } from '@/core/places/place';
import { hasOwnName, type PopularitySignal, type PlaceRecord } from './place-record';
import type { Surroundings } from './surroundings';

const MAX_RIVER_DISTANCE_M = 100;
const UNSPECIFIC_CATEGORIES: PlaceCategory[] = ['place', 'attraction', 'viewpoint'];
const SIGHT_SIGNALS: PopularitySignal[] = ['attraction', 'viewpoint', 'signboard'];

const WATERFALL_NAME = /^\S+foss(ar)?$/;
/** Pools, springs, fords, gorges and the other things that are named along a river. */
const OTHER_WATER_NAME =
  /(hylur|pollur|pyttur|vatn|lón|lónið|lind|lindir|kelda|botnar|vað|ós|mót|vík|mýri|gil|gljúfur|gjá|eyri|hólmi)$/i;

function isWaterSight({ name, theme, signals }: PlaceRecord): boolean {
  return (
    theme === 'water' &&
    signals.some((signal) => SIGHT_SIGNALS.includes(signal)) &&
    !OTHER_WATER_NAME.test(name)
  );
}

/**
 * Classifies the waterfalls that no source calls one: a name in -foss of any class, or a water name on a river that
 * people come to look at and whose ending says nothing else, such as Glymur.
 */
export function inferWaterfalls(
  records: PlaceRecord[],
  { findRiverVertices }: Pick<Surroundings, 'findRiverVertices'>,
): PlaceRecord[] {
  function isWaterfall(record: PlaceRecord): boolean {
    if (!UNSPECIFIC_CATEGORIES.includes(record.category) || !hasOwnName(record)) return false;
    // A name in -foss that has an address is a farm.
    if (WATERFALL_NAME.test(record.name)) return !record.signals.includes('address');
    return isWaterSight(record) && findRiverVertices(record.shape.position, MAX_RIVER_DISTANCE_M).length > 0;
  }

  return records.map((record) =>
    isWaterfall(record) ? { ...record, category: 'waterfall', theme: 'water' } : record,
  );
}
