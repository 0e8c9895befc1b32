import { groups } from 'd3-array';
import type { Coordinate } from '@/core/geo/lat-lon';
import { joinNodeChains } from '@/map-builder/sources/join-node-chains';

export interface Line<Properties> {
  properties: Properties;
  coordinates: Coordinate[];
}

/** Joins lines with equal properties end to end, so that dashes run evenly and names have room. */
export function joinLines<Properties>(lines: Line<Properties>[]): Line<Properties>[] {
  return groups(lines, ({ properties }) => JSON.stringify(properties)).flatMap(([, parts]) => {
    const { properties } = parts[0]!;
    const chains = parts.map(({ coordinates }) => coordinates);
    return joinNodeChains(chains, String).map((coordinates) => ({ properties, coordinates }));
  });
}
