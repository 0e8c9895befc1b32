import type { PlaceCategory } from '@/core/places/place';
import { isWayName } from './classify-name';
import { hasOwnName, type PlaceRecord, type SettlementRank } from './place-record';

const MAX_PROMINENCE = 100;
/** This many points of popularity close 63 % of the gap between a place's base and the maximum. */
const POPULARITY_SCALE = 75;
const UNNAMED_PROMINENCE = 12;

const SIZE_CLASS_BASES = { small: 4, medium: 26, large: 52 };
const SETTLEMENT_BASES: Record<SettlementRank, number> = { city: 90, town: 66, village: 62, hamlet: 56 };

const CATEGORY_BASES: Partial<Record<PlaceCategory, number>> = {
  hut: 44,
  airport: 30,
  district: 30,
  hospital: 30,
  lighthouse: 32,
  museum: 32,
  pool: 32,
  campsite: 28,
  shelter: 28,
  protectedArea: 28,
  attraction: 28,
  glacier: 26,
  waterfall: 26,
  hotSpring: 26,
  beach: 26,
  church: 24,
  fuel: 24,
  island: 24,
  lodging: 22,
  health: 22,
  farm: 18,
  viewpoint: 18,
  groceries: 18,
  pharmacy: 18,
  police: 18,
  cave: 16,
  food: 16,
  road: 14,
  trail: 14,
  lake: 12,
  mountain: 12,
  charger: 12,
  ferry: 10,
  service: 10,
  bay: 8,
  river: 8,
  building: 6,
};

/** Summer cottages have house numbers too, so a village's address count is capped by its business count. */
const MAX_VILLAGE_ADDRESSES_PER_BUSINESS = 10;

interface TownSize {
  townAddressCount: number;
  townBusinessCount: number;
}

function scoreSettlement(rank: SettlementRank, { townAddressCount, townBusinessCount }: TownSize): number {
  const isVillage = rank === 'village' || rank === 'hamlet';
  const maxAddressCount = isVillage ? MAX_VILLAGE_ADDRESSES_PER_BUSINESS * (1 + townBusinessCount) : Infinity;
  return SETTLEMENT_BASES[rank] + 6 * Math.log10(1 + Math.min(townAddressCount, maxAddressCount));
}

/** The score for the place's measured size. Each tenfold increase adds a fixed amount. */
function scoreSize(
  { name, category, shape, elevationM, houses, trailId, settlementRank }: PlaceRecord,
  townSize: TownSize,
): number {
  const areaMagnitude = Math.log10(shape.areaM2 / 1e6);
  const lengthMagnitude = Math.log10(shape.lengthM / 1000);
  switch (category) {
    case 'town':
      return scoreSettlement(settlementRank!, townSize);
    case 'peak':
    case 'volcano':
      return 21 + (elevationM ?? 0) / 80;
    case 'street':
      return 14 + 5 * Math.log10(1 + houses.length);
    case 'road':
      return 16 + 16 * lengthMagnitude;
    case 'trail':
      // A trail that is named after its destination must not outrank it.
      return (trailId !== null && isWayName(name) ? 26 : 12) + 16 * lengthMagnitude;
    case 'river':
      return 26 * lengthMagnitude;
    case 'airport':
      return 38 + 14 * areaMagnitude;
    case 'lake':
    case 'glacier':
    case 'island':
      return 36 + 16 * areaMagnitude;
    default:
      return 22 + 7 * areaMagnitude;
  }
}

/** From 0 to 100: the highest score for the category, the size class or the measured size, raised by popularity. */
export function computeProminence(
  record: PlaceRecord,
  { popularityPoints, ...townSize }: { popularityPoints: number } & TownSize,
): number {
  if (!hasOwnName(record)) return UNNAMED_PROMINENCE;
  const base = Math.min(
    MAX_PROMINENCE,
    Math.max(
      CATEGORY_BASES[record.category] ?? 0,
      SIZE_CLASS_BASES[record.sizeClass ?? 'small'],
      scoreSize(record, townSize),
    ),
  );
  return Math.round(
    MAX_PROMINENCE - (MAX_PROMINENCE - base) * Math.exp(-popularityPoints / POPULARITY_SCALE),
  );
}
