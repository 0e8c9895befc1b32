import { toCoordinate } from '@/core/geo/lat-lon';
import { createLineShape } from '@/map-builder/geometry/shapes';
import { createRecord, getFixturePoint } from '@/test/support/place-fixtures';
import { mergeRecords } from './merge-records';
import type { PlaceRecord } from './place-record';

function createOfficialName(northKm: number, fields: Partial<PlaceRecord> = {}): PlaceRecord {
  return createRecord(northKm, { source: 'placeNames', theme: 'land', sizeClass: 'small', ...fields });
}

function createStreetPart(startKm: number, endKm: number): PlaceRecord {
  const shape = createLineShape([startKm, endKm].map(getFixturePoint).map(toCoordinate));
  return createRecord(0, { category: 'street', role: 'way', shape });
}

function listMergedCategories(records: PlaceRecord[]): string[] {
  return mergeRecords(records)
    .map(({ category }) => category)
    .sort();
}

test('a summit keeps its mapped position and takes the official spelling', () => {
  const summit = createRecord(0, { name: 'Vörðuhnúkur', category: 'peak', elevationM: 900 });
  expect(mergeRecords([createOfficialName(0.8, { name: 'Vörðuhnjúkur' }), summit])).toMatchObject([
    { name: 'Vörðuhnjúkur', category: 'peak', elevationM: 900, shape: { position: summit.shape.position } },
  ]);
});

test('an attraction, a car park and an address named after a waterfall count as evidence for it', () => {
  const records = [
    createRecord(0.4, { role: 'evidence', signals: ['parking'] }),
    createRecord(0.1, {
      name: 'Varða Waterfall',
      category: 'attraction',
      role: 'sight',
      signals: ['attraction'],
    }),
    createRecord(0.3, { source: 'addresses', category: 'farm', role: 'dwelling' }),
    createOfficialName(0, { category: 'waterfall', theme: 'water' }),
  ];
  expect(mergeRecords(records)).toMatchObject([
    { category: 'waterfall', signals: ['attraction', 'parking', 'address'] },
  ]);
});

test('a valley and the hut in it are two places', () => {
  const records = [
    createOfficialName(0, { category: 'valley' }),
    createRecord(0.1, { category: 'hut', role: 'facility' }),
  ];
  expect(listMergedCategories(records)).toEqual(['hut', 'valley']);
});

test('a town and its fjord are two places', () => {
  const records = [
    createRecord(0, { category: 'town', role: 'town' }),
    createOfficialName(1, { category: 'bay', theme: 'sea' }),
  ];
  expect(listMergedCategories(records)).toEqual(['bay', 'town']);
});

test('two buildings of one hut are one place', () => {
  const records = [0, 0.05].map((northKm) => createRecord(northKm, { category: 'hut', role: 'facility' }));
  expect(listMergedCategories(records)).toEqual(['hut']);
});

test('a post office that has only the name of its town is that town', () => {
  const records = [
    createRecord(0.5, { category: 'service', role: 'facility', otherNames: ['Pósturinn'] }),
    createRecord(0, { category: 'town', role: 'town' }),
  ];
  expect(mergeRecords(records)).toMatchObject([{ category: 'town', otherNames: ['Varða'] }]);
});

test('a crater and the pond in it are one place', () => {
  const records = [
    createRecord(0, { category: 'lake', theme: 'water' }),
    createRecord(0.1, { category: 'volcano', theme: 'land' }),
  ];
  expect(listMergedCategories(records)).toEqual(['volcano']);
});

test('a distant track that is named after a summit is no place of its own', () => {
  const records = [
    createRecord(0, { category: 'peak' }),
    createRecord(6, { category: 'road', role: 'approach' }),
  ];
  expect(listMergedCategories(records)).toEqual(['peak']);
});

test('a name that sounds like a hot spring is a pool when it is mapped as one', () => {
  const records = [
    createOfficialName(0, { category: 'hotSpring', theme: 'water' }),
    createRecord(0.05, { category: 'pool', role: 'facility' }),
  ];
  expect(listMergedCategories(records)).toEqual(['pool']);
});

test('an island of unknown kind and its ferry terminal are two places', () => {
  const records = [createOfficialName(0), createRecord(0.2, { category: 'ferry', role: 'facility' })];
  expect(listMergedCategories(records)).toEqual(['ferry', 'place']);
});

test('minor namesakes on neighbouring farms stay apart', () => {
  expect(mergeRecords([createOfficialName(0), createOfficialName(1)])).toHaveLength(2);
});

test('the parts of a street are joined in any order', () => {
  const streets = mergeRecords([createStreetPart(0, 1), createStreetPart(2, 3), createStreetPart(1, 2)]);
  expect(streets.map(({ shape }) => Math.round(shape.lengthM / 1000))).toEqual([3]);
});
