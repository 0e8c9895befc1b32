import type { LatLon } from './lat-lon';

const THOUSANDTH_MINUTES_PER_DEGREE = 60_000;

/** Rounds before splitting, so that 59.9999′ carries into the degrees. */
function formatAngle(angleDeg: number, hemispheres: { positive: string; negative: string }): string {
  const thousandthMinutes = Math.round(Math.abs(angleDeg) * THOUSANDTH_MINUTES_PER_DEGREE);
  const degrees = Math.floor(thousandthMinutes / THOUSANDTH_MINUTES_PER_DEGREE);
  const minutes = (thousandthMinutes % THOUSANDTH_MINUTES_PER_DEGREE) / 1000;
  return `${degrees}° ${minutes.toFixed(3).padStart(6, '0')}′ ${angleDeg < 0 ? hemispheres.negative : hemispheres.positive}`;
}

/** `64.13538, -21.94093` in both languages, so that other apps can parse it. */
export function formatDecimalDegrees({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** `64° 08.123′ N, 21° 56.456′ W` */
export function formatDegreesMinutes({ lat, lon }: LatLon): string {
  return `${formatAngle(lat, { positive: 'N', negative: 'S' })}, ${formatAngle(lon, { positive: 'E', negative: 'W' })}`;
}

/** The text that Copy puts on the clipboard: both formats, then one line for each detail. */
export function formatPositionText(point: LatLon, details: string[] = []): string {
  return [formatDecimalDegrees(point), formatDegreesMinutes(point), ...details].join('\n');
}
