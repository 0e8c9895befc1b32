import type { Coordinate } from '@/core/geo/lat-lon';
import { joinNodeChains } from '@/map-builder/sources/join-node-chains';

export interface Line<Properties> {
  properties: Properties;
  coordinates: Coordinate[];
}

/** Joins lines with equal properties end to end, so that dashes run evenly and names have room. */
export function joinLines<Properties>(lines: Line<Properties>[]): Line<Properties>[] {
  const groups = new Map<string, { properties: Properties; chains: Coordinate[][] }>();
  for (const { properties, coordinates } of lines) {
    const key = JSON.stringify(properties);
    if (!groups.has(key)) groups.set(key, { properties, chains: [] });
    groups.get(key)!.chains.push(coordinates);
  }
  return [...groups.values()].flatMap(({ properties, chains }) =>
    joinNodeChains(chains, String).map((coordinates) => ({ properties, coordinates })),
  );
}
