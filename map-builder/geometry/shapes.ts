import CheapRuler from 'cheap-ruler';
import { greatest, least, sum } from 'd3-array';
import type { Geometry, GeometryCollection } from 'geojson';
import polylabel from 'polylabel';
import { getBounds, toLatLon, type Coordinate, type LatLon } from '@/core/geo/lat-lon';
import { getPlaneDistanceM, projectToPlane, type PlanePoint } from '@/core/geo/plane';
import { computePolygonAreaM2, type PolygonRings } from '@/map-builder/sources/osm-areas';

const MAX_LABEL_RING_VERTEX_COUNT = 400;
/** The precision of an area's label point, as a fraction of the area's height. */
const LABEL_PRECISION = 0.02;

export type Position = LatLon & PlanePoint;
export type Box = [minX: number, minY: number, maxX: number, maxY: number];

/** A summary of a geometry, for matching and labelling. */
export interface Shape {
  /** A point on the line or inside the area. */
  position: Position;
  /** The bounding box of each part, on the plane. */
  boxes: Box[];
  lengthM: number;
  areaM2: number;
}

export function toPosition({ lat, lon }: LatLon): Position {
  const { x, y } = projectToPlane({ lat, lon });
  return { lat, lon, x, y };
}

export function computeBox(points: PlanePoint[]): Box {
  return getBounds(points.map(({ x, y }) => [x, y]));
}

export function joinBoxes(boxes: Box[]): Box {
  return getBounds(
    boxes.flatMap(([minX, minY, maxX, maxY]): Coordinate[] => [
      [minX, minY],
      [maxX, maxY],
    ]),
  );
}

function projectLine(line: Coordinate[]): PlanePoint[] {
  return line.map((coordinate) => projectToPlane(toLatLon(coordinate)));
}

/** The pole of inaccessibility of a decimated outline. */
function findInteriorPoint(rings: PolygonRings): LatLon {
  const [, south, , north] = getBounds(rings[0]!);
  const lonScale = Math.cos((south * Math.PI) / 180);
  const scaledRings = rings.map((ring) => {
    const step = Math.ceil(ring.length / MAX_LABEL_RING_VERTEX_COUNT);
    return ring
      .filter((_, index) => index % step === 0)
      .map(([lon, lat]): Coordinate => [lon * lonScale, lat]);
  });
  const [scaledLon, lat] = polylabel(scaledRings, Math.max(1e-6, (north - south) * LABEL_PRECISION));
  return { lat: lat!, lon: scaledLon! / lonScale };
}

export function createPointShape(point: LatLon): Shape {
  const position = toPosition(point);
  return { position, boxes: [[position.x, position.y, position.x, position.y]], lengthM: 0, areaM2: 0 };
}

export function createLineShape(line: Coordinate[]): Shape {
  const ruler = new CheapRuler(line[0]![1], 'meters');
  const lengthM = ruler.lineDistance(line);
  const position = toPosition(toLatLon(ruler.along(line, lengthM / 2)));
  return { position, boxes: [computeBox(projectLine(line))], lengthM, areaM2: 0 };
}

function createPolygonShape(rings: PolygonRings): Shape {
  return {
    position: toPosition(findInteriorPoint(rings)),
    boxes: [computeBox(projectLine(rings[0]!))],
    lengthM: 0,
    areaM2: computePolygonAreaM2(rings),
  };
}

/** The result is positioned on its largest area, or else on the part that is nearest to its centre. */
export function joinShapes(parts: Shape[]): Shape {
  if (parts.length === 1) return parts[0]!;
  const boxes = parts.flatMap((part) => part.boxes);
  const [minX, minY, maxX, maxY] = joinBoxes(boxes);
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  const areaM2 = sum(parts, (part) => part.areaM2);
  const mainPart =
    areaM2 > 0
      ? greatest(parts, (part) => part.areaM2)
      : least(parts, (part) => getPlaneDistanceM(part.position, center));
  return { position: mainPart!.position, boxes, lengthM: sum(parts, (part) => part.lengthM), areaM2 };
}

export function createShape(geometry: Exclude<Geometry, GeometryCollection>): Shape {
  switch (geometry.type) {
    case 'Point':
      return createPointShape(toLatLon(geometry.coordinates as Coordinate));
    case 'MultiPoint':
      return joinShapes((geometry.coordinates as Coordinate[]).map(toLatLon).map(createPointShape));
    case 'LineString':
      return createLineShape(geometry.coordinates as Coordinate[]);
    case 'MultiLineString':
      return joinShapes((geometry.coordinates as Coordinate[][]).map(createLineShape));
    case 'Polygon':
      return createPolygonShape(geometry.coordinates as PolygonRings);
    case 'MultiPolygon':
      return joinShapes((geometry.coordinates as PolygonRings[]).map(createPolygonShape));
  }
}

/** The distance between the nearest boxes of two shapes; 0 when they overlap. */
export function computeGapM(first: Shape, second: Shape): number {
  let minSquaredGap = Infinity;
  for (const box of first.boxes) {
    for (const otherBox of second.boxes) {
      const gapX = Math.max(0, box[0] - otherBox[2], otherBox[0] - box[2]);
      const gapY = Math.max(0, box[1] - otherBox[3], otherBox[1] - box[3]);
      minSquaredGap = Math.min(minSquaredGap, gapX ** 2 + gapY ** 2);
    }
  }
  return Math.sqrt(minSquaredGap);
}
