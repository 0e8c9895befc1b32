import type { SqlConnection } from '@/core/adapters';
import type { PlanePoint } from '@/core/geo/plane';
import { COMPLETE_SCOPE, listNearbyCellScopes, TIER_SCOPES } from './index-format';
import { buildPlaceRowQuery, type PlaceRow } from './place-row';
import { MATCH_SCORES, type QueryTerm } from './query-term';
import { NEARNESS, PROMINENCE_WEIGHT } from './ranking';
import { KEY_ALPHABET } from './search-key';
import { listSingleEdits, listTrigrams } from './typos';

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

/**
 * Selects the best places among `hits` by an estimate of their final score, so that few rows cross to JavaScript.
 * Parameters 1 and 2 are the x and y of the proximity point, or null.
 */
function buildCandidateQuery(hitsQuery: string, limit: number): string {
  const nearness = `${NEARNESS.maxScore * NEARNESS.halfScoreDistanceM}.0
    / (${NEARNESS.halfScoreDistanceM} + abs(x - ?1) + abs(y - ?2))`;
  return buildPlaceRowQuery(`
    SELECT place_id FROM (${hitsQuery}) AS hits
    CROSS JOIN postings ON postings.id BETWEEN first_id AND min(last_id, first_id + max_count - 1)
    GROUP BY place_id
    ORDER BY max(score + ${PROMINENCE_WEIGHT} * weight + coalesce(${nearness}, 0))
      + ${SEVERAL_TERMS_BONUS} * (min(term_index) < max(term_index)) DESC, place_id
    LIMIT ${limit}`);
}

type RangeLookup = [
  scope: number,
  firstKey: string,
  lastKey: string,
  maxCount: number,
  score: number,
  termIndex: number,
];

const TERMS_IN_RANGE =
  'FROM terms WHERE scope = value ->> 0 AND terms.key BETWEEN value ->> 1 AND value ->> 2';

/** Looks up the keys of parameter 4, which is a JSON array that holds an array of keys for each term. */
function buildKeyHitsQuery(score: number): string {
  return `
    SELECT first_posting_id, last_posting_id, ${MAX_POSTINGS_PER_LOOKUP}, ${score}, key_lists.key
    FROM json_each(?4) AS key_lists CROSS JOIN json_each(key_lists.value) AS keys
    CROSS JOIN terms ON scope = ${COMPLETE_SCOPE} AND terms.key = keys.value`;
}

/** Parameter 3 is a JSON array of `RangeLookup`. */
const MATCH_QUERY = buildCandidateQuery(
  `SELECT (SELECT first_posting_id ${TERMS_IN_RANGE} ORDER BY terms.key LIMIT 1) AS first_id,
     (SELECT last_posting_id ${TERMS_IN_RANGE} ORDER BY terms.key DESC LIMIT 1) AS last_id,
     value ->> 3 AS max_count, value ->> 4 AS score, value ->> 5 AS term_index
   FROM json_each(?3)
   UNION ALL ${buildKeyHitsQuery(MATCH_SCORES.declined)}`,
  MAX_CANDIDATE_COUNT,
);

/** Parameter 3 is a JSON array of trigrams. */
const TRIGRAM_HITS_QUERY = `
  SELECT first_posting_id AS first_id, last_posting_id AS last_id, ${MAX_POSTINGS_PER_LOOKUP} AS max_count,
    ${MATCH_SCORES.typo} AS score, 0 AS term_index
  FROM json_each(?3) AS typed
  CROSS JOIN trigrams ON trigram = typed.value
    AND position BETWEEN typed.key - ${MAX_TRIGRAM_SHIFT} AND typed.key + ${MAX_TRIGRAM_SHIFT}
  GROUP BY first_posting_id HAVING count(*) * 3 >= json_array_length(?3)
  ORDER BY count(*) DESC, (SELECT weight FROM postings WHERE postings.id = first_posting_id) DESC
  LIMIT ${MAX_TRIGRAM_CANDIDATE_COUNT}`;

/** Parameter 5 is a JSON array of gaps. SQLite fills them, which spares JavaScript hundreds of strings. */
const GAP_HITS_QUERY = `
  SELECT first_posting_id, last_posting_id, ${MAX_POSTINGS_PER_LOOKUP}, ${MATCH_SCORES.typo}, 0
  FROM json_each(?5) AS gaps CROSS JOIN json_each('${JSON.stringify([...KEY_ALPHABET])}') AS letters
  CROSS JOIN terms ON scope = ${COMPLETE_SCOPE}
    AND terms.key = (gaps.value ->> 0) || letters.value || (gaps.value ->> 1)`;

const TYPO_QUERY = buildCandidateQuery(
  `SELECT * FROM (${TRIGRAM_HITS_QUERY})
   UNION ALL ${buildKeyHitsQuery(MATCH_SCORES.typo)} UNION ALL ${GAP_HITS_QUERY}`,
  MAX_TYPO_CANDIDATE_COUNT,
);

/** Places with a name or a word that one of `terms` spells, starts or declines. */
export function findMatchingCandidates(
  connection: SqlConnection,
  terms: QueryTerm[],
  proximity: PlanePoint | null,
): Promise<PlaceRow[]> {
  const cellScopes = proximity ? listNearbyCellScopes(proximity) : [];
  const lookups: RangeLookup[] = [];
  terms.forEach(({ spellings }, termIndex) => {
    for (const key of spellings) {
      for (const scope of [COMPLETE_SCOPE, ...cellScopes])
        lookups.push([scope, key, key, MAX_POSTINGS_PER_LOOKUP, MATCH_SCORES.exact, termIndex]);
      for (const scope of [...TIER_SCOPES, ...cellScopes]) {
        const maxCount = scope === TIER_SCOPES[0] ? MAX_TOP_TIER_POSTINGS : MAX_POSTINGS_PER_LOOKUP;
        lookups.push([scope, key, key + PREFIX_TERMINATOR, maxCount, MATCH_SCORES.prefix, termIndex]);
      }
    }
  });
  return connection.queryRows(MATCH_QUERY, [
    proximity?.x ?? null,
    proximity?.y ?? null,
    JSON.stringify(lookups),
    JSON.stringify(terms.map((term) => [...term.baseForms])),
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
  const edits = editedKeys.map(listSingleEdits);
  return connection.queryRows(TYPO_QUERY, [
    proximity?.x ?? null,
    proximity?.y ?? null,
    JSON.stringify(listTrigrams(similarKey)),
    JSON.stringify([edits.flatMap((edit) => edit.keys)]),
    JSON.stringify(edits.flatMap((edit) => edit.gaps)),
  ]);
}
