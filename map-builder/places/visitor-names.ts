import { greatest, group } from 'd3-array';
import type { IndexedPlace } from './place-record';

/** What visitors call some places, by a name that the sources have. Model-labelled. It never affects prominence. */
const VISITOR_NAMES: Record<string, string[]> = {
  Bakkagerði: ['Borgarfjörður eystri'],
  'Bláa lónið': ['Blue Lagoon'],
  'Brú milli heimsálfa': ['Bridge Between Continents'],
  Búðakirkja: ['Black Church'],
  'Eystri-Fellsfjara': ['Diamond Beach'],
  'Flugvélaflak á Sólheimasandi': ['Sólheimasandur Plane Wreck', 'DC-3 Plane Wreck'],
  'Gamla laugin': ['Secret Lagoon'],
  Geysir: ['Great Geysir'],
  Heimskautagerði: ['Arctic Henge'],
  Hringvegur: ['Ring Road'],
  Hverir: ['Námaskarð Geothermal Area'],
  Jökulsárlón: ['Glacier Lagoon'],
  Keflavíkurflugvöllur: ['Keflavík Airport', 'Keflavík International Airport', 'Leifsstöð'],
  Kirkjubæjarklaustur: ['Klaustur'],
  'Mývatn Nature Baths': ['Jarðböðin'],
  Raufarhólshellir: ['Lava Tunnel'],
  Reynisfjara: ['Black Sand Beach', 'Black Beach'],
  Sólfar: ['Sun Voyager'],
  Vatnajökulsþjóðgarður: ['Vatnajökull National Park'],
  Vestfirðir: ['Westfjords'],
  Vestmannaeyjar: ['Westman Islands'],
  Þingvellir: ['Thingvellir National Park'],
  'Þjóðgarðurinn Snæfellsjökull': ['Snæfellsjökull National Park'],
  'Þjóðminjasafn Íslands': ['National Museum of Iceland'],
};

/** Adds each visitor's name to the most prominent place that has the Icelandic one. */
export function addVisitorNames(places: IndexedPlace[]): void {
  const namedPlaces = places.flatMap((place) =>
    [place.record.name, ...place.record.otherNames].map((name) => ({ name: name.toLowerCase(), place })),
  );
  const placesByName = group(namedPlaces, ({ name }) => name);
  for (const [name, visitorNames] of Object.entries(VISITOR_NAMES)) {
    const record = greatest(placesByName.get(name.toLowerCase()) ?? [], ({ place }) => place.prominence)
      ?.place.record;
    if (record) record.otherNames = [...record.otherNames, ...visitorNames];
  }
}
