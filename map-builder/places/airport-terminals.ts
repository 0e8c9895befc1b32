import { greatest } from 'd3-array';
import { computeGapM } from '@/map-builder/geometry/shapes';
import type { PlaceRecord } from './place-record';

const TERMINAL_NAME_PATTERN = /^flugstöð/i;
const MAX_TERMINAL_GAP_M = 500;

/** Positions each airport at its terminal, because a route to the middle of the runways ends at the fence. */
export function moveAirportsToTerminals(records: PlaceRecord[]): PlaceRecord[] {
  const terminals = records.filter(({ name }) => TERMINAL_NAME_PATTERN.test(name));
  return records.map((record) => {
    if (record.category !== 'airport') return record;
    const terminal = greatest(
      terminals.filter(({ shape }) => computeGapM(shape, record.shape) <= MAX_TERMINAL_GAP_M),
      ({ shape }) => shape.areaM2,
    );
    return terminal ? { ...record, shape: { ...record.shape, position: terminal.shape.position } } : record;
  });
}
