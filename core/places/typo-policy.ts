import type { TypoLookup } from './candidates';
import type { ParsedQuery } from './parse-query';
import { MATCH_SCORES, type QueryTerm } from './query-term';
import type { RankedPlace } from './ranking';
import { getMaxEditCount } from './typos';

/** A whole-name match with this score outranks every correction. */
const CONFIDENT_SCORE = 150;
/** Text that starts a name this prominent, or this many names, is taken to be unfinished and not mistyped. */
const CONFIDENT_COMPLETION = { prominence: 45, count: 10 };
const MAX_EDITED_KEY_COUNT = 2;
const MAX_EDITED_KEY_LENGTH = 20;
/** One typo can change most trigrams of a key this short. */
const MAX_SHORT_KEY_LENGTH = 7;
const PROMOTED_CORRECTIONS = { count: 2, minProminence: 45, maxDisplacedProminence: 30 };

function isWordFound(word: QueryTerm, ranked: RankedPlace[]): boolean {
  return ranked.some(({ row }) =>
    row.foldedNames.split(/\W/).some((nameWord) => word.scoreMatch(nameWord) >= MATCH_SCORES.prefix),
  );
}

function isConfident(query: ParsedQuery, matches: RankedPlace[]): boolean {
  const [best] = matches;
  if (!best) return false;
  if (query.foldedText.includes(' ') || best.score >= CONFIDENT_SCORE) return true;
  return (
    best.matchScore < MATCH_SCORES.declined &&
    (best.row.prominence >= CONFIDENT_COMPLETION.prominence || matches.length >= CONFIDENT_COMPLETION.count)
  );
}

/** Decides which corrections are worth a statement, given the results for the text as typed. Null for none. */
export function planTypoLookup(query: ParsedQuery, ranked: RankedPlace[]): TypoLookup | null {
  const matches = ranked.filter(({ matchScore }) => matchScore >= MATCH_SCORES.prefix);
  if (isConfident(query, matches)) return null;
  const unmatchedWords = query.words.filter((word) => query.words.length === 1 || !isWordFound(word, ranked));
  const keys = [...new Set([...unmatchedWords, query.phrases.at(-1)!])]
    .map(({ key }) => key)
    .filter((key) => getMaxEditCount(key) > 0);
  if (keys[0] === undefined) return null;
  // Text that spells a whole minor name can still be a typo for another: Laugarvegur for Laugavegur.
  const isUnfinished =
    matches.length > 0 && matches.every(({ matchScore }) => matchScore < MATCH_SCORES.declined);
  const maxKeyLength = isUnfinished ? MAX_SHORT_KEY_LENGTH : MAX_EDITED_KEY_LENGTH;
  const editedKeys = keys.filter((key) => key.length <= maxKeyLength).slice(0, MAX_EDITED_KEY_COUNT);
  return { similarKey: keys[0], editedKeys };
}

/** Moves well-known names that are one typo away ahead of minor matches, except for the best one. */
export function promoteCorrections(query: ParsedQuery, ranked: RankedPlace[]): RankedPlace[] {
  const { count, minProminence, maxDisplacedProminence } = PROMOTED_CORRECTIONS;
  const minorIndex = ranked.findIndex(
    ({ row }, index) => index > 0 && row.prominence <= maxDisplacedProminence,
  );
  if (minorIndex < 0 || query.houseNumber || ranked[0]!.row.prominence > maxDisplacedProminence)
    return ranked;
  const corrections = ranked
    .filter(({ row, matchScore }) => matchScore === MATCH_SCORES.typo && row.prominence >= minProminence)
    .slice(0, count);
  return [...new Set([...ranked.slice(0, minorIndex), ...corrections, ...ranked])];
}
