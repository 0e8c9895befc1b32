import { foldName } from '@/core/places/fold-name';
import type { PlaceCategory } from '@/core/places/place';
import { tokenizeWords } from '@/core/places/vocabulary';
import type { PlaceRecord } from './place-record';

type Theme = NonNullable<PlaceRecord['theme']>;

/** Endings that are unambiguous within one theme. The farm Foss is a land name, so it is no waterfall. */
const ENDINGS_BY_THEME: Partial<Record<Theme, [ending: RegExp, category: PlaceCategory][]>> = {
  water: [
    [/foss(ar|inn|arnir)?$/, 'waterfall'],
    [/(hver(ir|inn|irnir|ar)?|.(?<!sund)laug(ar)?|geysir)$/, 'hotSpring'],
    [/(vatn|vatnið|tjörn|tjörnin|tjarnir|lón|lónið)$/, 'lake'],
    [/((?<!gj|bl)á|fljót|kvísl|lækur)$/, 'river'],
  ],
  land: [
    [/hell(ir|irinn|ar)$/, 'cave'],
    [/(fjall|fjöll|.fell|tindur|tindar|hnj?úkur|hnj?úkar)$/, 'mountain'],
    [/.dalur$/, 'valley'],
  ],
  sea: [[/(fjörður|flói|vík|vogur)$/, 'bay']],
  ice: [[/jökull$/, 'glacier']],
};

/** Removes what tells namesakes apart: `Básar á Goðalandi` to `Básar`. */
export function removeQualifier(name: string): string {
  return name.replace(/ (á|í|við|hjá|undir|-) .*| (eystri|vestri|syðri|nyrðri|efri|neðri)$/, '');
}

/** Folds a name and removes its English category words, unless it has no others: `Kerið Crater` to `kerid`. */
export function foldProperName(name: string): string {
  const words = foldName(name).split(' ');
  const properWords = tokenizeWords(words).flatMap((token) => (token.isEnglish ? [] : token.words));
  return (properWords.length > 0 ? properWords : words).join(' ');
}

/** Derives a category from an Icelandic ending. */
export function classifyName(name: string, theme: Theme | null): PlaceCategory {
  const head = removeQualifier(name.toLowerCase());
  const endings = (theme && ENDINGS_BY_THEME[theme]) ?? [];
  return endings.find(([ending]) => ending.test(head))?.[1] ?? 'place';
}

/** For buildings and addresses, where -viti is a lighthouse. Among land names it is often a hill. */
export function classifyBuildingName(name: string): PlaceCategory | null {
  if (/.viti$/i.test(name)) return 'lighthouse';
  if (/hleðslustöð$/i.test(name)) return 'charger';
  return /\Skirkja$/i.test(name) ? 'church' : null;
}

/** True when a name says that it belongs to a way, and not to the way's destination. */
export function isWayName(name: string): boolean {
  return /(vegur|vegurinn|gata|braut|stræti|stígur|leið|slóð|slóði|göng|brú|torg|trail|road)( |$)/i.test(
    name,
  );
}
