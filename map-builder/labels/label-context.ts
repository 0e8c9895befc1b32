import { projectToPlane } from '@/core/geo/plane';
import { createPointIndex } from '@/map-builder/geometry/point-index';
import type { LabelRecord } from '@/map-builder/places/label-record';
import { isServiceType } from './label-importance';

/** What a place's neighbours imply for its label. */
export interface LabelContext {
  isUrban: boolean;
  /** A name on the east side would cover that service's icon, as a hut's name would its campsite's. */
  hasServiceToEast: boolean;
}

const URBAN_AREA = { radiusM: 1000, minBusinessCount: 15 };
const ADJACENT_SERVICE_RADIUS_M = 400;

export function createContextFinder(records: LabelRecord[]): (record: LabelRecord) => LabelContext {
  const businesses = records.filter(({ theme }) => theme === 'business');
  const services = records.filter(({ type }) => isServiceType(type));
  const findBusinesses = createPointIndex(businesses, projectToPlane);
  const findServices = createPointIndex(services, projectToPlane);
  return (record) => {
    const point = projectToPlane(record);
    return {
      isUrban: findBusinesses(point, URBAN_AREA.radiusM).length >= URBAN_AREA.minBusinessCount,
      hasServiceToEast: findServices(point, ADJACENT_SERVICE_RADIUS_M).some(({ lon }) => lon > record.lon),
    };
  };
}
