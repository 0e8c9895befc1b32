import type { ParsedQuery } from './parse-query';
import type { PlaceCategory } from './place';
import { toSearchKey } from './search-key';

/** The last part of a compound name that says what the place is, as search keys. */
const GENERIC_ENDINGS: Partial<Record<PlaceCategory, RegExp>> = {
  waterfall: /fos(ar)?$/,
  glacier: /jokul$/,
  lake: /(vatn|lon)$/,
  hotSpring: /(hver|laug)$/,
  pool: /laug$/,
  cave: /helir$/,
  beach: /(fjara|sandur)$/,
  lighthouse: /viti$/,
  church: /kirkja$/,
  museum: /safn$/,
  hut: /skali$/,
};

/** The genitive endings that can join the two parts. */
const LINKS = ['', 's', 'a', 'u', 'r', 'ar', 'ur', 'jar'];

/** True when a category word stands for the end of the name: `Kirkjufell waterfall` for Kirkjufellsfoss. */
export function isTranslatedCompound(
  { words, categories }: ParsedQuery,
  category: PlaceCategory,
  foldedName: string,
): boolean {
  const ending = GENERIC_ENDINGS[category];
  if (!ending || words.length !== 1 || !categories.includes(category)) return false;
  const nameKey = toSearchKey(foldedName);
  if (!ending.test(nameKey)) return false;
  const head = nameKey.replace(ending, '');
  return words[0]!.spellings.some((spelling) => LINKS.some((link) => spelling + link === head));
}
