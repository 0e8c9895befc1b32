import { getPlaneDistanceM, projectToPlane, type PlanePoint } from '@/core/geo/plane';
import { getCategoryPenalty } from './category-match';
import { NAME_SEPARATOR } from './index-format';
import type { ParsedQuery } from './parse-query';
import type { PlaceRow } from './place-row';
import { MATCH_SCORES, type QueryTerm } from './query-term';
import { isTranslatedCompound } from './translated-compound';
import { isStopWord } from './vocabulary';

export const PROMINENCE_WEIGHT = 0.8;
export const NEARNESS = { maxScore: 14, halfScoreDistanceM: 20_000 };

/** Outweighs any prominence, so a place that matches every word outranks one that does not. */
const UNMATCHED_QUERY_WORD_PENALTY = 85;
export const UNMATCHED_NAME_WORD_PENALTY = 20;
const FURTHER_NAME_WORD_PENALTY = 3;
const OTHER_NAME_PENALTY = 3;
const LOCALITY_PENALTY = 6;
const FOLDED_TEXT_BONUS = 6;
const LITERAL_TEXT_BONUS = 6;
const ANCHOR_RADIUS_M = 50_000;
const ANCHOR_DISTANCE_PENALTY = 70;

/** The place that one word of a query names, as `Mýrdal` does in `Vík í Mýrdal`. */
export interface Anchor {
  word: QueryTerm;
  row: PlaceRow;
  /** `row` and its namesakes of similar prominence, any of which the word can mean. */
  candidates: PlaceRow[];
}

export interface RankingContext {
  query: ParsedQuery;
  proximity: PlanePoint | null;
  anchor?: Anchor;
}

export interface RankedPlace {
  row: PlaceRow;
  /** How well the text matches. */
  matchScore: number;
  /** `matchScore` plus prominence and nearness. */
  score: number;
}

/** Scores `word` as a description of where the place is. */
function scoreLocation(word: QueryTerm, row: PlaceRow, anchor?: Anchor): number {
  const scores = (row.localityWords?.split(' ') ?? []).map(word.scoreMatch);
  if (anchor?.word === word && !anchor.candidates.some(({ id }) => id === row.id)) {
    const position = projectToPlane(row);
    const distanceM = Math.min(
      ...anchor.candidates.map((candidate) => getPlaneDistanceM(projectToPlane(candidate), position)),
    );
    const relativeDistance = distanceM / (ANCHOR_RADIUS_M + anchor.row.extentM / 2);
    if (relativeDistance < 1)
      scores.push(MATCH_SCORES.exact - ANCHOR_DISTANCE_PENALTY * Math.sqrt(relativeDistance));
  }
  return Math.max(LOCALITY_PENALTY, ...scores) - LOCALITY_PENALTY;
}

/** Matches the query's words, in any order, to the name's words and to the place's location. */
function scoreWords(foldedName: string, row: PlaceRow, { query, anchor }: RankingContext): number {
  const unmatchedNameWords = foldedName.split(' ');
  const nameWordCount = unmatchedNameWords.length;
  let scoreSum = 0;
  let matchedCount = 0;

  for (const word of query.words) {
    const nameScores = unmatchedNameWords.map(word.scoreMatch);
    const nameScore = Math.max(0, ...nameScores);
    const locationScore = query.words.length > 1 ? scoreLocation(word, row, anchor) : 0;
    if (nameScore === 0 && locationScore === 0) continue;
    if (nameScore >= locationScore) unmatchedNameWords.splice(nameScores.indexOf(nameScore), 1);
    scoreSum += Math.max(nameScore, locationScore);
    matchedCount++;
  }
  if (unmatchedNameWords.length === nameWordCount) return -Infinity;

  const extraWordCount = unmatchedNameWords.filter(
    (word) => !isStopWord(word) && !query.optionalWords.includes(word),
  ).length;
  return (
    scoreSum / matchedCount -
    UNMATCHED_QUERY_WORD_PENALTY * (query.words.length - matchedCount) -
    (extraWordCount === 0
      ? 0
      : UNMATCHED_NAME_WORD_PENALTY + FURTHER_NAME_WORD_PENALTY * (extraWordCount - 1))
  );
}

function scoreName(foldedName: string, row: PlaceRow, context: RankingContext): number {
  const { query } = context;
  if (isTranslatedCompound(query, row.category, foldedName)) return MATCH_SCORES.exact;
  const categoryPenalty = getCategoryPenalty(query, row.category, foldedName);
  const phraseScores = query.phrases.map((phrase, phraseIndex) => {
    const score = phrase.scoreMatch(foldedName);
    // The first phrase contains the category words, so the name has already matched them.
    return score === 0 ? -Infinity : score - (phraseIndex === 0 ? 0 : categoryPenalty);
  });
  // One word against one word is the usual case, and the phrase has already covered it.
  const isSingleWordPair = query.phrases[0] === query.words[0] && !foldedName.includes(' ');
  const wordScore = isSingleWordPair ? -Infinity : scoreWords(foldedName, row, context) - categoryPenalty;
  const score = Math.max(...phraseScores, wordScore);
  return foldedName === query.foldedText && query.categories.length === 0 ? score + FOLDED_TEXT_BONUS : score;
}

function scoreNearness(distanceM: number): number {
  return (NEARNESS.maxScore * NEARNESS.halfScoreDistanceM) / (NEARNESS.halfScoreDistanceM + distanceM);
}

function rankPlace(row: PlaceRow, context: RankingContext): RankedPlace {
  const { query, proximity } = context;
  const nameScores = row.foldedNames
    .split(NAME_SEPARATOR)
    .map((name, nameIndex) => scoreName(name, row, context) - (nameIndex === 0 ? 0 : OTHER_NAME_PENALTY));
  // Typed accents are significant. Missing ones are not, because the keyboard may lack them.
  const isLiteral =
    query.literalText !== query.foldedText && row.name.toLowerCase().startsWith(query.literalText);
  const matchScore = Math.max(...nameScores) + (isLiteral ? LITERAL_TEXT_BONUS : 0);
  const nearness = proximity ? scoreNearness(getPlaneDistanceM(proximity, projectToPlane(row))) : 0;
  return { row, matchScore, score: matchScore + PROMINENCE_WEIGHT * row.prominence + nearness };
}

/** Best first, with each place once. */
export function sortRankedPlaces(rankedPlaces: RankedPlace[]): RankedPlace[] {
  const placesById = new Map<string, RankedPlace>();
  for (const ranked of [...rankedPlaces].sort((first, second) => second.score - first.score)) {
    if (!placesById.has(ranked.row.id)) placesById.set(ranked.row.id, ranked);
  }
  return [...placesById.values()];
}

/** Scores `rows`, drops those that do not match, and sorts the rest. */
export function rankPlaces(rows: PlaceRow[], context: RankingContext): RankedPlace[] {
  return sortRankedPlaces(
    rows.map((row) => rankPlace(row, context)).filter(({ score }) => score > -Infinity),
  );
}
