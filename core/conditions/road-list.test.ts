import { createRoadNotice, createRoadReport } from '@/test/fakes/fake-conditions-client';
import { createRoadListItems, filterRoadListItems, groupRoadListItems } from './road-list';
import type { RoadSegment } from './road-segments';

function createSegment(segmentId: string, roadNumber: string, isFRoad = false): RoadSegment {
  return { segmentId, name: '', roadNumbers: [roadNumber], isFRoad, encodedLines: [] };
}

const segments = [
  createSegment('1', '1'),
  createSegment('2', 'F208', true),
  createSegment('3', '35', true),
  createSegment('4', '61'),
];
const reports = [
  createRoadReport({ segmentId: '5', name: 'Nýr vegur' }),
  createRoadReport({ segmentId: '2', name: 'Fjallabaksleið nyrðri', status: 'impassable' }),
  createRoadReport({
    segmentId: '4',
    name: 'Þröskuldar',
    status: 'closed',
    note: { is: 'Lokað', en: 'Closed' },
  }),
  createRoadReport({ segmentId: '3', name: 'Kjalvegur' }),
  createRoadReport({ segmentId: '1', name: 'Hellisheiði' }),
];
const items = createRoadListItems(reports, [], segments);

function findRoadNames(query: string, isFRoadsOnly = false) {
  return filterRoadListItems(items, { query, isFRoadsOnly }).map(({ roadName }) => roadName);
}

test('lists closures first', () => {
  expect(groupRoadListItems(items).map(({ group }) => group)).toEqual(['closed', 'impassable', 'open']);
});

test('orders by road number, with roads that the map lacks last', () => {
  expect(items.map(({ key }) => key)).toEqual(['1', '3', '4', '2', '5']);
});

test('lists a closure notice among the closures, under its road', () => {
  const notice = createRoadNotice({ segmentId: '1', isClosure: true });
  expect(createRoadListItems(reports, [notice], segments)).toContainEqual(
    expect.objectContaining({ notice, group: 'closed', roadName: 'Hellisheiði' }),
  );
});

test('does not list a road with a closure notice as open', () => {
  const notice = createRoadNotice({ segmentId: '1', isClosure: true });
  const roadItems = createRoadListItems(reports, [notice], segments).filter(
    ({ roadName }) => roadName === 'Hellisheiði',
  );
  expect(roadItems.map(({ group }) => group)).toEqual(['closed']);
});

test('lists a notice that is repeated for several points once', () => {
  const notices = [createRoadNotice({ id: 'start' }), createRoadNotice({ id: 'end' })];
  expect(createRoadListItems([], notices, segments)).toHaveLength(1);
});

test.each(['F208', 'f 208', 'F-208', ' 208 ', 'road 208', '208 fjalla'])(
  'finds a road by its number in %j',
  (query) => {
    expect(findRoadNames(query)).toEqual(['Fjallabaksleið nyrðri']);
  },
);

test('a number matches the whole road number', () => {
  expect(findRoadNames('1')).toEqual(['Hellisheiði']);
});

test('an unfinished number matches the roads that start with it', () => {
  expect(findRoadNames('F20')).toEqual(['Fjallabaksleið nyrðri']);
});

test.each(['throskuldar', 'ÞRÖSK', 'closed', 'lokað'])('finds a road by the words %j', (query) => {
  expect(findRoadNames(query)).toEqual(['Þröskuldar']);
});

test('finds a notice by its text', () => {
  const noticeItems = createRoadListItems([], [createRoadNotice()], segments);
  expect(filterRoadListItems(noticeItems, { query: 'one lane', isFRoadsOnly: false })).toHaveLength(1);
});

test('the F-road filter includes highland roads without an F', () => {
  expect(findRoadNames('', true)).toEqual(['Kjalvegur', 'Fjallabaksleið nyrðri']);
});
