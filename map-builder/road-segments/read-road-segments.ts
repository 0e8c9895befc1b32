import type { LineString, MultiLineString } from 'geojson';
import { z } from 'zod';
import { toBaseSegmentId } from '@/core/conditions/road-status';
import type { Coordinate } from '@/core/geo/lat-lon';
import { readGeoJson } from '@/map-builder/sources/geojson';
import { readSource } from '@/map-builder/sources/source-files';

export interface SourceSegmentLine {
  /** In the source's spelling, such as `1` or `F210`; null when the source has none. */
  roadNumber: string | null;
  coordinates: Coordinate[];
}

/** One of Vegagerðin's condition segments. It can span several roads. */
export interface SourceRoadSegment {
  /** The base id; see `toBaseSegmentId`. */
  segmentId: string;
  name: string;
  lines: SourceSegmentLine[];
}

/** The WFS layer repeats each line for every level of detail; 0 is the finest documented level. */
const DETAIL_LEVEL = 0;

const propertiesSchema = z.object({
  IDBUTUR: z.number().positive(),
  STUTTNAFNLEIDAR: z.string().trim().nullish(),
  VEGNR: z.union([z.string(), z.number()]).nullish(),
  NAKVAEMNIFERLIS: z.number().default(DETAIL_LEVEL),
});

function parseRoadNumber(value: string | number | null | undefined): string | null {
  const roadNumber = String(value ?? '').trim();
  return /^0*$/.test(roadNumber) ? null : roadNumber;
}

export async function readRoadSegments(sourcesDirectory: string): Promise<SourceRoadSegment[]> {
  const features = await readGeoJson<LineString | MultiLineString>(sourcesDirectory, 'roadSegments');

  return readSource(sourcesDirectory, 'roadSegments', async () => {
    const segments = new Map<string, SourceRoadSegment>();
    for (const { geometry, properties } of features) {
      const { IDBUTUR, STUTTNAFNLEIDAR, VEGNR, NAKVAEMNIFERLIS } = propertiesSchema.parse(properties);
      if (NAKVAEMNIFERLIS !== DETAIL_LEVEL) continue;

      const segmentId = toBaseSegmentId(IDBUTUR);
      const segment = segments.get(segmentId) ?? { segmentId, name: STUTTNAFNLEIDAR ?? '', lines: [] };
      for (const positions of geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates)
        segment.lines.push({
          roadNumber: parseRoadNumber(VEGNR),
          coordinates: positions.map(([lon, lat]) => [lon!, lat!]),
        });
      segments.set(segmentId, segment);
    }
    return [...segments.values()];
  });
}
