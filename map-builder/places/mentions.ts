import { group } from 'd3-array';
import { getPlaneDistanceM } from '@/core/geo/plane';
import { foldName } from '@/core/places/fold-name';
import type { PlaceRecord } from './place-record';

/** The likelier a match is to be a coincidence, the nearer it has to be. */
const RADII_M = { derivedName: 8000, sameName: 3000, shortStem: 500 };
const MIN_STEM_LENGTH = 5;
const MIN_SHORT_STEM_LENGTH = 3;
/** Nearly every farm has an access road with its name and a four-digit number. */
const FARM_ROAD_PATTERN = /^\d{4} /;

/** True for what travellers use: sights, trails, facilities and public roads. */
function canMention({ source, name, role, category, signals }: PlaceRecord): boolean {
  if (source === 'trails' || signals.some((signal) => signal !== 'address')) return true;
  if (source !== 'osm' || category === 'service') return false;
  return role === 'facility' || (category === 'road' && !FARM_ROAD_PATTERN.test(name));
}

/** The folded name with a space at each end, so that `includes` can match at word boundaries. */
function toPaddedName({ name }: PlaceRecord): string {
  return ` ${foldName(name)} `;
}

/** Returns a function that counts the sights, trails, facilities and roads that are named after a place. */
export function createMentionCounter(records: PlaceRecord[]): (record: PlaceRecord) => number {
  const entries = records.filter(canMention).flatMap((record) => {
    const paddedName = toPaddedName(record);
    const wordPrefixes = new Set(paddedName.split(' ').map((word) => word.slice(0, MIN_SHORT_STEM_LENGTH)));
    return [...wordPrefixes].map((wordPrefix) => ({ record, paddedName, wordPrefix }));
  });
  const entriesByWordPrefix = group(entries, ({ wordPrefix }) => wordPrefix);

  return (record) => {
    const { position } = record.shape;
    const paddedName = toPaddedName(record);
    const stem = paddedName.trim().replace(/(ur|ir|ar|[aiu])$/, '');
    if (stem.length < MIN_SHORT_STEM_LENGTH) return 0;
    const wordStart = ` ${stem}`;

    function getRadiusM(otherName: string): number {
      if (otherName === paddedName) return RADII_M.sameName;
      const isDistinctive = stem.length >= MIN_STEM_LENGTH || otherName.includes(paddedName);
      return isDistinctive ? RADII_M.derivedName : RADII_M.shortStem;
    }

    const candidates = entriesByWordPrefix.get(stem.slice(0, MIN_SHORT_STEM_LENGTH)) ?? [];
    return candidates.filter(
      (other) =>
        other.record !== record &&
        other.paddedName.includes(wordStart) &&
        getPlaneDistanceM(position, other.record.shape.position) <= getRadiusM(other.paddedName),
    ).length;
  };
}
