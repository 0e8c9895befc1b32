import type { Place, PlaceType } from './place';

const MIN_PREVIEW_COUNT = 3;

interface PlaceGroup {
  type: PlaceType;
  places: Place[];
  /** How many of `places` to show until the group is expanded. */
  previewCount: number;
}

/** A mountain without a mapped summit has no peak symbol on the map, but is listed with the peaks. */
function getGroupType({ type, category }: Place): PlaceType {
  return category === 'mountain' ? 'peak' : type;
}

/**
 * Groups ranked results by type, in the order of each group's best result. Groups are shortened so that weak
 * results do not push the next group off the screen, but never within the leading run of the ranking.
 */
export function groupPlaces(rankedPlaces: Place[]): PlaceGroup[] {
  const types = [...new Set(rankedPlaces.map(getGroupType))];
  return types.map((type) => {
    const places = rankedPlaces.filter((place) => getGroupType(place) === type);
    const leadingCount = places.filter((place, index) => place === rankedPlaces[index]).length;
    const previewCount = Math.max(leadingCount, MIN_PREVIEW_COUNT);
    // A row that reveals one result takes as much room as that result.
    return { type, places, previewCount: places.length > previewCount + 1 ? previewCount : places.length };
  });
}
