import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';
import type { RawFix } from '@/core/adapters';

/** iOS reports a missing value as a negative number, and Android as exactly 0. */
function getPositiveValue(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

/** Null for a location whose coordinates iOS marks as invalid. */
export function convertLocation(
  { coords, timestamp }: LocationObject,
  origin: 'foreground' | 'task',
): RawFix | null {
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  const hasAltitude =
    Platform.OS === 'ios' ? getPositiveValue(coords.altitudeAccuracy) !== null : coords.altitude !== 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: Math.round(timestamp),
    accuracyM: getPositiveValue(coords.accuracy),
    altitudeM: hasAltitude ? coords.altitude : null,
    // expo-location reads CLLocation.altitude in the foreground, but ellipsoidalAltitude in the task.
    altitudeDatum: Platform.OS === 'ios' && origin === 'foreground' ? 'seaLevel' : 'ellipsoid',
    speedMs: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    courseDeg: getPositiveValue(coords.heading),
  };
}
