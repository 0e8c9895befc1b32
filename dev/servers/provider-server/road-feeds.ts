import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { isFRoadSegment } from '@/map-builder/routing/highland-sections';
import type { ResponseContext } from './configuration';
import { getHashFraction } from './hash-fraction';
import type { LocatedSegment, Site } from './sites';
import { computeWeather } from './weather-model';

/** Differs from the version in the map's ids, as it does a few months after a map is built. */
const ID_VERSION = 41;

const CONDITIONS = {
  clear: { surface: 'GREIDFAERT', additional: null, is: 'Greiðfært', en: 'Easily passable' },
  gravel: {
    surface: 'GREIDFAERT',
    additional: 'STEINKAST',
    is: 'Greiðfært, steinkast',
    en: 'Easily passable, flying gravel',
  },
  mountain: {
    surface: 'FAERT_FJALLABILUM',
    additional: 'FAERT_FJALLABILUM',
    is: 'Fært fjallabílum',
    en: 'Mountain vehicles',
  },
  icePatches: { surface: 'HALKUBLETTIR', additional: null, is: 'Hálkublettir', en: 'Spots of ice' },
  ice: {
    surface: 'HALKA',
    additional: 'SKAFRENNINGUR',
    is: 'Hálka og skafrenningur',
    en: 'Slippery, blowing snow',
  },
  deepSnow: {
    surface: 'THAEFINGUR',
    additional: 'STORHRID',
    is: 'Þæfingsfærð og stórhríð',
    en: 'Difficult driving, blizzard',
  },
  stormBlocked: {
    surface: 'OFAERT_VEDUR',
    additional: 'STORHRID',
    is: 'Ófært, stórhríð',
    en: 'Impassable, blizzard',
  },
  outOfSeason: { surface: 'OFAERT_ANNAD', additional: null, is: 'Ófært/ekki í þjón.', en: 'Impassable' },
  closed: { surface: 'LOKAD', additional: null, is: 'Lokað', en: 'Closed' },
  notServiced: { surface: 'EKKI_I_THJONUSTU', additional: null, is: 'Ekki í þjónustu', en: 'Not known' },
};

const NOTICES = [
  {
    Astand: 'VEGAVINNA',
    Lysing: 'Vegavinna',
    LysingEn: 'Road repairs',
    Aths: 'Unnið er við slitlag. Hámarkshraði er 50 km/klst.',
    AthsEn: 'The road is being resurfaced. The speed limit is 50 km/h.',
  },
  {
    Astand: 'TONN_ALLS',
    Lysing: 'Heildarþungi takmarkaður',
    LysingEn: 'Total weight limit',
    Aths: 'Brúin ber mest 10 tonn.',
    AthsEn: 'The bridge carries at most 10 tonnes.',
  },
  {
    Astand: 'GRJOTHRUN',
    Lysing: 'Grjóthrun',
    LysingEn: 'Risk of falling rocks',
    Aths: 'Grjót getur verið á veginum.',
    AthsEn: null,
  },
  { Astand: 'OSLETTUR_VEGUR', Lysing: 'Ósléttur vegur', LysingEn: 'Uneven road', Aths: null, AthsEn: null },
];

const CLOSURE_NOTICE = {
  Astand: 'ALLUR_AKSTUR_BANN',
  Lysing: 'Allur akstur bannaður',
  LysingEn: 'All driving prohibited',
  Aths: 'Snjóflóðahætta. Staðan verður endurmetin í fyrramálið.',
  AthsEn: 'Risk of avalanches. The closure will be reviewed tomorrow morning.',
};

const VIEWS = ['séð til vesturs', 'séð til norðurs', 'séð til austurs'];
const VIEW_COUNTS: Record<Site['type'], number> = { settlement: 3, hut: 2, road: 0 };

function toIdButur(segmentId: string): number {
  return Number(segmentId) * 10_000 + ID_VERSION;
}

function formatTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 16)}:00Z`;
}

function getExportTimeMs({ nowMs, roadExportAgeH }: ResponseContext): number {
  return nowMs - roadExportAgeH * millisecondsInHour;
}

function selectCondition(segment: LocatedSegment, context: ResponseContext): keyof typeof CONDITIONS {
  const isSummer = context.scenario === 'summer';
  const hashFraction = getHashFraction(segment.segmentId);
  const isMinorRoad = segment.lines.every(({ roadNumber }) => (roadNumber?.length ?? 0) > 2);

  if (context.closedSegmentIds.includes(segment.segmentId)) return 'closed';
  if (isFRoadSegment(segment)) return isSummer ? 'mountain' : 'outOfSeason';
  if (isMinorRoad && hashFraction < 0.2) return 'notServiced';
  if (isSummer) return hashFraction > 0.95 ? 'gravel' : 'clear';

  const severity = computeWeather(segment, context.nowMs, context).windMs + 8 * hashFraction;
  if (severity > 31.5) return 'closed';
  if (severity > 30) return 'stormBlocked';
  if (severity > 27) return 'deepSnow';
  if (severity > 22) return 'ice';
  return severity > 15 ? 'icePatches' : 'clear';
}

export function createConditionRows(segments: LocatedSegment[], context: ResponseContext): object[] {
  const exportTimeMs = getExportTimeMs(context);
  return segments.map((segment) => {
    const condition = CONDITIONS[selectCondition(segment, context)];
    return {
      IdButur: toIdButur(segment.segmentId),
      DagsSkrad: formatTime(exportTimeMs - millisecondsInHour),
      StuttNafnButs: segment.name,
      FulltNafnButs: segment.name,
      DagsButurBreyttist: formatTime(exportTimeMs - 200 * millisecondsInDay),
      AstandYfirbord: condition.surface,
      AstandVidbotaruppl: condition.additional,
      AstandLysing: condition.is,
      AstandLysingEn: condition.en,
      FrkvAudkenni: null,
      FrkvLysing: null,
      FrkvLysingEn: null,
      AsthungiAudkenni: null,
      AsthungiLysing: null,
      AsthungiLysingEn: null,
      Snjomokstursregla: isFRoadSegment(segment) ? 'EKKI_MOKAD' : '7X',
      DagsKeyrtUt: formatTime(exportTimeMs),
    };
  });
}

export function createNoticeRows(segments: LocatedSegment[], context: ResponseContext): object[] {
  const notices = segments
    .filter(({ segmentId }) => getHashFraction(`notice ${segmentId}`) < 0.05)
    .map((segment, index) => ({ segment, fields: NOTICES[index % NOTICES.length] }));
  const closedSegment =
    context.scenario === 'winterStorm' &&
    segments.find((segment) => selectCondition(segment, context) === 'closed');
  if (closedSegment) notices.push({ segment: closedSegment, fields: CLOSURE_NOTICE });

  return notices.map(({ segment: { segmentId, lat, lon }, fields }, index) => ({
    IdPunktur: index + 1,
    Breidd: lat,
    Lengd: lon,
    ...fields,
    IdButur: toIdButur(segmentId),
    DagsSkrad: formatTime(context.nowMs - 3 * millisecondsInDay),
    GildirTil: formatTime(context.nowMs + 10 * millisecondsInDay),
    DagsKeyrtUt: formatTime(getExportTimeMs(context)),
  }));
}

export function createWebcamRows(sites: Site[]): object[] {
  return sites.flatMap(({ id, name, type, lat, lon }) =>
    VIEWS.slice(0, VIEW_COUNTS[type]).map((view, viewIndex) => ({
      Maelist_nr: id,
      Myndavel: name,
      Vegheiti: null,
      NrVegur: null,
      Skyring: `${name} ${view}`,
      Slod: `https://www.vegagerdin.is/vgdata/vefmyndavelar/synthetic${id}_${viewIndex + 1}.jpg`,
      Breidd: lat,
      Lengd: lon,
    })),
  );
}
