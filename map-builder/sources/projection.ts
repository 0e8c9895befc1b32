import proj4 from 'proj4';
import type { Coordinate } from '@/core/geo/lat-lon';

export type ProjectedPoint = [eastingM: number, northingM: number];

export interface Projection {
  projectCoordinate(coordinate: Coordinate): ProjectedPoint;
  unprojectPoint(point: ProjectedPoint): Coordinate;
}

/** ISN93 and ISN2016 differ from WGS 84 by less than a metre, so no datum shift is applied. */
const ICELANDIC_LAMBERT = '+proj=lcc +lat_0=65 +lon_0=-19 +lat_1=64.25 +lat_2=65.75 +ellps=GRS80 +units=m';

const DEFINITIONS_BY_EPSG_CODE: Record<number, string> = {
  3057: `${ICELANDIC_LAMBERT} +x_0=500000 +y_0=500000`,
  8088: `${ICELANDIC_LAMBERT} +x_0=2700000 +y_0=300000`,
};

export function createProjection(epsgCode: number): Projection {
  const definition = DEFINITIONS_BY_EPSG_CODE[epsgCode];
  if (!definition)
    throw new Error(`unsupported projection EPSG:${epsgCode}; expected EPSG:3057 or EPSG:8088`);
  const converter = proj4(definition);
  return {
    projectCoordinate: (coordinate) => converter.forward(coordinate),
    unprojectPoint: (point) => converter.inverse(point),
  };
}
