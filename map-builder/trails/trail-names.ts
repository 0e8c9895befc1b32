import { foldName } from '@/core/places/fold-name';
import { computeEditDistances } from '@/core/places/typos';

/** Folded words that say what a way is, or which variant, and not which trail. */
const GENERIC_WORDS = new Set(
  `gonguleid gongustigur gonguvegur stigur leid slodi reidleid reidvegur reidstigur vinnuvegur varnargardur
  hringur fraedslustigur fossinum fjarhusum trail trails path route track loop hike hiking walk walking
  educational nature waterfall the old new red blue green yellow variant variante stage etape`.split(/\s+/),
);
const RIDING_GROUND_PATTERN = /reidvollur|skeidvollur|hestamanna/;
const MIN_WORD_LENGTH = 3;

const ENGLISH_LABEL_PATTERN = /^(hiking )?trail (?=\p{Lu})| (hiking )?(trails?|path)$/iu;
/** Visitors have mapped walks under descriptions from German guidebooks. */
const GERMAN_DESCRIPTION_PATTERN =
  /(^| )(bei|von|und|zum|zur|im|auf)( |$)|wanderung|runde\b|gebiet\b|insel\b|aussicht/i;
/** A shorter word is too often one edit away from another real name. */
const MIN_CORRECTABLE_LENGTH = 9;
const NAME_SEPARATOR = ' – ';

/** False for a bare code (`S3`, `Gönguleið B`), a generic label and a mapper's lower-case note. */
function isProperName(name: string): boolean {
  if (name === name.toLowerCase() || RIDING_GROUND_PATTERN.test(foldName(name))) return false;
  const words = foldName(name.replace(/\b[A-Z]{1,3}\d*\b(?!\p{L})/gu, '')).split(' ');
  return words.some((word) => word.length >= MIN_WORD_LENGTH && !/\d/.test(word) && !GENERIC_WORDS.has(word));
}

/** A difference in the last letters is a declined form, not a typing error. */
function isMisspelling(foldedWord: string, foldedName: string): boolean {
  return (
    foldedWord.length >= MIN_CORRECTABLE_LENGTH &&
    foldedName.endsWith(foldedWord.slice(-2)) &&
    computeEditDistances(foldedWord, foldedName, 1).toWhole === 1
  );
}

function correctSpelling(word: string, spellings: Map<string, string>): string {
  const foldedWord = foldName(word);
  return (
    spellings.get(foldedWord) ??
    [...spellings].find(([foldedName]) => isMisspelling(foldedWord, foldedName))?.[1] ??
    word
  );
}

/**
 * Tidies an OpenStreetMap name, or returns null when it names no trail. A word typed without Icelandic letters
 * takes the spelling of a nearby place, and a German description is reduced to the nearby places that it names.
 */
export function cleanTrailName(sourceName: string, nearbyPlaceNames: string[]): string | null {
  const spellings = new Map(nearbyPlaceNames.map((placeName) => [foldName(placeName), placeName]));
  const name = GERMAN_DESCRIPTION_PATTERN.test(sourceName)
    ? foldName(sourceName)
        .split(' ')
        .flatMap((word) => spellings.get(word) ?? [])
        .join(NAME_SEPARATOR)
    : sourceName
        .replace(ENGLISH_LABEL_PATTERN, '')
        .replace(/ ?- | -|(?<=\p{Ll})-(?=\p{Lu})/gu, NAME_SEPARATOR)
        .replace(/(?<!\p{L})[A-Z][a-z]+(?!\p{L})/gu, (word) => correctSpelling(word, spellings));
  return isProperName(name) ? name : null;
}
