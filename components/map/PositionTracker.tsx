import { useEffect, useMemo, type RefObject } from 'react';
import { getReliableCourseDeg, isFixStale } from '@/core/location/fix';
import { canReceiveFixes } from '@/core/location/location-permission';
import type { MapViewHandle } from '@/core/map/map-view';
import { getRouteBearingDeg } from '@/core/navigation/guidance';
import { useCompassHeading } from '@/hooks/use-compass-heading';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFix, useLocationUpdates, usePermission } from '@/hooks/use-location';
import { useMapOverlay } from '@/hooks/use-map-overlay';
import { useMapState } from '@/hooks/use-map-state';
import { useGuidance, useIsNavigating } from '@/hooks/use-navigator';
import { useTheme } from '@/hooks/use-theme';
import { createPositionLayers, createPositionOverlay } from './position-overlay';

/** Slightly shorter than the interval between fixes, so that the camera moves continuously. */
const FOLLOW_DURATION_MS = 950;

/** Draws the position on the home map, and moves the camera with it in the follow modes. */
export function PositionTracker({ mapRef }: { mapRef: RefObject<MapViewHandle | null> }): null {
  const { colors } = useTheme();
  const isNavigating = useIsNavigating();
  const followMode = useMapState((state) => state.followMode);
  const zoom = useMapState((state) => state.followZoom);
  const padding = useMapState((state) => state.followPadding);
  const nowMs = useCurrentTime(10_000);
  const latestFix = useFix();
  // Guidance drops outliers and inaccurate fixes, which must not move the marker or the camera either.
  const guidanceFix = useGuidance((state) => state.fix);
  const fix = canReceiveFixes(usePermission('foregroundLocation')) ? (guidanceFix ?? latestFix) : null;
  // A vehicle's steel deflects the compass, so navigation uses the GPS course alone.
  const compassHeadingDeg = useCompassHeading(!isNavigating);
  const headingDeg = (fix && getReliableCourseDeg(fix)) ?? compassHeadingDeg;
  const isStale = fix !== null && isFixStale(fix, nowMs);
  useLocationUpdates();

  const layers = useMemo(
    () => createPositionLayers(colors, { isStale, isNavigating }),
    [colors, isStale, isNavigating],
  );
  useMapOverlay(
    useMemo(() => fix && createPositionOverlay(fix, headingDeg, layers), [fix, headingDeg, layers]),
  );

  const lat = fix?.lat;
  const lon = fix?.lon;
  // A vehicle that stands still has no course.
  const routeBearingDeg = useGuidance(getRouteBearingDeg);
  const bearingDeg = followMode === 'headingUp' ? (headingDeg ?? routeBearingDeg ?? undefined) : 0;
  useEffect(() => {
    if (followMode === 'off' || lat === undefined || lon === undefined) return;
    mapRef.current?.moveCamera({
      center: { lat, lon },
      zoom,
      bearingDeg,
      padding,
      durationMs: FOLLOW_DURATION_MS,
      easing: 'linear',
    });
  }, [mapRef, followMode, lat, lon, zoom, bearingDeg, padding]);

  return null;
}
