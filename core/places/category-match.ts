import type { ParsedQuery } from './parse-query';
import type { PlaceCategory } from './place';

export const BUSINESS_CATEGORIES: PlaceCategory[] = [
  'fuel',
  'charger',
  'lodging',
  'food',
  'groceries',
  'health',
  'hospital',
  'pharmacy',
  'police',
  'toilets',
  'ferry',
  'service',
];

/** `Vík campsite` asks for a campsite at Vík, whereas `Dynjandi waterfall` describes Dynjandi itself. */
export const FACILITY_CATEGORIES: PlaceCategory[] = [
  'hut',
  'shelter',
  'campsite',
  'pool',
  'lighthouse',
  'airport',
  'church',
  'museum',
  ...BUSINESS_CATEGORIES,
];

/** The sources do not say what these are, so any of them could be a waterfall or a lake. */
const UNSPECIFIC_CATEGORIES: PlaceCategory[] = [
  'place',
  'attraction',
  'viewpoint',
  'district',
  'protectedArea',
];
/** Farms are not among these, because a beach or a waterfall often goes by its farm's name. */
const BUILT_CATEGORIES: PlaceCategory[] = ['town', 'street', 'building', ...FACILITY_CATEGORIES];

/** The other categories that a category word can describe: the village of Grímsey is an island. */
const ACCEPTED_CATEGORIES: Partial<Record<PlaceCategory, PlaceCategory[]>> = {
  peak: ['volcano', 'mountain'],
  volcano: ['peak', 'mountain'],
  health: ['hospital'],
  island: ['town'],
};

const PENALTIES = { unspecific: 8, otherLandform: 16, built: 45, wrongKind: 70 };

/** How much a place loses for not being what the query's category words ask for. */
export function getCategoryPenalty(
  { categories, categoryWords }: ParsedQuery,
  category: PlaceCategory,
  foldedName: string,
): number {
  if (categories.length === 0 || categories.includes(category)) return 0;
  if (ACCEPTED_CATEGORIES[categories[0]!]?.includes(category)) return 0;
  // Some museums are mapped as attractions. A longer name would say so itself.
  if (categories[0] === 'museum' && category === 'attraction' && !foldedName.includes(' ')) return 0;
  // A road number implies its category without a word.
  if (categoryWords.length === 0) return PENALTIES.wrongKind;
  if (categoryWords.every((word) => foldedName.includes(word))) return PENALTIES.unspecific;
  if (categories.some((expected) => FACILITY_CATEGORIES.includes(expected))) return PENALTIES.wrongKind;
  if (UNSPECIFIC_CATEGORIES.includes(category)) return PENALTIES.unspecific;
  return BUILT_CATEGORIES.includes(category) ? PENALTIES.built : PENALTIES.otherLandform;
}
