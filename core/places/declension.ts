// These rules work on search keys: ö is `o`, ð is `d`, y is `i`, and no letter is doubled.

/** Case endings, each with the nominative endings that it can replace. */
const NOMINATIVE_ENDINGS: [caseEnding: string, nominativeEndings: string[]][] = [
  ['', ['ur', 'r']],
  ['i', ['', 'ur', 'ir', 'ar']],
  ['a', ['i', 'ar', 'ir', 'ur', '']],
  ['u', ['a', 'i', '']],
  ['um', ['ar', 'ir', 'ur', '', 'i', 'u']],
  ['jum', ['ir', '', 'i']],
  ['m', ['r', 'ar']],
  ['s', ['', 'ur', 'r']],
  ['ar', ['', 'ur', 'i']],
  ['jar', ['', 'ur', 'r']],
  ['vikur', ['vik']],
  ['ar', ['a']],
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

/** Changes within the stem, from an oblique case back to the nominative. */
const STEM_CHANGES: [pattern: RegExp, replacement: string][] = [
  // U-umlaut: götu, gata; stöðum, staðir; hafnar, höfn.
  [/o([^aeiou]+)$/, 'a$1'],
  [/a([^aeiou]+)$/, 'o$1'],
  // I-umlaut and breaking: velli, völlur; firði, fjörður; fjörðum, firðir.
  [/e([^aeiou]+)$/, 'o$1'],
  [/i(rd|l|rn)$/, 'jo$1'],
  [/j[ao]rd$/, 'ird'],
  // Syncope: jökli, jökull; hamri, hamar; katli, ketill.
  [/([^aeiou])([lrn])$/, '$1u$2'],
  [/([^aeiou])([lrn])$/, '$1a$2'],
  [/([^aeiou])l$/, '$1il'],
  [/atl$/, 'etil'],
];

/** A leading adjective declines too: Stóru-Laugum, Stóru-Laugar; Syðra-Hóli, Syðri-Hóll. */
const ADJECTIVE_PATTERN =
  /^(stor|litl|efr|nedr|sidr|itr|inr|fremr|vestr|eistr|nirdr|min|meir|efst|nedst|sidst|ist|inst|fremst|gaml|goml|nij|lang|long|ha|bla|fagr|fogr|breid|djup|gran|raud|svart|svort|hvit|mikl|kald|kold)[aiu](?=...)/;

const MIN_STEM_LENGTH = 2;

function removeEnding(key: string, ending: string): string | null {
  const stemLength = key.length - ending.length;
  return stemLength >= MIN_STEM_LENGTH && key.endsWith(ending) ? key.slice(0, stemLength) : null;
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
  for (const [caseEnding, nominativeEndings] of NOMINATIVE_ENDINGS) {
    const stem = removeEnding(key, caseEnding);
    if (stem === null) continue;
    const changedStems = caseEnding === '' ? [] : STEM_CHANGES.map((change) => stem.replace(...change));
    for (const nominativeStem of new Set([stem, ...changedStems])) {
      for (const ending of nominativeEndings) nominatives.push(nominativeStem + ending);
    }
  }
  return nominatives;
}

function listAdjectiveForms(key: string): string[] {
  const match = ADJECTIVE_PATTERN.exec(key);
  if (!match) return [key];
  const stem = match[1]!.replace(/o(?=ml|ng|gr|rt|ld)/, 'a');
  const noun = key.slice(match[0].length);
  return [key, `${stem}a${noun}`, `${stem}i${noun}`];
}

/**
 * The keys that `key` could have in the nominative without the article. Most are not words; the index decides
 * which exist.
 */
export function listBaseForms(key: string): string[] {
  const nouns = listIndefiniteForms(key).flatMap(listNominatives);
  // Some names keep their article: Bláa lóninu, Bláa lónið; Perlunni, Perlan; Gjánni, Gjáin.
  const definiteNoun = key
    .replace(/inu$/, 'id')
    .replace(/un[ia]$/, 'an')
    .replace(/i?n[ia]$/, 'in');
  const baseForms = new Set([...nouns, definiteNoun].flatMap(listAdjectiveForms));
  baseForms.delete(key);
  return [...baseForms];
}
