import { getReliableCourseDeg, normalizeFix } from './fix';

const REYKJAVIK = { lat: 64.146, lon: -21.942 };

test('converts an ellipsoid height to height above sea level', () => {
  expect(normalizeFix({ ...REYKJAVIK, altitudeM: 76.4, altitudeDatum: 'ellipsoid' }).altitudeM).toBeCloseTo(
    10,
    0,
  );
});

test('keeps a height that is already above sea level', () => {
  expect(normalizeFix({ ...REYKJAVIK, altitudeM: 10, altitudeDatum: 'seaLevel' }).altitudeM).toBe(10);
});

test('drops an ellipsoid height outside the geoid grid', () => {
  expect(
    normalizeFix({ lat: 51.5, lon: 0, altitudeM: 76.4, altitudeDatum: 'ellipsoid' }).altitudeM,
  ).toBeNull();
});

test('ignores the course of a stationary fix', () => {
  expect(getReliableCourseDeg({ speedMs: 0.2, courseDeg: 90 })).toBeNull();
});
