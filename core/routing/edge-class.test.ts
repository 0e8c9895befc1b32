import { decodeEdgeClasses, encodeEdgeClass } from './edge-class';

const FIELD_INDEXES = Array.from({ length: 21 }, (_, index) => index);

test('each field is decoded from the index at which it is encoded', () => {
  const rows = FIELD_INDEXES.map((setIndex) => FIELD_INDEXES.map((index) => Number(index === setIndex)));
  expect(decodeEdgeClasses(Int32Array.from(rows.flat())).map(encodeEdgeClass)).toEqual(rows);
});
