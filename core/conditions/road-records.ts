import { uniqBy } from 'es-toolkit/array';
import type { LatLon } from '@/core/geo/lat-lon';
import type { LocalizedText } from './localized-text';
import type { RoadStatus, RoadStatusCode } from './road-status';

/** From the most severe to the least. */
export const ROAD_STATUS_ORDER: RoadStatusCode[] = ['closed', 'impassable', 'difficult', 'unknown', 'open'];

/** A segment's status together with the road authority's description of it. */
export interface RoadReport extends RoadStatus {
  name: string;
  /** The condition, then any road works and axle limit. */
  note: LocalizedText;
}

/** A message about one point of a road, such as road works. It has a segment, a position or both. */
export interface RoadNotice {
  id: string;
  segmentId: string | null;
  lat: number | null;
  lon: number | null;
  isClosure: boolean;
  title: LocalizedText;
  text: LocalizedText;
  validToMs: number | null;
}

export interface Webcam extends LatLon {
  /** The image's URL. The provider's own number identifies only the site. */
  id: string;
  siteId: string;
  name: string;
  /** The direction of the view, in Icelandic. */
  description: string;
}

export interface WebcamImage {
  webcamId: string;
  imagePath: string;
  /** Null when the response had no valid `Last-Modified` header. */
  imageTimeMs: number | null;
  fetchedAtMs: number;
}

export function selectCurrentNotices(notices: RoadNotice[], nowMs: number): RoadNotice[] {
  return notices.filter(({ validToMs }) => validToMs === null || validToMs > nowMs);
}

/** The provider repeats a notice for each of its points, such as both ends of a closure. */
export function deduplicateNotices(notices: RoadNotice[]): RoadNotice[] {
  return uniqBy(notices, ({ id, segmentId, isClosure, title, text }) =>
    [segmentId ?? id, isClosure, title.is, text.is].join(),
  );
}

export function getNoticePosition({ lat, lon }: RoadNotice): LatLon | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** A closure notice closes its whole segment, and overrides the segment's report. */
export function listClosedSegmentIds(notices: RoadNotice[]): string[] {
  return notices.filter(({ isClosure }) => isClosure).flatMap(({ segmentId }) => segmentId ?? []);
}
