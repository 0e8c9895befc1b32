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
      peers: namesakes.filter(({ prominence }) => prominence >= row.prominence - MAX_PEER_PROMINENCE_GAP),
    }
  );
}

/** Decides which of several words says where to look: the last, unless the query starts with a town. */
export function selectAnchor(words: QueryTerm[], rows: PlaceRow[]): Anchor | undefined {
  if (words.length < 2) return undefined;
  const first = findNamedPlace(words[0]!, rows);
  const last = findNamedPlace(words.at(-1)!, rows);
  if (last && AREA_CATEGORIES.includes(last.row.category)) return last;
  return first?.row.category === 'town' ? first : last;
}
