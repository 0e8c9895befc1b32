import type { SqlConnection } from '@/core/adapters';
import type { PlanePoint } from '@/core/geo/plane';
import { COMPLETE_SCOPE, listNearbyCellScopes, TIER_SCOPES } from './index-format';
import { queryPlaceRows, type PlaceRow } from './place-row';
import { MATCH_SCORES, type QueryTerm } from './query-term';
import { NEARNESS, PROMINENCE_WEIGHT } from './ranking';
import { KEY_ALPHABET } from './search-key';
import { getSuffixesByPrefix, listDeletionsAndTranspositions, listTrigrams } from './typos';

const MAX_POSTINGS_PER_LOOKUP = 80;
/** The top tier is read whole, so a first letter always finds the most prominent places. */
const MAX_TOP_TIER_POSTINGS = 1000;
const MAX_CANDIDATE_COUNT = 26;
const MAX_TYPO_CANDIDATE_COUNT = 14;
const MAX_TRIGRAM_CANDIDATE_COUNT = 6;
const MAX_TRIGRAM_SHIFT = 2;
const SEVERAL_TERMS_BONUS = 60;
/** Sorts after every character of a key. */
const PREFIX_TERMINATOR = '~';

/** The part of a posting's score that does not depend on the text. Parameters 1 and 2 are the proximity's x and y. */
export const POSTING_SCORE_EXPRESSION = `${PROMINENCE_WEIGHT} * weight + coalesce(
  ${NEARNESS.maxScore * NEARNESS.halfScoreDistanceM}.0 / (${NEARNESS.halfScoreDistanceM} + abs(x - ?1) + abs(y - ?2)), 0)`;

/** Builds the clauses that select the terms which start with a prefix. Both arguments are SQL expressions. */
function buildPrefixClauses(scope: string | number, prefix: string): string {
  return `FROM terms WHERE scope = ${scope} AND terms.key BETWEEN ${prefix} AND ${prefix} || '${PREFIX_TERMINATOR}'`;
}

/** Builds the expressions for the first and the last posting of the terms that start with `keys.value`. */
function buildPostingRange(scope: string | number): { firstId: string; lastId: string } {
  const clauses = `${buildPrefixClauses(scope, 'keys.value')} ORDER BY terms.key`;
  return {
    firstId: `(SELECT first_posting_id ${clauses})`,
    lastId: `(SELECT last_posting_id ${clauses} DESC)`,
  };
}

const COMPLETE_RANGE = buildPostingRange(COMPLETE_SCOPE);
const SCOPE_RANGE = buildPostingRange('scopes.value');

/**
 * Parameter 3 holds an array of prefixes for each term, and parameter 5 the scopes, as JSON. When the complete scope
 * returns every posting of a prefix, the other scopes can add nothing and are skipped.
 */
const PREFIX_HITS_QUERY = `
  SELECT key_lists.key AS term_index, ${SCOPE_RANGE.firstId} AS first_id, ${SCOPE_RANGE.lastId} AS last_id,
    iif(scopes.value = ${TIER_SCOPES[0]}, ${MAX_TOP_TIER_POSTINGS}, ${MAX_POSTINGS_PER_LOOKUP}) AS max_count,
    ${MATCH_SCORES.prefix} AS score,
    (SELECT last_posting_id FROM terms WHERE scope = scopes.value AND terms.key = keys.value) AS last_exact_id
  FROM json_each(?3) AS key_lists CROSS JOIN json_each(key_lists.value) AS keys
  CROSS JOIN json_each(
    iif(${COMPLETE_RANGE.lastId} - ${COMPLETE_RANGE.firstId} >= ${MAX_POSTINGS_PER_LOOKUP}, ?5, '[${COMPLETE_SCOPE}]')
  ) AS scopes`;

/** Parameter 4 holds an array of base forms for each term, as JSON. */
const BASE_FORM_HITS_QUERY = `
  SELECT key_lists.key, first_posting_id, last_posting_id, ${MAX_POSTINGS_PER_LOOKUP}, ${MATCH_SCORES.declined}, NULL
  FROM json_each(?4) AS key_lists CROSS JOIN json_each(key_lists.value) AS keys
  CROSS JOIN terms ON scope = ${COMPLETE_SCOPE} AND terms.key = keys.value`;

/** Orders the places by an estimate of their final score, so that few rows cross to JavaScript. */
const MATCH_QUERY = `
  SELECT place_id FROM (${PREFIX_HITS_QUERY} UNION ALL ${BASE_FORM_HITS_QUERY})
  CROSS JOIN postings ON id BETWEEN first_id AND min(last_id, first_id + max_count - 1)
  GROUP BY place_id
  ORDER BY max(iif(id <= last_exact_id, ${MATCH_SCORES.exact}, score) + ${POSTING_SCORE_EXPRESSION})
    + ${SEVERAL_TERMS_BONUS} * (min(term_index) < max(term_index)) DESC, place_id
  LIMIT ${MAX_CANDIDATE_COUNT}`;

/** Parameter 3 is a JSON array of trigrams. */
const TRIGRAM_HITS_QUERY = `
  SELECT first_posting_id, last_posting_id FROM json_each(?3) AS typed
  CROSS JOIN trigrams ON trigram = typed.value
    AND position BETWEEN typed.key - ${MAX_TRIGRAM_SHIFT} AND typed.key + ${MAX_TRIGRAM_SHIFT}
  GROUP BY first_posting_id HAVING count(*) * 3 >= json_array_length(?3)
  ORDER BY count(*) DESC, (SELECT weight FROM postings WHERE postings.id = first_posting_id) DESC
  LIMIT ${MAX_TRIGRAM_CANDIDATE_COUNT}`;

/** Parameter 4 is a JSON array of keys. */
const KEY_HITS_QUERY = `
  SELECT first_posting_id, last_posting_id FROM json_each(?4)
  CROSS JOIN terms ON scope = ${COMPLETE_SCOPE} AND terms.key = value`;

/**
 * Parameter 5 is a JSON array of objects that map prefixes to suffixes. SQLite inserts and substitutes every letter
 * after each prefix that some term has, so JavaScript does not allocate hundreds of strings.
 */
const LETTER_EDIT_HITS_QUERY = `
  SELECT first_posting_id, last_posting_id FROM json_each(?5) AS keys CROSS JOIN json_each(keys.value) AS splits
  CROSS JOIN json_each('${JSON.stringify([...KEY_ALPHABET])}') AS letters
  CROSS JOIN terms ON scope = ${COMPLETE_SCOPE} AND terms.key IN (
    splits.key || letters.value || splits.value, splits.key || letters.value || substr(splits.value, 2))
  WHERE (SELECT 1 ${buildPrefixClauses(COMPLETE_SCOPE, 'splits.key')})`;

const TYPO_QUERY = `
  SELECT place_id
  FROM (SELECT * FROM (${TRIGRAM_HITS_QUERY}) UNION ALL ${KEY_HITS_QUERY} UNION ALL ${LETTER_EDIT_HITS_QUERY})
  CROSS JOIN postings
    ON id BETWEEN first_posting_id AND min(last_posting_id, first_posting_id + ${MAX_POSTINGS_PER_LOOKUP - 1})
  GROUP BY place_id ORDER BY max(${POSTING_SCORE_EXPRESSION}) DESC, place_id
  LIMIT ${MAX_TYPO_CANDIDATE_COUNT}`;

/** Places with a name or a word that one of `terms` spells, starts or declines. */
export function findMatchingCandidates(
  connection: SqlConnection,
  terms: QueryTerm[],
  proximity: PlanePoint | null,
): Promise<PlaceRow[]> {
  return queryPlaceRows(connection, MATCH_QUERY, [
    proximity?.x ?? null,
    proximity?.y ?? null,
    JSON.stringify(terms.map((term) => term.spellings)),
    JSON.stringify(terms.map((term) => [...term.baseForms])),
    JSON.stringify([...TIER_SCOPES, ...(proximity ? listNearbyCellScopes(proximity) : [])]),
  ]);
}

export interface TypoLookup {
  /** Prominent names that resemble this key are fetched. */
  similarKey: string;
  /** All names that are one edit away from these keys are fetched. */
  editedKeys: string[];
}

export function findTypoCandidates(
  connection: SqlConnection,
  { similarKey, editedKeys }: TypoLookup,
  proximity: PlanePoint | null,
): Promise<PlaceRow[]> {
  return queryPlaceRows(connection, TYPO_QUERY, [
    proximity?.x ?? null,
    proximity?.y ?? null,
    JSON.stringify(listTrigrams(similarKey)),
    JSON.stringify(editedKeys.flatMap(listDeletionsAndTranspositions)),
    JSON.stringify(editedKeys.map(getSuffixesByPrefix)),
  ]);
}
