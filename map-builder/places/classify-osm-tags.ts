import type { PlaceCategory } from '@/core/places/place';
import type { OsmTags } from '@/map-builder/sources/osm';
import type { PopularitySignal, MergeRole } from './place-record';

/** `key=value|value`, or `key` alone for any value. */
type TagSelector = string;

/** The first matching rule applies. */
const RULES: [selectors: TagSelector[], category: PlaceCategory, role: MergeRole][] = [
  [['place=city|town|village|hamlet'], 'town', 'town'],
  [['waterway=waterfall', 'natural=waterfall'], 'waterfall', 'feature'],
  [['natural=hot_spring|geyser|fumarole', 'bath:type=hot_spring'], 'hotSpring', 'feature'],
  [['natural=peak|hill'], 'peak', 'feature'],
  [['natural=volcano'], 'volcano', 'feature'],
  [['natural=cave_entrance'], 'cave', 'feature'],
  [['natural=glacier'], 'glacier', 'feature'],
  [['tourism=alpine_hut|wilderness_hut'], 'hut', 'facility'],
  [['shelter_type=public_transport|picnic_shelter|gazebo|sun_shelter|field_shelter'], 'place', 'evidence'],
  [['amenity=shelter', 'emergency=shelter'], 'shelter', 'facility'],
  [['tourism=camp_site|caravan_site'], 'campsite', 'facility'],
  [['amenity=public_bath', 'leisure=swimming_pool|water_park', 'sport=swimming'], 'pool', 'facility'],
  [['man_made=lighthouse'], 'lighthouse', 'facility'],
  [['amenity=fuel'], 'fuel', 'facility'],
  [['amenity=charging_station'], 'charger', 'facility'],
  [['waterway=river|stream|riverbank', 'water=river|stream'], 'river', 'feature'],
  [['natural=water'], 'lake', 'feature'],
  [['natural=bay|strait'], 'bay', 'feature'],
  [['natural=beach'], 'beach', 'feature'],
  [['natural=valley'], 'valley', 'feature'],
  [['natural=mountain_range|ridge'], 'mountain', 'feature'],
  [['place=island|islet|archipelago'], 'island', 'feature'],
  [['place=region|suburb|quarter|neighbourhood'], 'district', 'feature'],
  [['aeroway=aerodrome'], 'airport', 'facility'],
  [['amenity=place_of_worship', 'building=church|chapel'], 'church', 'facility'],
  [['tourism=museum|gallery|aquarium'], 'museum', 'facility'],
  [['tourism=hotel|motel|hostel|guest_house|apartment|chalet'], 'lodging', 'facility'],
  [['amenity=restaurant|cafe|fast_food|food_court|ice_cream|bar|pub', 'shop=bakery'], 'food', 'facility'],
  [['shop=supermarket|convenience'], 'groceries', 'facility'],
  [['amenity=clinic|doctors'], 'health', 'facility'],
  [['amenity=hospital'], 'hospital', 'facility'],
  [['amenity=police'], 'police', 'facility'],
  [['amenity=toilets'], 'toilets', 'facility'],
  [['amenity=ferry_terminal'], 'ferry', 'facility'],
  [['amenity=pharmacy'], 'pharmacy', 'facility'],
  [['boundary=national_park|protected_area', 'leisure=nature_reserve'], 'protectedArea', 'sight'],
  [['tourism=attraction|zoo'], 'attraction', 'sight'],
  [['tourism=viewpoint'], 'viewpoint', 'sight'],
  [
    ['tourism=information|picnic_site', 'amenity=parking|bicycle_parking|bench|recycling', 'aeroway'],
    'place',
    'evidence',
  ],
  [['place=farm|isolated_dwelling'], 'farm', 'dwelling'],
  [['place=locality|square', 'natural', 'mountain_pass=yes'], 'place', 'feature'],
  [['amenity=grave_yard', 'tourism=artwork', 'historic', 'leisure=park|garden'], 'place', 'sight'],
  [['amenity', 'shop', 'leisure=golf_course|sports_centre|stadium|marina'], 'service', 'facility'],
  [['building'], 'building', 'dwelling'],
];

const SIGNAL_RULES: [selectors: TagSelector[], signal: PopularitySignal][] = [
  [['tourism=attraction'], 'attraction'],
  [['tourism=viewpoint'], 'viewpoint'],
  [['tourism=information'], 'signboard'],
  [['amenity=parking'], 'parking'],
  [['leisure=nature_reserve', 'boundary=national_park|protected_area'], 'reserve'],
  [['natural=volcano|geyser'], 'volcano'],
  [['place=region'], 'region'],
  [['place=locality'], 'locality'],
  [['wikipedia'], 'wikipedia'],
  [['iata'], 'iata'],
];

export function createTagMatcher(selectors: TagSelector[]): (tags: OsmTags) => boolean {
  const conditions = selectors.map((selector) => {
    const [key, values] = selector.split('=');
    return { key: key!, values: values?.split('|') };
  });
  return (tags) =>
    conditions.some(({ key, values }) => tags[key] !== undefined && (values?.includes(tags[key]) ?? true));
}

const CLASSIFIERS = RULES.map(([selectors, category, role]) => ({
  isMatch: createTagMatcher(selectors),
  classification: { category, role },
}));
const SIGNAL_MATCHERS = SIGNAL_RULES.map(([selectors, signal]) => ({
  isMatch: createTagMatcher(selectors),
  signal,
}));

/** Null for an element that is not a place. Highways are classified in `way-records.ts`. */
export function classifyOsmTags(tags: OsmTags): { category: PlaceCategory; role: MergeRole } | null {
  if (tags.natural === 'coastline' && !tags.place) return null;
  return CLASSIFIERS.find(({ isMatch }) => isMatch(tags))?.classification ?? null;
}

export function listPopularitySignals(tags: OsmTags): PopularitySignal[] {
  return SIGNAL_MATCHERS.filter(({ isMatch }) => isMatch(tags)).map(({ signal }) => signal);
}
