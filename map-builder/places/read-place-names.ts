import type { Feature, Geometry, GeometryCollection } from 'geojson';
import { FACILITY_CATEGORIES } from '@/core/places/category-match';
import type { PlaceCategory } from '@/core/places/place';
import { createShape } from '@/map-builder/geometry/shapes';
import { readGeoJson } from '@/map-builder/sources/geojson';
import { readSource } from '@/map-builder/sources/source-files';
import { classifyName } from './classify-name';
import { createPlaceRecord, normalizeName, type PlaceRecord } from './place-record';

type NameFeature = Feature<Exclude<Geometry, GeometryCollection>>;

/** By the first word of `ornefnaflokkur`. */
const THEMES = new Map<string, PlaceRecord['theme']>([
  ['landörnefni', 'land'],
  ['vatnaörnefni', 'water'],
  ['sjávarörnefni', 'sea'],
  ['jökla-', 'ice'],
  ['sveit', 'land'],
  ['þéttbýli', 'settlement'],
]);

/** By the last word of `ornefnaflokkur`. */
const SIZE_CLASSES = new Map<string, PlaceRecord['sizeClass']>([
  ['stórt', 'large'],
  ['mið', 'medium'],
  ['lítið', 'small'],
  ['sveit', 'medium'],
]);

/** Values of `nafnberi`, the kind of feature. The owner publishes no list, so other values go by their names. */
const FEATURE_KINDS: [kinds: string[], category: PlaceCategory][] = [
  [['foss', 'fossar'], 'waterfall'],
  [['hellir', 'hellar'], 'cave'],
  [['hver', 'hverir', 'goshver', 'hverasvæði', 'laug'], 'hotSpring'],
  [['stöðuvatn', 'vatn', 'tjörn', 'lón'], 'lake'],
  [['á', 'fljót', 'kvísl', 'lækur', 'vatnsfall'], 'river'],
  [['fjall', 'fell', 'tindur', 'hnjúkur', 'hnúkur'], 'mountain'],
  [['dalur'], 'valley'],
  [['jökull', 'skriðjökull'], 'glacier'],
  [['fjörður', 'flói', 'vík', 'vogur'], 'bay'],
  [['eyja', 'ey', 'hólmi'], 'island'],
  [['fjara'], 'beach'],
  [['bær', 'býli', 'eyðibýli'], 'farm'],
  [['viti'], 'lighthouse'],
  [['fjallaskáli', 'sæluhús'], 'hut'],
  [['tún', 'mýri', 'tóft', 'rúst'], 'place'],
];

function readText({ properties }: NameFeature, ...fieldNames: string[]): string {
  const value = fieldNames
    .map((fieldName) => properties?.[fieldName])
    .find((text) => typeof text === 'string');
  return value ? normalizeName(value) : '';
}

function toRecord(feature: NameFeature): PlaceRecord | null {
  // The second field name of each pair is that of older editions.
  const name = readText(feature, 'ornefni', 'nafnfitju');
  if (name === '' || readText(feature, 'tilvist') === 'Er ekki til') return null;
  const nameClass = readText(feature, 'ornefnaflokkur', 'ornefnaflokkur_text').toLowerCase();
  const classWords = nameClass.split(' ');
  const sizeClass = SIZE_CLASSES.get(classWords.at(-1)!) ?? null;
  const theme = nameClass === 'þéttbýli lítið' ? 'land' : (THEMES.get(classWords[0]!) ?? null);
  const featureKind = readText(feature, 'nafnberi').toLowerCase();
  const category =
    nameClass === 'sveit'
      ? 'district'
      : (FEATURE_KINDS.find(([kinds]) => kinds.includes(featureKind))?.[1] ?? classifyName(name, theme));

  return createPlaceRecord({
    source: 'placeNames',
    name,
    otherNames: readText(feature, 'tvinefni')
      .split(/ ?[,;] ?/)
      .filter(Boolean),
    category,
    role: FACILITY_CATEGORIES.includes(category) ? 'facility' : 'feature',
    shape: createShape(feature.geometry),
    theme,
    sizeClass,
  });
}

/** Reads IS 50V's place names. Those classed as settlements have the theme `settlement` and no category yet. */
export function readPlaceNames(sourcesDirectory: string): Promise<PlaceRecord[]> {
  return readSource(sourcesDirectory, 'placeNames', async () => {
    const features = await readGeoJson<NameFeature['geometry']>(sourcesDirectory, 'placeNames');
    const records = features.map(toRecord).filter((record) => record !== null);
    if (records.length === 0) throw new Error('no feature has a name in the property "ornefni"');
    return records;
  });
}
