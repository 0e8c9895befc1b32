import { sum } from 'd3-array';
import { BUSINESS_CATEGORIES } from '@/core/places/category-match';
import { createPointIndex } from '@/map-builder/geometry/point-index';
import type { Localities } from './localities';
import { createMentionCounter } from './mentions';
import { hasOwnName, type PopularitySignal, type PlaceRecord } from './place-record';
import type { Surroundings } from './surroundings';

/** These are ranked by their size alone. */
const SIZE_RANKED_CATEGORIES: PlaceRecord['category'][] = ['town', 'road', 'trail'];
const DESTINATION_CATEGORIES: PlaceRecord['category'][] = ['waterfall', 'cave', 'hotSpring', 'town'];

const SIGNAL_POINTS: Record<PopularitySignal, number> = {
  attraction: 24,
  viewpoint: 20,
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
const MENTIONS = { points: 7, maxPoints: 22 };
const AMENITIES = { radiusM: 600, points: 4.5, maxPoints: 16 };
const REGIONAL_TOURISM = { radiusM: 10_000, points: 1, maxPoints: 8 };
const STREET_TOURISM = { radiusM: 30, points: 5, maxPoints: 35 };

const FOOTPATH = { radiusM: 150, points: 8 };
/** A path that ends at a place was made to reach it, whereas one that passes may lead elsewhere. */
const FOOTPATH_END = { radiusM: 50, points: 15 };
/** Sights this close to each other share the credit for their amenities. */
const SHARED_AMENITIES_RADIUS_M = 2 * AMENITIES.radiusM;
/** Amenities in a town, or beside a hayfield or a farm, are probably there for something else. */
const SURROUNDINGS_FACTORS = { town: 0.4, minorName: 0.3 };
/** Visitors go to the edge of a mountain, a plateau or a beach. What is that far off counts for less. */
const WIDE_SURROUNDINGS = { maxRadiusM: 7500, factor: 0.5 };

function scoreCount(count: number, { points, maxPoints }: { points: number; maxPoints: number }): number {
  return Math.min(maxPoints, points * Math.log2(1 + count));
}

function isDestination({ name, category, signals }: PlaceRecord): boolean {
  const isSight = signals.includes('attraction') || signals.includes('viewpoint');
  return name !== '' && (isSight || DESTINATION_CATEGORIES.includes(category));
}

/** Returns a function that scores the evidence that people visit a place. About 70 points is a national sight. */
export function createPopularityScorer(
  records: PlaceRecord[],
  surroundings: Omit<Surroundings, 'findRiverVertices'>,
  localities: Pick<Localities, 'isInTown'>,
): (record: PlaceRecord, extentM: number) => number {
  const { findAmenities, findFootpathEnds, findFootpathVertices, findTourismSites } = surroundings;
  const countMentions = createMentionCounter(records);
  const findDestinations = createPointIndex(records.filter(isDestination), ({ shape }) => shape.position);

  function scoreStreet({ houses }: PlaceRecord): number {
    const sites = new Set(houses.flatMap((house) => findTourismSites(house, STREET_TOURISM.radiusM)));
    return scoreCount(sites.size, STREET_TOURISM);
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
    if (points === 0) return 0;
    const { position } = record.shape;
    if (localities.isInTown(position)) return points * SURROUNDINGS_FACTORS.town;
    const otherDestinations = findDestinations(position, SHARED_AMENITIES_RADIUS_M).filter(
      ({ name }) => !name.includes(record.name),
    );
    return points / Math.sqrt(1 + otherDestinations.length);
  }

  function scoreFootpathEnd({ shape: { position } }: PlaceRecord): number {
    const isAtEnd = findFootpathEnds(position, FOOTPATH_END.radiusM).length > 0;
    return isAtEnd && !localities.isInTown(position) ? FOOTPATH_END.points : 0;
  }

  function scoreRegion({ shape }: PlaceRecord): number {
    return scoreCount(findTourismSites(shape.position, REGIONAL_TOURISM.radiusM).length, REGIONAL_TOURISM);
  }

  return (record, extentM) => {
    const { category, role } = record;
    if (!hasOwnName(record) || SIZE_RANKED_CATEGORIES.includes(category)) return 0;
    if (category === 'street') return scoreStreet(record);
    const signalPoints = sum(record.signals, (signal) => SIGNAL_POINTS[signal]);
    if (BUSINESS_CATEGORIES.includes(category) || category === 'building') return signalPoints;

    // A facility or a farm often shares its name with its neighbours because all are named after a third place.
    const mentionFactor = role === 'facility' || category === 'farm' ? 0.5 : 1;
    const namePoints = signalPoints + scoreCount(countMentions(record), MENTIONS) * mentionFactor;
    // Every part of a town has amenities.
    if (category === 'district' && localities.isInTown(record.shape.position)) return namePoints;
    const isMinorName = namePoints === 0 && (category === 'place' || category === 'farm');
    const surroundingsPoints = scoreSurroundings(record, extentM) + scoreRegion(record);
    const surroundingsFactor = isMinorName ? SURROUNDINGS_FACTORS.minorName : 1;
    return namePoints + scoreFootpathEnd(record) + surroundingsPoints * surroundingsFactor;
  };
}
