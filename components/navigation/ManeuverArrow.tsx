import { useMemo } from 'react';
import type { ThemeColors } from '@/constants/theme';
import { getCoordinateAt } from '@/core/geo/measured-line';
import { OVERLAY_SPRITES } from '@/core/map-style/style-assets';
import type { MapOverlay, OverlayLayer } from '@/core/map/map-view';
import { createFeatureCollection, createLineFeatures, createPointFeature } from '@/core/map/overlay-data';
import { getUpcomingManeuver } from '@/core/navigation/guidance';
import { getSpanBearingDeg } from '@/core/navigation/route-bearings';
import { getRemainingGeometry, type Trip } from '@/core/navigation/trip';
import type { Maneuver, ManeuverType } from '@/core/routing/route';
import { useMapOverlay } from '@/hooks/use-map-overlay';
import { useGuidance } from '@/hooks/use-navigator';
import { useTheme } from '@/hooks/use-theme';

const LENGTHS_M = { before: 35, after: 30 };
const MIN_ZOOM = 14;
const TYPES_WITHOUT_ARROW: ManeuverType[] = ['depart', 'uTurn', 'viaPoint', 'arrive'];

function createArrowLayers(colors: ThemeColors): OverlayLayer[] {
  const shaft = {
    type: 'line',
    minzoom: MIN_ZOOM,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  return [
    { ...shaft, id: 'maneuver-casing', paint: { 'line-color': colors.surface, 'line-width': 11 } },
    { ...shaft, id: 'maneuver-shaft', paint: { 'line-color': colors.text, 'line-width': 7 } },
    {
      id: 'maneuver-head',
      type: 'symbol',
      minzoom: MIN_ZOOM,
      filter: ['has', 'bearingDeg'],
      layout: {
        'icon-image': OVERLAY_SPRITES.navigationArrow,
        'icon-size': 1.4,
        'icon-rotate': ['get', 'bearingDeg'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
      },
      paint: { 'icon-color': colors.text, 'icon-halo-color': colors.surface, 'icon-halo-width': 1.5 },
    },
  ];
}

function createArrowOverlay(
  trip: Trip,
  { type, distanceFromStartM, lengthM }: Maneuver,
  colors: ThemeColors,
): MapOverlay | null {
  if (TYPES_WITHOUT_ARROW.includes(type)) return null;
  const tipM = Math.min(distanceFromStartM + lengthM + LENGTHS_M.after, trip.line.distanceM);
  const tip = getCoordinateAt(trip.line, tipM);
  const bearingDeg = getSpanBearingDeg(trip.line, tipM - 1, 1);
  const shaft = createLineFeatures([getRemainingGeometry(trip, distanceFromStartM - LENGTHS_M.before, tipM)]);
  const data = createFeatureCollection([...shaft, createPointFeature(tip, { bearingDeg })]);
  return { id: 'maneuver', slot: 'slot-marker', data, layers: createArrowLayers(colors) };
}

/** Draws an arrow through the next maneuver on the map. */
export function ManeuverArrow(): null {
  const { colors } = useTheme();
  const upcoming = useGuidance((state) => ({
    trip: state.trip,
    maneuver: getUpcomingManeuver(state).maneuver,
  }));
  useMapOverlay(
    useMemo(
      () => upcoming && createArrowOverlay(upcoming.trip, upcoming.maneuver, colors),
      [upcoming, colors],
    ),
  );
  return null;
}
