import type { SqlConnection } from '@/core/adapters';
import { ICELAND_CENTER, type LatLon } from '@/core/geo/lat-lon';
import { projectToPlane } from '@/core/geo/plane';
import { findAddresses } from './addresses';
import { selectAnchor } from './anchor';
import { findMatchingCandidates, findTypoCandidates } from './candidates';
import { FACILITY_CATEGORIES } from './category-match';
import type { FindNearestRows } from './nearest';
import { parseQuery, type ParsedQuery } from './parse-query';
import type { PlaceRow } from './place-row';
import { MATCH_SCORES, type QueryTerm } from './query-term';
import { rankPlaces, sortRankedPlaces, type RankedPlace, type RankingContext } from './ranking';
import { planTypoLookup, promoteCorrections } from './typo-policy';
import { PREPOSITIONS } from './vocabulary';

const MAX_RESULT_COUNT = 20;
/** Results that score this much less than the best one are dropped. */
const MAX_SCORE_GAP = 85;
const ADDRESS_BONUS = { sameLetter: 30, otherLetter: 24 };
const NEARBY = { count: 5, radiusM: 8000, maxBonus: 20, maxOriginCount: 3 };
const CATEGORY_NAMESAKES = { count: 5, minLeadingProminence: 30 };

export interface SearchDependencies {
  connection: SqlConnection;
  findNearestRows: FindNearestRows;
}

type Search = SearchDependencies & RankingContext;

/** A single letter among other words matches too many names to look up; the phrase covers it. */
function listLookupTerms({ phrases, words }: ParsedQuery): QueryTerm[] {
  return [...new Set([...phrases, ...words.filter((word) => word.key.length > 1)])];
}

async function addTypoMatches(search: Search, ranked: RankedPlace[]): Promise<RankedPlace[]> {
  const lookup = planTypoLookup(search.query, ranked);
  if (!lookup) return ranked;
  const rows = await findTypoCandidates(search.connection, lookup, search.proximity);
  return sortRankedPlaces([...ranked, ...rankPlaces(rows, search)]);
}

/** `Reykholt í Borgarfirði`: looks for the other words around the place that one word names. */
async function addMatchesNearAnchor(search: Search, ranked: RankedPlace[]): Promise<RankedPlace[]> {
  const { connection, query } = search;
  const rows = ranked.map(({ row }) => row);
  const anchor = selectAnchor(query.words, rows);
  if (!anchor || ranked[0]!.matchScore >= MATCH_SCORES.exact) return ranked;
  const otherWords = query.words.filter((word) => word !== anchor.word);
  const nearbyRows = await findMatchingCandidates(connection, otherWords, projectToPlane(anchor.row));
  return rankPlaces([...rows, ...nearbyRows], { ...search, anchor });
}

/** `Akureyri airport`: adds the places of that category around the best match or a namesake, whatever their names. */
async function addNearbyCategory(
  { query, findNearestRows }: Search,
  ranked: RankedPlace[],
): Promise<RankedPlace[]> {
  const [best] = ranked;
  if (!best || best.matchScore >= MATCH_SCORES.exact || query.categories.includes(best.row.category))
    return ranked;
  const isLocative =
    best.row.category === 'town' || query.optionalWords.some((word) => PREPOSITIONS.includes(word));
  const category = query.categories.find(
    (candidate) => isLocative || FACILITY_CATEGORIES.includes(candidate),
  );
  if (!category) return ranked;
  const origins = ranked.filter(({ row }) => row.name === best.row.name).slice(0, NEARBY.maxOriginCount);
  for (const origin of origins) {
    const radiusM = NEARBY.radiusM + origin.row.extentM / 2;
    const nearby = (await findNearestRows(category, origin.row, NEARBY.count))
      .filter(({ distanceM }) => distanceM <= radiusM)
      .map(({ row, distanceM }) => ({
        ...origin,
        row,
        score: origin.score + NEARBY.maxBonus * (1 - distanceM / radiusM),
      }));
    if (nearby.length > 0) return sortRankedPlaces([...nearby, ...ranked]);
  }
  return ranked;
}

async function addAddresses({ connection, query }: Search, ranked: RankedPlace[]): Promise<RankedPlace[]> {
  const { houseNumber } = query;
  if (!houseNumber || ranked.length === 0) return ranked;
  const streets = ranked.map(({ row }) => row);
  const addresses = (await findAddresses(connection, streets, houseNumber.number)).map(
    ({ row, streetIndex, letter }) => {
      const street = ranked[streetIndex]!;
      const bonus = letter === houseNumber.letter ? ADDRESS_BONUS.sameLetter : ADDRESS_BONUS.otherLetter;
      return { ...street, row, score: street.score + bonus };
    },
  );
  return sortRankedPlaces([...addresses, ...ranked]);
}

async function findRankedMatches(search: Search): Promise<RankedPlace[]> {
  const rows = await findMatchingCandidates(
    search.connection,
    listLookupTerms(search.query),
    search.proximity,
  );
  let ranked = rankPlaces(rows, search);
  for (const refineResults of [addTypoMatches, addMatchesNearAnchor, addNearbyCategory, addAddresses])
    ranked = await refineResults(search, ranked);
  return ranked;
}

/** `Víti Askja`: when a category word gives no good match, it is retried as a name. */
async function addCategoryWordNames(search: Search, ranked: RankedPlace[]): Promise<RankedPlace[]> {
  const { categories, literalText } = search.query;
  const [best] = ranked;
  const hasGoodMatch =
    best && (best.matchScore >= MATCH_SCORES.prefix || categories.includes(best.row.category));
  if (categories.length === 0 || hasGoodMatch) return ranked;
  const query = parseQuery(literalText, { prefersNames: true });
  if (!query || query.categories.length === categories.length) return ranked;
  return sortRankedPlaces([...ranked, ...(await findRankedMatches({ ...search, query }))]);
}

async function searchByName(search: Search): Promise<PlaceRow[]> {
  const ranked = await addCategoryWordNames(search, await findRankedMatches(search));
  return promoteCorrections(search.query, ranked)
    .filter(({ score }) => score >= ranked[0]!.score - MAX_SCORE_GAP)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ row }) => row);
}

/** The category's nearest places, then a few names that start with the word: `foss` may become Fossvogur. */
async function searchByCategory(search: Search, origin: LatLon): Promise<PlaceRow[]> {
  const { connection, findNearestRows, query, proximity } = search;
  const category = query.categories[0]!;
  const [nearest, candidates] = await Promise.all([
    findNearestRows(category, origin, MAX_RESULT_COUNT),
    findMatchingCandidates(connection, query.phrases, proximity),
  ]);
  const namesakes = rankPlaces(candidates, search)
    .filter(({ matchScore }) => matchScore >= MATCH_SCORES.prefix)
    .slice(0, CATEGORY_NAMESAKES.count);
  // Several category words can also be a well-known name: Glacier Lagoon.
  const leading = namesakes.filter(
    ({ row, matchScore }) =>
      query.foldedText.includes(' ') &&
      matchScore >= MATCH_SCORES.respelled &&
      (query.categories.length > 1 || row.prominence >= CATEGORY_NAMESAKES.minLeadingProminence),
  );
  const rowsById = new Map([...leading, ...nearest, ...namesakes].map(({ row }) => [row.id, row]));
  return [...rowsById.values()];
}

/** Best first. A plain keystroke takes one statement, and one more when it could hold a typo. */
export function searchPlaceRows(
  dependencies: SearchDependencies,
  query: ParsedQuery,
  proximity?: LatLon,
): Promise<PlaceRow[]> {
  const search = { ...dependencies, query, proximity: proximity ? projectToPlane(proximity) : null };
  const isCategoryOnly = query.words.length === 0 && query.categories.length > 0 && !query.houseNumber;
  return isCategoryOnly ? searchByCategory(search, proximity ?? ICELAND_CENTER) : searchByName(search);
}
