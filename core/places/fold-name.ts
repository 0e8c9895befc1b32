/** Letters that Unicode does not decompose into a base letter and an accent. */
const TRANSLITERATIONS: Record<string, string> = {
  þ: 'th',
  ð: 'd',
  đ: 'd',
  æ: 'ae',
  œ: 'ae',
  ø: 'o',
  ß: 'ss',
};

/** Folds text to lower-case ASCII words with one space between them: `Þórsmörk (Básar)` to `thorsmork basar`. */
export function foldName(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u00ad\u200b'’´`¨]/g, '')
    .replace(/[þðđæœøß]/g, (letter) => TRANSLITERATIONS[letter]!)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
