import { strFromU8, strToU8 } from 'fflate';
import { decodePolyline } from '@/core/geo/encoded-polyline';
import type { Coordinate } from '@/core/geo/lat-lon';

/** The geometry of one of Vegagerðin's segments. Its feed has neither coordinates nor road numbers. */
export interface RoadSegment {
  /** The base id; see `toBaseSegmentId`. */
  segmentId: string;
  name: string;
  /** The road with the greatest share of the segment comes first. */
  roadNumbers: string[];
  /** An F-road, or a highland section that counts as one. */
  isFRoad: boolean;
  /** Encoded polylines, so that listing the roads decodes no geometry. */
  encodedLines: string[];
}

const FORMAT = 'varda-road-segments/1';

/** The file is JSON with every non-ASCII character escaped, so reading it needs no UTF-8 decoder. */
export function encodeRoadSegments(segments: RoadSegment[]): Uint8Array {
  const json = JSON.stringify({ format: FORMAT, segments }).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return strToU8(json, true);
}

export function decodeRoadSegments(bytes: Uint8Array): RoadSegment[] {
  const { format, segments } = JSON.parse(strFromU8(bytes, true));
  if (format !== FORMAT) throw new Error(`Road segments file: expected format ${FORMAT}, got ${format}`);
  return segments;
}

export function getSegmentLines({ encodedLines }: RoadSegment): Coordinate[][] {
  return encodedLines.map(decodePolyline);
}
