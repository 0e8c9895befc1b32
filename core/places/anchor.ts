import { NAME_SEPARATOR } from './index-format';
import type { PlaceCategory } from './place';
import type { PlaceRow } from './place-row';
import { MATCH_SCORES, type QueryTerm } from './query-term';
import type { Anchor } from './ranking';

const MIN_ANCHOR_PROMINENCE = 26;
const MAX_PEER_PROMINENCE_GAP = 10;

/** Kinds of place that something else can be said to be in. */
const AREA_CATEGORIES: PlaceCategory[] = [
  'town',
  'district',
  'bay',
  'valley',
  'island',
  'lake',
  'protectedArea',
];

function findNamedPlace(word: QueryTerm, rows: PlaceRow[]): Anchor | undefined {
  const namesakes = rows
    .filter(
      ({ prominence, foldedNames }) =>
        prominence >= MIN_ANCHOR_PROMINENCE &&
        foldedNames.split(NAME_SEPARATOR).some((name) => word.scoreMatch(name) >= MATCH_SCORES.declined),
    )
    .sort((first, second) => second.prominence - first.prominence);
  const [row] = namesakes;
  return (
    row && {
      word,
      row,
      candidates: namesakes.filter(
        ({ prominence }) => prominence >= row.prominence - MAX_PEER_PROMINENCE_GAP,
      ),
    }
  );
}

/** Selects the word that gives the location: the last, unless the first is a town or a more prominent area. */
export function selectAnchor(words: QueryTerm[], rows: PlaceRow[]): Anchor | undefined {
  if (words.length < 2) return undefined;
  const first = findNamedPlace(words[0]!, rows);
  const last = findNamedPlace(words.at(-1)!, rows);
  if (last && AREA_CATEGORIES.includes(last.row.category)) return last;
  if (!first || !AREA_CATEGORIES.includes(first.row.category)) return last;
  return first.row.category === 'town' || first.row.prominence > (last?.row.prominence ?? 0) ? first : last;
}
