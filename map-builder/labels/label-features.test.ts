import type { LabelRecord } from '@/map-builder/places/label-record';
import { parseWaypoints } from '@/test/support/synthetic-network';
import { LAST_LABEL_ZOOM } from './assign-min-zooms';
import { createLabelFeatures } from './label-features';
import { HUT_ZOOMS } from './label-rules';

const TOWN = { type: 'town', category: 'town', theme: 'settlement', prominence: 85 } as const;
const HUT = { type: 'hut', category: 'hut', prominence: 44 } as const;

const WATERFALL = { type: 'waterfall', category: 'waterfall', theme: 'water' } as const;
const CAMPSITE = { type: 'campsite', category: 'campsite', prominence: 40 } as const;
const HOTEL = { category: 'lodging', theme: 'business', prominence: 22 } as const;

function createRecord(name: string, point: string, fields: Partial<LabelRecord> = {}): LabelRecord {
  const defaults = {
    type: 'place',
    category: 'place',
    theme: 'land',
    sizeClass: null,
    elevationM: null,
  } as const;
  return { id: name, name, ...parseWaypoints(point)[0], ...defaults, prominence: 30, ...fields };
}

function createLabels(...records: LabelRecord[]) {
  return Object.fromEntries(
    createLabelFeatures(records).map(({ properties }) => [properties.placeId, properties]),
  );
}

test('the more prominent of two neighbours appears first', () => {
  const { Hóll, Fell } = createLabels(
    createRecord('Hóll', '0,0'),
    createRecord('Fell', '300,0', { prominence: 31 }),
  );
  expect(Fell.minZoom).toBeLessThan(Hóll.minZoom);
});

test('an isolated name appears before an equal name beside a town', () => {
  const labels = createLabels(
    createRecord('Bær', '0,0', TOWN),
    createRecord('Adjacent', '300,0'),
    createRecord('Isolated', '90000,0'),
  );
  expect(labels.Isolated.minZoom).toBeLessThan(labels.Adjacent.minZoom);
});

test('an isolated hayfield does not appear at regional zoom', () => {
  expect(createLabels(createRecord('Tún', '0,0', { prominence: 4 })).Tún.minZoom).toBeGreaterThanOrEqual(11);
});

test('a hut beside a town still appears at regional zoom', () => {
  const labels = createLabels(createRecord('Bær', '0,0', TOWN), createRecord('Skáli', '50,0', HUT));
  expect(labels.Skáli.minZoom).toBe(HUT_ZOOMS.guaranteed);
});

test('a hut is deferred to the zoom at which its name clears that of the next hut', () => {
  const labels = createLabels(createRecord('Efri', '0,0', HUT), createRecord('Neðri', '0,200', HUT));
  expect([labels.Efri.minZoom, labels.Neðri.minZoom]).toEqual([HUT_ZOOMS.hut, 13]);
});

test('a name on the same point as another appears at the last zoom', () => {
  expect(createLabels(createRecord('First', '0,0'), createRecord('Second', '0,0')).Second.minZoom).toBe(
    LAST_LABEL_ZOOM,
  );
});

test('a peak carries its height in whole metres', () => {
  const { Hekla } = createLabels(
    createRecord('Hekla', '0,0', { type: 'peak', category: 'peak', elevationM: 1490.6 }),
  );
  expect(Hekla).toMatchObject({ class: 'peak', elevationM: 1491 });
});

test.each(['Grafningsleið', 'Sogslína 1', 'Rauðsgil', 'Síðuafréttur'])(
  '%s is labelled later than a landform of the same prominence',
  (name) => {
    const labels = createLabels(
      createRecord(name, '0,0', { prominence: 56 }),
      createRecord('Kjölur', '90000,0', { prominence: 56 }),
    );
    expect(labels[name].minZoom).toBeGreaterThan(labels.Kjölur.minZoom);
  },
);

test('a name moves to the west of its icon when the east side is taken', () => {
  const { Foss } = createLabels(
    createRecord('Bær', '7000,0', TOWN),
    createRecord('Foss', '0,0', { ...WATERFALL, prominence: 70 }),
  );
  expect(Foss).toMatchObject({ side: 'west', minZoom: 7 });
});

test('a minor sight does not appear before the major sight that it would block', () => {
  const { Stórifoss, Litlifoss } = createLabels(
    createRecord('Bær', '0,0', { ...TOWN, prominence: 64 }),
    createRecord('Stórifoss', '0,600', { ...WATERFALL, prominence: 70 }),
    createRecord('Litlifoss', '0,1500', { ...WATERFALL, prominence: 40 }),
  );
  expect(Stórifoss.minZoom).toBeLessThanOrEqual(Litlifoss.minZoom);
});

test('a hut appears before a more prominent sight beside it', () => {
  const { Skáli, Foss } = createLabels(
    createRecord('Skáli', '0,0', HUT),
    createRecord('Foss', '100,0', { ...WATERFALL, prominence: 70 }),
  );
  expect(Skáli.minZoom).toBeLessThan(Foss.minZoom);
});

test("a hut's name avoids the side of its campsite", () => {
  const { Skáli } = createLabels(createRecord('Skáli', '0,0', HUT), createRecord('Tjald', '100,0', CAMPSITE));
  expect(Skáli.side).toBe('west');
});

test("an area's name on the same point does not hide a campsite at hiking zoom", () => {
  const { Tjald } = createLabels(
    createRecord('Mörk', '0,0', { prominence: 70 }),
    createRecord('Tjald', '0,0', CAMPSITE),
  );
  expect(Tjald.minZoom).toBe(11);
});

test('a name that repeats its neighbour appears later than a different name', () => {
  const [repeated, different] = ['Fell', 'Hóll'].map(
    (name) => createLabels(createRecord('Fell', '0,0'), createRecord('second', '0,2000', { name })).second,
  );
  expect(repeated.minZoom).toBeGreaterThan(different.minZoom);
});

test('a business in a town appears later than one in the countryside', () => {
  const shops = Array.from({ length: 20 }, (_, index) =>
    createRecord(`Shop ${index}`, `800,${10 * index}`, { ...HOTEL, prominence: 10 }),
  );
  const { Urban, Rural } = createLabels(
    createRecord('Urban', '0,0', HOTEL),
    createRecord('Rural', '90000,0', HOTEL),
    ...shops,
  );
  expect(Urban.minZoom).toBeGreaterThan(Rural.minZoom);
});

test('a high mountain appears before a more prominent hill', () => {
  const peak = { type: 'peak', category: 'peak' } as const;
  const { Fjall, Hóll } = createLabels(
    createRecord('Fjall', '0,0', { ...peak, elevationM: 1500, prominence: 60 }),
    createRecord('Hóll', '90000,0', { ...peak, elevationM: 400, prominence: 74 }),
  );
  expect(Fjall.minZoom).toBeLessThan(Hóll.minZoom);
});

test('a fjord appears before a more prominent cove', () => {
  const { Fjörður, Vík } = createLabels(
    createRecord('Fjörður', '0,0', { theme: 'sea', sizeClass: 'large', prominence: 52 }),
    createRecord('Vík', '90000,0', { theme: 'sea', sizeClass: 'small', prominence: 67 }),
  );
  expect(Fjörður.minZoom).toBeLessThan(Vík.minZoom);
});

test('a volcano without a height is labelled as a landform, without the summit icon', () => {
  expect(createLabels(createRecord('Askja', '0,0', { type: 'peak', category: 'volcano' })).Askja.class).toBe(
    'land',
  );
});
