import type { LabelRecord } from '@/map-builder/places/label-record';
import { parseWaypoints } from '@/test/support/synthetic-network';
import { LAST_LABEL_ZOOM } from './assign-min-zooms';
import { createLabelFeatures } from './label-features';
import { HUT_ZOOMS } from './label-rules';

const TOWN = { type: 'town', category: 'town', theme: 'settlement', prominence: 85 } as const;
const HUT = { type: 'hut', category: 'hut', prominence: 44 } as const;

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

test('a name in empty country appears before an equal name in a crowd', () => {
  const labels = createLabels(
    createRecord('Bær', '0,0', TOWN),
    createRecord('Crowded', '300,0'),
    createRecord('Alone', '90000,0'),
  );
  expect(labels.Alone.minZoom).toBeLessThan(labels.Crowded.minZoom);
});

test('a hayfield does not appear at regional zoom, however empty the country', () => {
  expect(createLabels(createRecord('Tún', '0,0', { prominence: 4 })).Tún.minZoom).toBeGreaterThanOrEqual(11);
});

test('a hut beside a town still appears at regional zoom', () => {
  const labels = createLabels(createRecord('Bær', '0,0', TOWN), createRecord('Skáli', '50,0', HUT));
  expect(labels.Skáli.minZoom).toBe(HUT_ZOOMS.guaranteed);
});

test('a hut waits until its name clears that of the next hut', () => {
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

test('an old riding route is labelled later than a landform of the same class', () => {
  const labels = createLabels(
    createRecord('Grafningsleið', '0,0', { prominence: 56 }),
    createRecord('Kjölur', '90000,0', { prominence: 56 }),
  );
  expect(labels.Grafningsleið.minZoom).toBeGreaterThan(labels.Kjölur.minZoom);
});
