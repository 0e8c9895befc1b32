import { groups, range, sort } from 'd3-array';
import type { Database } from 'node-sqlite3-wasm';
import type { PlanePoint } from '@/core/geo/plane';
import { getCellScope, TIER_SIZES, TRIGRAM_SCOPE } from '@/core/places/index-format';
import { PROMINENCE_WEIGHT, UNMATCHED_NAME_WORD_PENALTY } from '@/core/places/ranking';
import { toSearchKey } from '@/core/places/search-key';
import { listTrigrams } from '@/core/places/typos';
import { isStopWord } from '@/core/places/vocabulary';
import { insertRows, type Row } from '@/map-builder/node-adapters/insert-rows';

/** Makes a posting's weight predict the score of a match on one word of a longer name. */
const WORD_WEIGHT_PENALTY = Math.round(UNMATCHED_NAME_WORD_PENALTY / PROMINENCE_WEIGHT);

interface SearchablePlace {
  foldedNames: string[];
  prominence: number;
  position: PlanePoint;
}

interface Posting {
  key: string;
  placeId: number;
  weight: number;
  position: PlanePoint;
  /** The place's rank by prominence, from 0. */
  rank: number;
}

/** One key for each whole name, and one for each word of a name that has several. */
function listWeightedKeys({ foldedNames, prominence }: SearchablePlace): [key: string, weight: number][] {
  const weights = new Map<string, number>();
  for (const word of foldedNames.filter((name) => name.includes(' ')).flatMap((name) => name.split(' '))) {
    if (word.length > 1 && !isStopWord(word))
      weights.set(toSearchKey(word), prominence - WORD_WEIGHT_PENALTY);
  }
  for (const name of foldedNames) weights.set(toSearchKey(name), prominence);
  return [...weights];
}

/** Sorted by key and then by weight, so that a truncated lookup keeps a key's most prominent places. */
function listPostings(places: SearchablePlace[]): Posting[] {
  const rankedIds = sort(range(places.length), (placeId) => -places[placeId]!.prominence);
  const postings = rankedIds.flatMap((placeId, rank) => {
    const place = places[placeId]!;
    return listWeightedKeys(place).map(([key, weight]) => ({
      key,
      placeId,
      weight,
      position: place.position,
      rank,
    }));
  });
  return postings.sort((first, second) => {
    if (first.key === second.key) return second.weight - first.weight;
    return first.key < second.key ? -1 : 1;
  });
}

function writeScope(database: Database, scope: number, postings: Posting[], firstPostingId: number): void {
  const terms: [scope: number, key: string, firstPostingId: number, lastPostingId: number][] = [];
  const postingRows = postings.map(({ key, placeId, weight, position }, index): Row => {
    const postingId = firstPostingId + index;
    const term = terms.at(-1);
    if (term?.[1] === key) term[3] = postingId;
    else terms.push([scope, key, postingId, postingId]);
    return [postingId, placeId, weight, position.x, position.y];
  });
  insertRows(database, 'postings', postingRows);
  insertRows(database, 'terms', terms);
  if (scope !== TRIGRAM_SCOPE) return;
  const trigramRows = terms.flatMap(([, key, ...postingIds]) =>
    listTrigrams(key).map((trigram, position) => [trigram, position, ...postingIds]),
  );
  insertRows(database, 'trigrams', trigramRows);
}

/** Fills the tables `terms`, `postings` and `trigrams`. A place's index in `places` is its id. */
export function writeTerms(database: Database, places: SearchablePlace[]): void {
  const postings = listPostings(places);
  const tiers = TIER_SIZES.map((size, scope) => [scope, postings.filter(({ rank }) => rank < size)] as const);
  const cells = sort(
    groups(postings, ({ position }) => getCellScope(position)),
    ([scope]) => scope,
  );
  let postingCount = 0;
  for (const [scope, scopePostings] of [...tiers, ...cells]) {
    writeScope(database, scope, scopePostings, postingCount);
    postingCount += scopePostings.length;
  }
}
