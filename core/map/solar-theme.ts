import { getPosition } from 'suncalc';
import { ICELAND_CENTER, type LatLon } from '@/core/geo/lat-lon';
import type { MapTheme } from './map-view';

/** The apparent altitude of the sun's centre at sunset: -0.833° plus SunCalc's refraction at the horizon. */
const SUNSET_ALTITUDE_DEG = -0.35;

/** Uses the altitude, because there is no sunset time under the midnight sun. */
export function getSolarTheme(timeMs: number, position: LatLon | null): MapTheme {
  const { lat, lon } = position ?? ICELAND_CENTER;
  return getPosition(new Date(timeMs), lat, lon).altitude > SUNSET_ALTITUDE_DEG ? 'day' : 'night';
}
