import { toSearchKey } from './search-key';

// These rules work on search keys: ö is `o`, ð is `d`, y is `i`, and no letter is doubled.

type StemChange = [pattern: RegExp, replacement: string];

// Changes within the stem, from an oblique case back to the nominative.
const O_TO_A: StemChange = [/o([^aeiou]+)$/, 'a$1']; // götu, gata
const O_TO_E: StemChange = [/o([^aeiou]+)$/, 'e$1']; // völlum, vellir
const A_TO_O: StemChange = [/a([^aeiou]+)$/, 'o$1']; // hafnar, höfn
const A_TO_E: StemChange = [/a([^aeiou]+)$/, 'e$1']; // valla, vellir
const E_TO_O: StemChange = [/e([^aeiou]+)$/, 'o$1']; // velli, völlur
const BREAKING: StemChange = [/i(rd|l)$/, 'jo$1']; // firði, fjörður
const SYNCOPE: StemChange[] = [
  [/([^aeiou])([lrn])$/, '$1u$2'], // jökli, jökull
  [/([^aeiou])([lr])$/, '$1a$2'], // hamri, hamar
  [/([^aeiou])l$/, '$1il'], // hengli, hengill
  [/atl$/, 'etil'], // katli, ketill
];

/** Case endings, each with the nominative endings that it can replace and the stem changes that it can cause. */
const CASE_RULES: [caseEnding: string, nominativeEndings: string[], stemChanges: StemChange[]][] = [
  ['', ['ur'], []],
  ['ba', ['bar'], []],
  ['i', ['', 'ur', 'ir'], [E_TO_O, BREAKING, ...SYNCOPE]],
  ['a', ['i', 'ar', 'ir', ''], [A_TO_O, A_TO_E]],
  ['u', ['a', ''], [O_TO_A]],
  ['um', ['ar', 'ir', 'ur', '', 'i'], [O_TO_A, O_TO_E, ...SYNCOPE]],
  ['jum', ['ir', '', 'i'], []],
  ['m', ['r', 'ar'], []],
  ['s', ['', 'ur', 'r'], []],
  ['ar', ['', 'ur', 'i', 'a'], [A_TO_O]],
  ['jar', ['', 'ur', 'r'], []],
  ['kur', ['k'], [E_TO_O]],
];

/** Forms of the attached article, each with the part of the noun's ending that it absorbs. */
const ARTICLES: [article: string, nounEnding: string][] = [
  ['in', ''],
  ['n', ''],
  ['id', ''],
  ['d', ''],
  ['ini', ''],
  ['ni', ''],
  ['ina', ''],
  ['na', ''],
  ['inu', ''],
  ['nu', ''],
  ['num', ''],
  ['num', 'm'],
  ['ins', ''],
  ['ns', ''],
  ['inar', ''],
  ['nar', ''],
  ['nir', ''],
];

/** A leading adjective declines too: Syðra-Hóli, Syðri-Hóll; Fögrubrekku, Fagrabrekka. */
const ADJECTIVE_STEMS =
  `stor litl efr nedr sidr itr inr fremr vestr vestar eistr austar nirdr min meir efst nedst
  sidst ist inst fremst gaml goml lang long lag fagr fogr breid djup gran raud svart svort hvit mikl kald kold
  ljot mjo brat brot thur helg nij`.split(/\s+/);
// The stems há, blá and grá absorb a following a in a key.
const ADJECTIVE_PATTERN = new RegExp(`^(?:(${ADJECTIVE_STEMS.join('|')})[aiu]|(ha|bla|gra)u?)(?=...)`);

const MIN_STEM_LENGTH = 2;

/** Null when `key` lacks the ending, or when what remains is too short or has no vowel. */
function removeEnding(key: string, ending: string): string | null {
  if (!key.endsWith(ending)) return null;
  const stem = key.slice(0, key.length - ending.length);
  return stem.length >= MIN_STEM_LENGTH && /[aeiou]/.test(stem) ? stem : null;
}

function listIndefiniteForms(key: string): string[] {
  const forms = [key];
  for (const [article, nounEnding] of ARTICLES) {
    const noun = removeEnding(key, article);
    if (noun !== null) forms.push(noun + nounEnding);
  }
  return forms;
}

function listNominatives(key: string): string[] {
  const nominatives = [key];
  for (const [caseEnding, nominativeEndings, stemChanges] of CASE_RULES) {
    const stem = removeEnding(key, caseEnding);
    if (stem === null) continue;
    for (const nominativeStem of new Set([stem, ...stemChanges.map((change) => stem.replace(...change))])) {
      for (const ending of nominativeEndings) nominatives.push(nominativeStem + ending);
    }
  }
  return nominatives;
}

function listAdjectiveForms(key: string): string[] {
  const match = ADJECTIVE_PATTERN.exec(key);
  if (!match) return [key];
  const stem = (match[1] ?? match[2]!).replace(/o(?=ml|ng|gr|rt|ld)|(?<=br)o/, 'a');
  const noun = key.slice(match[0].length);
  return [...new Set([key, `${stem}a${noun}`, `${stem.replace(/j$/, '')}i${noun}`].map(toSearchKey))];
}

/** Some names keep their article: Bláa lóninu, Bláa lónið; Perlunni, Perlan; Dalakofanum, Dalakofinn. */
function listDefiniteNominatives(key: string): string[] {
  return [
    key.replace(/inu$/, 'id'),
    key.replace(/un[ia]$/, 'an'),
    key.replace(/i?n[ia]$|[aiu]?num$/, 'in'),
    key.replace(/i?num$/, 'urin'),
  ];
}

/**
 * The keys that `key` could have in the nominative without the article. Most are not words; the index decides
 * which exist.
 */
export function listBaseForms(key: string): string[] {
  const baseForms = new Set(
    listAdjectiveForms(key).flatMap((form) => [
      ...listIndefiniteForms(form).flatMap(listNominatives),
      ...listDefiniteNominatives(form),
    ]),
  );
  baseForms.delete(key);
  return [...baseForms];
}
