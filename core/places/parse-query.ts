import { foldName } from './fold-name';
import type { PlaceCategory } from './place';
import { createQueryTerm, type QueryTerm } from './query-term';
import {
  completeCategoryWord,
  isDescriptiveWord,
  isLiteralCategoryPhrase,
  isStopWord,
  tokenizeWords,
  type Token,
} from './vocabulary';

/** Text beyond these limits is ignored; no name is as long. */
const MAX_QUERY_LENGTH = 100;
const MAX_WORD_COUNT = 5;

const ROAD_NUMBER_PATTERN =
  /^(?:(?:f ?)?(?:road|rd|route|rte|highway|hwy|vegur|thjodvegur|fjallvegur|leid) )?(?:(?:no|nr|number|numer) )?(?:f ?)?(\d{1,4})(?: road)?$/;
/** Roman numerals number the parts of a divided farm, which the index holds as one place. */
const NUMERAL_PATTERN = /^(\d+|ii|iii|iv)$/;
const HOUSE_NUMBER_PATTERN = /\b(\d{1,4})(?:([a-z])| ([b-h]|a$))?\b/;

/** The end of a pasted address. Folded, it would be the English word for an island. */
const COUNTRY_SUFFIX_PATTERN = /[ ,]+íslandi?$/;

export interface HouseNumber {
  number: number;
  /** Upper case; empty when there is none. */
  letter: string;
}

export interface ParsedQuery {
  /** The text as typed, in lower case and composed Unicode. */
  literalText: string;
  foldedText: string;
  /** The whole query, and its significant words alone when that differs. */
  phrases: QueryTerm[];
  /** The words that a result's name or locality should have. */
  words: QueryTerm[];
  /** Folded category words, stop words and numbers, which a name can have or lack. */
  optionalWords: string[];
  categories: PlaceCategory[];
  categoryWords: string[];
  houseNumber: HouseNumber | null;
}

/** Many names are Icelandic category words. `Víti`, `Viti crater` and `Hotel Laug` ask for names. */
function isCertainName(tokens: Token[], literalText: string): boolean {
  if (!tokens.every((token) => token.category)) return false;
  const hasOtherAccents = /^\S*[áéíóúý]\S*$/.test(literalText) && !isLiteralCategoryPhrase(literalText);
  return hasOtherAccents || tokens.some((token) => token.isEnglish);
}

function tokenizeQuery(words: string[], literalText: string, prefersNames: boolean): Token[] {
  const tokens = tokenizeWords(words);
  const isName = prefersNames || isCertainName(tokens, literalText);
  return tokens.map((token) => (isName && !token.isEnglish ? { words: token.words } : token));
}

function listSignificantWords(tokens: Token[]): string[] {
  const words = tokens
    .flatMap((token) => (token.category ? [] : token.words))
    .filter((word) => !isStopWord(word) && !NUMERAL_PATTERN.test(word));
  const properWords = words.filter((word) => !isDescriptiveWord(word));
  return (properWords.length > 0 ? properWords : words).slice(0, MAX_WORD_COUNT);
}

/** Null when `text` has no letter or digit. With `prefersNames`, Icelandic category words are read as names. */
export function parseQuery(text: string, { prefersNames = false } = {}): ParsedQuery | null {
  const literalText = text
    .trim()
    .split(/\s+/, MAX_QUERY_LENGTH)
    .join(' ')
    .slice(0, MAX_QUERY_LENGTH)
    .toLowerCase()
    .normalize()
    .replace(COUNTRY_SUFFIX_PATTERN, '');
  const foldedText = completeCategoryWord(foldName(literalText));
  if (foldedText === '') return null;
  const query = { literalText, foldedText, optionalWords: [], categoryWords: [], houseNumber: null };

  const roadNumber = ROAD_NUMBER_PATTERN.exec(foldedText)?.[1];
  if (roadNumber) {
    const term = createQueryTerm(roadNumber);
    return { ...query, phrases: [term], words: [term], categories: ['road'] };
  }

  const house = HOUSE_NUMBER_PATTERN.exec(foldedText);
  const tokens = tokenizeQuery(
    foldedText.replace(HOUSE_NUMBER_PATTERN, '$1').split(' '),
    literalText,
    prefersNames,
  );
  const categoryTokens = tokens.filter((token) => token.category);
  const significantWords = listSignificantWords(tokens);
  const words = significantWords.map(createQueryTerm);
  const phraseTexts = new Set(words.length > 1 ? [foldedText, significantWords.join(' ')] : [foldedText]);

  return {
    ...query,
    phrases: significantWords[0] === foldedText ? words : [...phraseTexts].map(createQueryTerm),
    words,
    optionalWords: foldedText.split(' ').filter((word) => !significantWords.includes(word)),
    categories: categoryTokens.map((token) => token.category!),
    categoryWords: categoryTokens.flatMap((token) => token.words),
    houseNumber: house && { number: Number(house[1]), letter: (house[2] ?? house[3] ?? '').toUpperCase() },
  };
}
