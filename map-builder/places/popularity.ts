import { sum } from 'd3-array';
import { BUSINESS_CATEGORIES } from '@/core/places/category-match';
import { foldName } from '@/core/places/fold-name';
import { createPointIndex } from '@/map-builder/geometry/point-index';
import type { Localities } from './localities';
import { hasOwnName, type PopularitySignal, type PlaceRecord } from './place-record';
import type { Surroundings } from './surroundings';

/** These are ranked by their size alone. */
const SIZE_RANKED_CATEGORIES: PlaceRecord['category'][] = ['town', 'road', 'trail'];

const SIGNAL_POINTS: Record<PopularitySignal, number> = {
  attraction: 24,
  viewpoint: 12,
  signboard: 12,
  parking: 10,
  reserve: 8,
  volcano: 10,
  region: 20,
  locality: 10,
  footpath: 10,
  address: 8,
  wikipedia: 12,
  iata: 10,
};

/** Each doubling of a count adds `points`. */
const MENTIONS = { radiusM: 3000, points: 7, maxPoints: 22 };
const AMENITIES = { radiusM: 600, points: 4.5, maxPoints: 16 };
const FOOTPATH = { radiusM: 150, points: 8 };
/** Amenities in a town, or beside a hayfield or a farm, are probably there for something else. */
const SURROUNDINGS_FACTORS = { town: 0.4, minorName: 0.3 };
/** Visitors go to the edge of a mountain, a plateau or a beach. What is that far off counts for less. */
const WIDE_SURROUNDINGS = { maxRadiusM: 7500, factor: 0.5 };
const STREET_AMENITIES = { radiusM: 30, points: 5, maxPoints: 35 };
const MIN_STEM_LENGTH = 5;

function scoreCount(count: number, { points, maxPoints }: { points: number; maxPoints: number }): number {
  return Math.min(maxPoints, points * Math.log2(1 + count));
}

/** Matches the start of a compound or a declined form. A short name has to be a whole word. */
function toMentionPattern(name: string): string {
  const foldedName = foldName(name);
  const stem = foldedName.replace(/(ur|ir|ar|[aiu])$/, '');
  return stem.length >= MIN_STEM_LENGTH ? ` ${stem}` : ` ${foldedName} `;
}

/** Returns a function that scores the evidence that people visit a place. About 70 points is a national sight. */
export function createPopularityScorer(
  records: PlaceRecord[],
  { findAmenities, findFootpathVertices }: Pick<Surroundings, 'findAmenities' | 'findFootpathVertices'>,
  localities: Pick<Localities, 'isInTown'>,
): (record: PlaceRecord, extentM: number) => number {
  const findMappedNames = createPointIndex(
    records
      .filter(
        ({ source, role, category, signals }) =>
          source === 'trails' ||
          signals.some((signal) => signal !== 'address') ||
          (source === 'osm' && (role === 'facility' || category === 'road')),
      )
      .map((record) => ({ record, text: ` ${foldName(record.name)} ` })),
    ({ record }) => record.shape.position,
  );

  /** Hotels, campsites, roads and sights nearby that are named after the place. */
  function scoreMentions(record: PlaceRecord): number {
    const mappedNames = findMappedNames(record.shape.position, MENTIONS.radiusM);
    if (mappedNames.length === 0) return 0;
    const pattern = toMentionPattern(record.name);
    return scoreCount(
      mappedNames.filter((other) => other.record !== record && other.text.includes(pattern)).length,
      MENTIONS,
    );
  }

  function scoreStreet({ houses }: PlaceRecord): number {
    const frontage = new Set(houses.flatMap((house) => findAmenities(house, STREET_AMENITIES.radiusM)));
    return scoreCount(frontage.size, STREET_AMENITIES);
  }

  function scoreVicinity({ shape: { position } }: PlaceRecord, minRadiusM: number): number {
    const amenities = findAmenities(position, Math.max(AMENITIES.radiusM, minRadiusM));
    const footpathVertices = findFootpathVertices(position, Math.max(FOOTPATH.radiusM, minRadiusM));
    return scoreCount(amenities.length, AMENITIES) + (footpathVertices.length > 0 ? FOOTPATH.points : 0);
  }

  function scoreSurroundings(record: PlaceRecord, extentM: number): number {
    const isLandform =
      record.category === 'beach' || (record.theme === 'land' && record.category !== 'district');
    const radiusM = isLandform ? Math.min(extentM / 2, WIDE_SURROUNDINGS.maxRadiusM) : 0;
    const points = Math.max(
      scoreVicinity(record, 0),
      radiusM > 0 ? scoreVicinity(record, radiusM) * WIDE_SURROUNDINGS.factor : 0,
    );
    return points > 0 && localities.isInTown(record.shape.position)
      ? points * SURROUNDINGS_FACTORS.town
      : points;
  }

  return (record, extentM) => {
    const { category, role } = record;
    if (!hasOwnName(record) || SIZE_RANKED_CATEGORIES.includes(category)) return 0;
    if (category === 'street') return scoreStreet(record);
    const signalPoints = sum(record.signals, (signal) => SIGNAL_POINTS[signal]);
    if (BUSINESS_CATEGORIES.includes(category) || category === 'building') return signalPoints;

    // A facility or a farm often shares its name with its neighbours because all are named after a third place.
    const mentionFactor = role === 'facility' || category === 'farm' ? 0.5 : 1;
    const namePoints = signalPoints + scoreMentions(record) * mentionFactor;
    const isMinorName = namePoints === 0 && (category === 'place' || category === 'farm');
    return (
      namePoints + scoreSurroundings(record, extentM) * (isMinorName ? SURROUNDINGS_FACTORS.minorName : 1)
    );
  };
}
