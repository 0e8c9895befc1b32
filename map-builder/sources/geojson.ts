import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { JSONParser } from '@streamparser/json';
import type { Feature, Geometry, Position } from 'geojson';
import { z } from 'zod';
import { createProjection, type Projection } from './projection';
import { readSource, type SourceName } from './source-files';

/** The number of array levels above a position, by geometry type. */
const POSITION_DEPTHS: Record<string, number> = {
  Point: 0,
  MultiPoint: 1,
  LineString: 1,
  MultiLineString: 2,
  Polygon: 2,
  MultiPolygon: 3,
};

const GEOMETRY_TYPES_BY_SOURCE: Partial<Record<SourceName, string[]>> = {
  land: ['Polygon', 'MultiPolygon'],
  municipalities: ['Polygon', 'MultiPolygon'],
  roadSegments: ['LineString', 'MultiLineString'],
};

const crsSchema = z.object({ properties: z.object({ name: z.string() }) }).nullish();

interface ParsedCollection {
  type?: unknown;
  crs?: unknown;
  features: (Feature<Geometry | null> | null)[];
}

/** Streams the text, because the national place names are larger than the longest JavaScript string. */
async function parseCollection(path: string): Promise<ParsedCollection> {
  const collection: ParsedCollection = { features: [] };
  const parser = new JSONParser({ paths: ['$.type', '$.crs', '$.features.*'], keepStack: false });
  parser.onValue = ({ key, value }) => {
    if (key === 'type' || key === 'crs') collection[key] = value;
    else collection.features.push(value as unknown as Feature);
  };
  // The pipeline destroys `chunks` with any error, so the loop throws it and the callback has nothing to do.
  const chunks = pipeline(createReadStream(path), createGunzip(), () => {});
  for await (const chunk of chunks) parser.write(chunk);
  if (!parser.isEnded) throw new Error('the JSON text is incomplete');
  if (collection.type !== 'FeatureCollection') throw new Error('expected a GeoJSON FeatureCollection');
  return collection;
}

/** Null for WGS 84. GeoServer names a system `urn:ogc:def:crs:EPSG::3057`; other tools write `EPSG:3057`. */
function parseProjection(crs: unknown): Projection | null {
  const name = crsSchema.parse(crs)?.properties.name;
  if (!name || /(CRS84|\b4326)$/.test(name)) return null;
  return createProjection(Number(/\d+$/.exec(name)?.[0]));
}

function normalizePosition(position: Position, projection: Projection | null): void {
  if (typeof position[0] !== 'number' || typeof position[1] !== 'number')
    throw new Error(`expected a position of numbers, got ${JSON.stringify(position).slice(0, 60)}`);
  if (projection) Object.assign(position, projection.unprojectPoint([position[0], position[1]]));
  if (Math.abs(position[0]) > 180 || Math.abs(position[1]) > 90)
    throw new Error(`position [${position}] is not in degrees; name its projection in a "crs" member`);
}

function normalizeCoordinates(coordinates: unknown, depth: number, projection: Projection | null): void {
  if (!Array.isArray(coordinates)) throw new Error('the coordinates do not match the geometry type');
  if (depth === 0) normalizePosition(coordinates, projection);
  else for (const part of coordinates) normalizeCoordinates(part, depth - 1, projection);
}

/** Validates `geometry` and converts it to WGS 84 in place. */
function normalizeGeometry(geometry: Geometry, allowedTypes: string[], projection: Projection | null): void {
  if (geometry.type === 'GeometryCollection' || !allowedTypes.includes(geometry.type))
    throw new Error(`expected a ${allowedTypes.join(' or ')}, got ${geometry.type}`);
  normalizeCoordinates(geometry.coordinates, POSITION_DEPTHS[geometry.type]!, projection);
}

function hasGeometry(feature: Feature<Geometry | null> | null): feature is Feature {
  if (!feature?.geometry) return false;
  return !('coordinates' in feature.geometry) || feature.geometry.coordinates?.length !== 0;
}

/** Reads the features of a gzipped GeoJSON source, in WGS 84. Features without a geometry are left out. */
export function readGeoJson<Shape extends Geometry>(
  sourcesDirectory: string,
  sourceName: SourceName,
): Promise<Feature<Shape>[]> {
  return readSource(sourcesDirectory, sourceName, async (path) => {
    const { crs, features } = await parseCollection(path);
    const projection = parseProjection(crs);
    const allowedTypes = GEOMETRY_TYPES_BY_SOURCE[sourceName] ?? Object.keys(POSITION_DEPTHS);
    features.forEach((feature, featureIndex) => {
      try {
        if (hasGeometry(feature)) normalizeGeometry(feature.geometry, allowedTypes, projection);
      } catch (error) {
        throw new Error(`feature ${featureIndex}: ${(error as Error).message}`);
      }
    });
    return features.filter(hasGeometry) as Feature<Shape>[];
  });
}
