import { open } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { Coordinate } from '@/core/geo/lat-lon';
import { readSource } from './source-files';

export type OsmTags = Record<string, string | undefined>;

export interface OsmNode {
  id: number;
  coordinate: Coordinate;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmRelation {
  id: number;
  /** An extract can lack some of the referenced elements. */
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags: OsmTags;
}

export interface OsmData {
  taggedNodes: OsmNode[];
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
  /** Null when the extract lacks the node. */
  getNodeCoordinate(nodeId: number): Coordinate | null;
}

type ParsedElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmRelation['members'] }
);

export function getWayCoordinates(osm: OsmData, way: OsmWay): Coordinate[] {
  return way.nodeIds
    .map((nodeId) => osm.getNodeCoordinate(nodeId))
    .filter((coordinate) => coordinate !== null);
}

function findSortedIndex(sortedValues: number[], value: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return sortedValues[low] === value ? low : -1;
}

/** Writes to the parser directly: it throws from `write` on invalid input, which a pipe would leave uncaught. */
async function parseElements(path: string, onElement: (element: ParsedElement) => void): Promise<void> {
  const parser = new OSMTransform();
  parser.on('data', (elements: ParsedElement[]) => elements.forEach(onElement));
  const chunks = (await open(path)).createReadStream({ highWaterMark: 2 ** 20 });

  async function writeChunks(): Promise<void> {
    for await (const chunk of chunks) parser.write(chunk);
    parser.end();
  }

  await Promise.all([finished(parser), writeChunks()]).catch((error: Error) => {
    throw new Error(`expected a complete OSM PBF file (${error.message})`);
  });
}

export async function parseOsmFile(path: string): Promise<OsmData> {
  // Parallel arrays hold millions of nodes in a fraction of a Map's memory. Extracts are sorted by id.
  const nodeIds: number[] = [];
  const lons: number[] = [];
  const lats: number[] = [];
  const osm: OsmData = {
    taggedNodes: [],
    ways: new Map(),
    relations: [],
    getNodeCoordinate(nodeId) {
      const index = findSortedIndex(nodeIds, nodeId);
      return index < 0 ? null : [lons[index]!, lats[index]!];
    },
  };

  await parseElements(path, (element) => {
    const { id, tags } = element;
    if (element.type === 'node') {
      nodeIds.push(id);
      lons.push(element.lon);
      lats.push(element.lat);
      if (tags) osm.taggedNodes.push({ id, tags, coordinate: [element.lon, element.lat] });
    } else if (element.type === 'way') {
      osm.ways.set(id, { id, nodeIds: element.refs, tags: tags ?? {} });
    } else if (element.type === 'relation') {
      osm.relations.push({ id, members: element.members, tags: tags ?? {} });
    }
  });

  if (nodeIds.length === 0) throw new Error('the extract has no nodes');
  const unsortedId = nodeIds.find((id, index) => index > 0 && id <= nodeIds[index - 1]!);
  if (unsortedId !== undefined) throw new Error(`node ${unsortedId} is out of order; sort the extract by id`);
  return osm;
}

export function readOsm(sourcesDirectory: string): Promise<OsmData> {
  return readSource(sourcesDirectory, 'osm', parseOsmFile);
}
