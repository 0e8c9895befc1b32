import { useEffect, useState } from 'react';
import { canReceiveFixes } from '@/core/location/location-permission';
import { usePermission } from './use-location';
import { useServices } from './use-services';

/** Rounding limits re-renders, because the sensor reports many small changes each second. */
const HEADING_STEP_DEG = 5;

/** Degrees from true north, or null while unknown. The sensor runs only while the caller is mounted. */
export function useCompassHeading(isEnabled: boolean): number | null {
  const { locationProvider } = useServices();
  const isGranted = canReceiveFixes(usePermission('foregroundLocation'));
  const isActive = isGranted && isEnabled;
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useEffect(() => {
    if (!isActive) return;
    const subscription = locationProvider
      .watchHeading((value) => setHeadingDeg(Math.round(value / HEADING_STEP_DEG) * HEADING_STEP_DEG))
      // A phone without a magnetometer shows no heading.
      .catch(() => null);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [locationProvider, isActive]);

  return isActive ? headingDeg : null;
}
