/** Spellings that people confuse. Each rule keeps the key of a prefix a prefix of the key. */
const EQUIVALENT_LETTERS: Record<string, string> = { y: 'i', w: 'v', c: 'k', q: 'k', z: 's' };

/** Other ways to type ð (folded to `d`), þ (folded to `th`) and æ. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/(.)(?:th|dh)/g, '$1d'],
  [/^[ptb](?!h)/, 'th'],
  [/(.)p(?=[aeiourjv])/g, '$1th'],
  [/ai/g, 'a'],
];

/** The letters that a key can contain. */
export const KEY_ALPHABET = 'abdefghijklmnoprstuvx';

/**
 * Reduces a folded name to the form that the index stores. Spaces, doubled letters and the `e` of `ae` and `oe`
 * are dropped, so `gull foss`, `gulfoss` and `gullfoss` have one key.
 */
export function toSearchKey(foldedName: string): string {
  return foldedName
    .replace(/[ ywcqz]/g, (letter) => EQUIVALENT_LETTERS[letter] ?? '')
    .replace(/([ao])e+/g, '$1')
    .replace(/([a-z])\1\1?/g, '$1');
}

/** `key` itself, followed by the keys that it has when some of its letters stand for þ, ð or æ. */
export function listSpellings(key: string): string[] {
  const spellings = new Set([key]);
  for (const [pattern, replacement] of SPELLING_RULES) {
    for (const spelling of [...spellings]) spellings.add(toSearchKey(spelling.replace(pattern, replacement)));
  }
  return [...spellings];
}
