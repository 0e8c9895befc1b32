import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ThemeColors } from '@/constants/theme';
import { toCoordinate, type LatLon } from '@/core/geo/lat-lon';
import { getBearingDeg, getBearingDeltaDeg } from '@/core/geo/measure';
import { MAP_FONTS, OVERLAY_SPRITES } from '@/core/map-style/style-assets';
import type { MapOverlay, Padding } from '@/core/map/map-view';
import { createFeatureCollection, createPointFeature } from '@/core/map/overlay-data';
import { useMapOverlay } from './use-map-overlay';
import { useServices } from './use-services';
import { useTheme } from './use-theme';

const SEARCH_BAR_CLEARANCE = 72;
/** Shows the actions and the coordinates. The forecast below them is one drag away. */
const COLLAPSED_SHEET_HEIGHT = 320;

/** The pin takes part in label placement, so the map hides the labels that it would otherwise cover. */
function createMarkerOverlay(point: LatLon, label: string, colors: ThemeColors): MapOverlay {
  return {
    id: 'selection',
    slot: 'slot-marker',
    data: createFeatureCollection([createPointFeature(toCoordinate(point), { label })]),
    layers: [
      {
        id: 'selection-pin',
        type: 'symbol',
        layout: {
          'icon-image': OVERLAY_SPRITES.pin,
          'icon-size': 1.75,
          'icon-offset': [0, -10],
          'icon-allow-overlap': true,
          'text-field': ['get', 'label'],
          'text-font': [MAP_FONTS.semiBold],
          'text-size': 15,
          'text-anchor': 'top',
          'text-offset': [0, 0.2],
          'text-allow-overlap': true,
        },
        paint: {
          'icon-color': colors.tint,
          'icon-halo-color': colors.surface,
          'icon-halo-width': 1.5,
          'text-color': colors.tint,
          'text-halo-color': colors.surface,
          'text-halo-width': 2,
        },
      },
    ],
  };
}

export function useCollapsedSheetHeight(): number {
  return Math.min(COLLAPSED_SHEET_HEIGHT, useWindowDimensions().height * 0.42);
}

/** Camera padding that centres a point in the part of the map that a place's sheet leaves visible. */
export function useSheetPadding(): Padding {
  const insets = useSafeAreaInsets();
  const bottom = useCollapsedSheetHeight();
  return { top: insets.top + SEARCH_BAR_CLEARANCE, right: 0, bottom, left: 0 };
}

/** Draws a pin with `label` at `point`, and pans to it when it lies in the lower part of the map, under the sheet. */
export function useSelectionMarker(point: LatLon | null, label = ''): void {
  const { mapController } = useServices();
  const { colors } = useTheme();
  const padding = useSheetPadding();
  // A screen that opens the sheet together with a camera move has already framed the point.
  const [hadPendingMove] = useState(() => mapController.store.getState().pendingMove !== null);
  useMapOverlay(useMemo(() => point && createMarkerOverlay(point, label, colors), [point, label, colors]));

  const revealPoint = useEffectEvent(({ lat, lon }: LatLon) => {
    const { camera } = mapController.store.getState();
    if (!camera || hadPendingMove) return;
    const screenAngleDeg = getBearingDeltaDeg(camera.bearingDeg, getBearingDeg(camera.center, { lat, lon }));
    if (Math.abs(screenAngleDeg) > 90) mapController.moveCamera({ center: { lat, lon }, padding });
  });

  useEffect(() => {
    if (point) revealPoint(point);
  }, [point]);
}
