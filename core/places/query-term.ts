import { listBaseForms } from './declension';
import { listSpellings, toSearchKey } from './search-key';
import { computeEditDistances, getMaxEditCount } from './typos';

/** Points for each way in which typed text can match a name. */
export const MATCH_SCORES = {
  exact: 100,
  respelled: 94,
  declined: 82,
  prefix: 56,
  typo: 52,
  prefixWithTypo: 26,
};

/** Added to a prefix in proportion to how much of the name it covers. */
const COMPLETION_BONUS = 14;
/** A genitive is more often the start of a compound: `snæfells` is a prefix of Snæfellsjökull. */
const GENITIVE_PENALTY = 20;
const FURTHER_TYPO_PENALTY = 16;
const MIN_DECLINED_LENGTH = 3;
const MIN_TYPO_PREFIX_LENGTH = 5;
/** Until this length, `p` and `t` are read only as themselves. */
const MIN_RESPELLED_LENGTH = 3;

/** A word or phrase of a query, with the keys that it can stand for. */
export interface QueryTerm {
  key: string;
  /** `key` first. */
  spellings: string[];
  baseForms: Set<string>;
  /** From 0 (no match) to `MATCH_SCORES.exact`. */
  scoreMatch(foldedName: string): number;
}

function scoreTypo(spelling: string, nameKey: string): number {
  const maxEditCount = getMaxEditCount(spelling);
  if (maxEditCount === 0 || nameKey.length < spelling.length - maxEditCount - 1) return 0;
  const { toWhole, toPrefix } = computeEditDistances(spelling, nameKey, maxEditCount);
  if (toWhole <= maxEditCount) return MATCH_SCORES.typo - FURTHER_TYPO_PENALTY * (toWhole - 1);
  if (toPrefix > maxEditCount || spelling.length < MIN_TYPO_PREFIX_LENGTH) return 0;
  return Math.max(0, MATCH_SCORES.prefixWithTypo - FURTHER_TYPO_PENALTY * (toPrefix - 1));
}

export function createQueryTerm(foldedText: string): QueryTerm {
  const key = toSearchKey(foldedText);
  const spellings = key.length < MIN_RESPELLED_LENGTH ? [key] : listSpellings(key);
  const isDeclinable = key.length >= MIN_DECLINED_LENGTH && !/\d$/.test(key);
  const baseForms = new Set(isDeclinable ? spellings.flatMap(listBaseForms) : []);
  // Candidates are mostly namesakes, and share a few localities.
  const scoresByName = new Map<string, number>();

  function scoreKey(nameKey: string): number {
    const spelling = spellings.find((candidate) => nameKey.startsWith(candidate));
    const spellingPenalty = spelling === key ? 0 : MATCH_SCORES.exact - MATCH_SCORES.respelled;
    if (spelling === nameKey) return MATCH_SCORES.exact - spellingPenalty;
    if (baseForms.has(nameKey)) return MATCH_SCORES.declined - (key.endsWith('s') ? GENITIVE_PENALTY : 0);
    if (spelling)
      return MATCH_SCORES.prefix + (COMPLETION_BONUS * spelling.length) / nameKey.length - spellingPenalty;
    return Math.max(...spellings.map((candidate) => scoreTypo(candidate, nameKey)));
  }

  function scoreMatch(foldedName: string): number {
    const score = scoresByName.get(foldedName) ?? scoreKey(toSearchKey(foldedName));
    scoresByName.set(foldedName, score);
    return score;
  }

  return { key, spellings, baseForms, scoreMatch };
}
