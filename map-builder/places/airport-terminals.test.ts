import { createLineShape, createPointShape } from '@/map-builder/geometry/shapes';
import { moveAirportsToTerminals } from './airport-terminals';
import { createPlaceRecord } from './place-record';

test('an airport takes the position of its terminal', () => {
  const runway = createLineShape([
    [-19, 64],
    [-19, 64.03],
  ]);
  const airport = createPlaceRecord({
    source: 'osm',
    name: 'Vörðuvöllur',
    category: 'airport',
    role: 'facility',
    shape: runway,
  });
  const terminal = {
    ...airport,
    name: 'Flugstöðin',
    category: 'building' as const,
    shape: createPointShape({ lat: 64.03, lon: -19.005 }),
  };
  expect(moveAirportsToTerminals([airport, terminal])[0]?.shape.position).toEqual(terminal.shape.position);
});
