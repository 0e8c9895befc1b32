import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';
import type { Coordinate } from '@/core/geo/lat-lon';

/** A track, route or line feature of a file. `name` is empty when the file gives none. */
export interface FileTrail {
  name: string;
  segments: Coordinate[][];
}

const GPX_LIST_TAGS = ['trk', 'trkseg', 'trkpt', 'rte', 'rtept'];
const NAME_PROPERTIES = ['name', 'nafn', 'heiti', 'title'];

/** The XML parser gives an empty element as an empty string. */
function defineElement<Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<z.output<z.ZodObject<Shape>>> {
  return z.preprocess((element) => element || {}, z.object(shape));
}

const gpxNameSchema = z.string().default('');
const gpxPointsSchema = z
  .array(
    z
      .object({ lat: z.coerce.number(), lon: z.coerce.number() })
      .transform(({ lat, lon }): Coordinate => [lon, lat]),
  )
  .default([]);
const gpxSegmentsSchema = z.array(defineElement({ trkpt: gpxPointsSchema })).default([]);
const gpxSchema = z.object({
  gpx: defineElement({
    trk: z.array(defineElement({ name: gpxNameSchema, trkseg: gpxSegmentsSchema })).default([]),
    rte: z.array(defineElement({ name: gpxNameSchema, rtept: gpxPointsSchema })).default([]),
  }),
});

const lineSchema = z.array(
  z.tuple([z.number(), z.number()], z.unknown()).transform(([lon, lat]): Coordinate => [lon, lat]),
);
const geometrySchema = z.object({ type: z.string(), coordinates: z.unknown().optional() });
const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: geometrySchema.nullable(),
});
const collectionSchema = z.object({ features: z.array(featureSchema) });

type GeoJsonFeature = z.infer<typeof featureSchema>;

export function parseGpxTrails(text: string): FileTrail[] {
  const validation = XMLValidator.validate(text);
  if (validation !== true)
    throw new Error(`invalid XML at line ${validation.err.line}: ${validation.err.msg}`);
  const parser = new XMLParser({
    ignoreAttributes: (attributeName) => attributeName !== 'lat' && attributeName !== 'lon',
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
    isArray: (tagName) => GPX_LIST_TAGS.includes(tagName),
  });
  const { trk: tracks, rte: routes } = gpxSchema.parse(parser.parse(text)).gpx;
  return [
    ...tracks.map(({ name, trkseg }) => ({ name, segments: trkseg.map(({ trkpt }) => trkpt) })),
    ...routes.map(({ name, rtept }) => ({ name, segments: [rtept] })),
  ];
}

function parseFeatures(document: unknown): GeoJsonFeature[] {
  const root = geometrySchema.parse(document);
  if (root.type === 'FeatureCollection') return collectionSchema.parse(document).features;
  return [root.type === 'Feature' ? featureSchema.parse(document) : { geometry: root }];
}

function parseSegments({ geometry }: GeoJsonFeature): Coordinate[][] {
  if (geometry?.type === 'LineString') return [lineSchema.parse(geometry.coordinates)];
  return geometry?.type === 'MultiLineString' ? z.array(lineSchema).parse(geometry.coordinates) : [];
}

function getFeatureName({ properties }: GeoJsonFeature): string {
  const nameEntry = Object.entries(properties ?? {}).find(
    ([key, value]) => NAME_PROPERTIES.includes(key.toLowerCase()) && value,
  );
  return String(nameEntry?.[1] ?? '');
}

export function parseGeoJsonTrails(text: string): FileTrail[] {
  return parseFeatures(JSON.parse(text)).map((feature) => ({
    name: getFeatureName(feature),
    segments: parseSegments(feature),
  }));
}
