import { foldName } from './fold-name';
import type { PlaceCategory } from './place';

/** What people call each category, as comma-separated phrases. Model-labelled. */
const CATEGORY_WORDS: Partial<Record<PlaceCategory, { en: string; is: string }>> = {
  hut: {
    en: 'hut, huts, mountain hut, mountain huts, cabin, cabins',
    is: 'skáli, skálar, skálinn, fjallaskáli, fjallaskálar, sæluhús',
  },
  shelter: { en: 'shelter, shelters, emergency shelter, emergency shelters', is: 'skýli, neyðarskýli' },
  campsite: {
    en: 'camp, campsite, campsites, camping, campground, campgrounds, camping site, camping ground',
    is: 'tjaldsvæði, tjaldsvæðið, tjaldstæði',
  },
  waterfall: { en: 'waterfall, waterfalls, falls', is: 'foss, fossar' },
  hotSpring: {
    en: 'hot spring, hot springs, hot pot, geysers, geothermal, geothermal area',
    is: 'hver, jarðhiti, heit laug, náttúrulaug, náttúrulaugar',
  },
  pool: {
    en: 'pool, pools, swimming, swimming pool, swimming pools, bath, baths, spa',
    is: 'sund, laug, sundlaug, sundlaugar, sundlaugin',
  },
  cave: { en: 'cave, caves, lava cave', is: 'hellir, hellar' },
  lighthouse: { en: 'lighthouse, lighthouses', is: 'viti, vitar' },
  viewpoint: {
    en: 'viewpoint, viewpoints, view, lookout, viewing platform',
    is: 'útsýni, útsýnisstaður, útsýnisstaðir',
  },
  attraction: { en: 'attraction, attractions, sight, sights', is: 'áhugaverðir staðir, áhugaverður staður' },
  fuel: {
    en: 'fuel, gas, petrol, diesel, gasoline, gas station, gas stations, petrol station, petrol stations, fuel station',
    is: 'eldsneyti, bensín, bensínstöð, bensínstöðvar, dísil',
  },
  charger: {
    en: 'charger, chargers, charging, charging station, charging stations, charging point, ev charger, ev chargers, ev charging, ev charging station',
    is: 'hleðslustöð, hleðslustöðvar, hraðhleðsla, hraðhleðslustöð, hraðhleðslustöðvar, rafhleðsla',
  },
  peak: {
    en: 'peak, peaks, summit, mountain, mountains, mount, mt',
    is: 'fjall, fjöll, tindur, tindar',
  },
  volcano: { en: 'volcano, volcanoes, crater, craters', is: 'eldfjall, eldfjöll, eldstöð' },
  lake: { en: 'lake, lakes, lagoon, glacier lagoon', is: 'vatn, vötn, stöðuvatn, stöðuvötn' },
  glacier: { en: 'glacier, glaciers, ice cap', is: 'jökull, jöklar' },
  river: { en: 'river, rivers', is: '' },
  beach: { en: 'beach, beaches, black beach, black sand beach', is: '' },
  island: { en: 'island, islands', is: '' },
  bay: { en: 'fjord, bay', is: '' },
  valley: { en: 'valley', is: '' },
  protectedArea: { en: 'nature reserve', is: 'þjóðgarður, friðland' },
  town: { en: 'town, towns, village, city, downtown, city centre, city center', is: 'þéttbýli, þorp' },
  street: { en: 'street', is: '' },
  road: { en: 'road, route, highway', is: '' },
  trail: { en: 'trail, trails, hike, hikes, hiking, hiking trail, trek', is: 'gönguleið, gönguleiðir' },
  airport: { en: 'airport, airports, international airport, domestic airport', is: 'flugvöllur, flugvellir' },
  church: { en: 'church, churches, cathedral', is: 'kirkja, kirkjur' },
  museum: { en: 'museum, museums', is: 'safn, söfn' },
  lodging: {
    en: 'hotel, hotels, hostel, guesthouse, accommodation, lodging',
    is: 'gisting, gistiheimili, gistihús',
  },
  food: {
    en: 'restaurant, restaurants, food, cafe, coffee',
    is: 'veitingar, veitingastaður, kaffihús, matur',
  },
  groceries: { en: 'groceries, grocery, grocery store, supermarket', is: 'matvöruverslun, matvörubúð' },
  health: { en: 'doctor, clinic, health centre, health center', is: 'heilsugæsla, læknir' },
  hospital: { en: 'hospital, hospitals, emergency room', is: 'sjúkrahús, spítali, bráðamóttaka' },
  police: { en: 'police, police station', is: 'lögregla, lögreglan, lögreglustöð' },
  toilets: { en: 'toilet, toilets, wc, restroom, restrooms, bathroom', is: 'salerni, klósett, snyrting' },
  ferry: { en: 'ferry, ferries, ferry terminal', is: 'ferja, ferjuhöfn' },
  pharmacy: { en: 'pharmacy', is: 'apótek' },
};

/** Words that put something near a place: `hot springs near Mývatn`. */
export const PREPOSITIONS = ['a', 'i', 'vid', 'ad', 'hja', 'nalaegt', 'in', 'at', 'on', 'near', 'around'];

/** Words that a query can contain, and a name can contain, without the other having to. */
const STOP_WORDS = new Set([
  ...PREPOSITIONS,
  ...'og and the of nearest nearby me iceland'.split(' '),
  ...'canyon gorge cliff cliffs peninsula area lava field fields rock rocks farm'.split(' '),
]);

/** English words that visitors add to a name. Unlike stop words, they are searched for when they stand alone. */
const DESCRIPTIVE_WORDS = new Set(
  `parking car national park entrance trailhead tour tours visitor visitors center centre terminal station mall harbour harbor
  bridge tunnel hot pond geyser caldera fissure arch basalt columns formations turf house houses puffin puffins seal seals
  north south east west side`.split(/\s+/),
);

const MAX_PHRASE_WORD_COUNT = 3;
/** No Icelandic name starts with this many letters of an English category word. */
const MIN_UNFINISHED_WORD_LENGTH = 6;

interface CategoryPhrase {
  category: PlaceCategory;
  isEnglish: boolean;
}

const CATEGORY_PHRASES = new Map<string, CategoryPhrase>();
const LITERAL_PHRASES = new Set<string>(['hótel', 'café']);
for (const [category, phrasesByLanguage] of Object.entries(CATEGORY_WORDS)) {
  for (const [language, phrases] of Object.entries(phrasesByLanguage)) {
    for (const phrase of phrases.split(',').filter(Boolean)) {
      LITERAL_PHRASES.add(phrase.trim());
      CATEGORY_PHRASES.set(foldName(phrase).replaceAll(' ', ''), {
        category: category as PlaceCategory,
        isEnglish: language === 'en',
      });
    }
  }
}

const ENGLISH_CATEGORY_WORDS = Object.values(CATEGORY_WORDS)
  .flatMap(({ en }) => en.split(', '))
  .filter((phrase) => !phrase.includes(' '));

/** Completes an English category word that is still being typed: `vik campsi` to `vik campsite`. */
export function completeCategoryWord(foldedText: string): string {
  const lastWord = foldedText.slice(foldedText.lastIndexOf(' ') + 1);
  if (lastWord.length < MIN_UNFINISHED_WORD_LENGTH || isDescriptiveWord(lastWord)) return foldedText;
  const word = ENGLISH_CATEGORY_WORDS.find((candidate) => candidate.startsWith(lastWord)) ?? lastWord;
  return foldedText + word.slice(lastWord.length);
}

export function isStopWord(foldedWord: string): boolean {
  return STOP_WORDS.has(foldedWord);
}

export function isDescriptiveWord(foldedWord: string): boolean {
  return DESCRIPTIVE_WORDS.has(foldedWord);
}

/** True for a category phrase with its own accents: `viti` is a lighthouse, and `víti` a name. */
export function isLiteralCategoryPhrase(lowerCaseText: string): boolean {
  return LITERAL_PHRASES.has(lowerCaseText);
}

/** One word, or the words of one category phrase. */
export interface Token extends Partial<CategoryPhrase> {
  words: string[];
}

/** Splits folded words into tokens, taking the longest category phrase at each position. */
export function tokenizeWords(words: string[]): Token[] {
  if (words.length === 0) return [];
  for (let wordCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length); wordCount > 0; wordCount--) {
    const phraseWords = words.slice(0, wordCount);
    const phrase = CATEGORY_PHRASES.get(phraseWords.join(''));
    if (phrase) return [{ ...phrase, words: phraseWords }, ...tokenizeWords(words.slice(wordCount))];
  }
  return [{ words: words.slice(0, 1) }, ...tokenizeWords(words.slice(1))];
}
