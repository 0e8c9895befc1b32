import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { toCoordinate, type Coordinate } from '@/core/geo/lat-lon';
import { getViewBounds } from '@/core/map/camera';
import { useInstalledPackage } from './use-installed-package';
import { usePlannerState } from './use-planner';
import { useServices } from './use-services';

/** Clears the search bar, the compass and layers buttons, and a waypoint's disc. */
const CLEARANCE = { top: 80, right: 76, bottom: 20, left: 32 };
const SAMPLE_LABEL_CLEARANCE = 30;
const LINE_CARD_CLEARANCE = 70;
/** A cross-country route is about this tall at the lowest zoom, and a fit to less would be off centre. */
const MIN_FIT_HEIGHT = 90;
/** The sheet is measured after a new result has rendered, and the fit depends on its height. */
const FIT_DEBOUNCE_MS = 120;

/** Fits each route that follows an edit above the sheet. Returns a function that fits any lines there. */
export function usePlannerCamera(sheetHeight: number): (lines: Coordinate[][]) => void {
  const { lineSelection, mapController, planner } = useServices();
  const insets = useSafeAreaInsets();
  const mapHeight = useWindowDimensions().height - useBottomTabBarHeight();
  const isSample = useInstalledPackage('base')?.entry.isSample;
  const hasLineCard = useStore(lineSelection.store, ({ line }) => line !== null);
  const resultToFit = usePlannerState(({ result, shouldFitCamera, isComputing }) =>
    shouldFitCamera && !isComputing && result.status === 'found' ? result : null,
  );

  const bottom = CLEARANCE.bottom + sheetHeight;
  const topClearance =
    CLEARANCE.top +
    insets.top +
    (isSample ? SAMPLE_LABEL_CLEARANCE : 0) +
    (hasLineCard ? LINE_CARD_CLEARANCE : 0);
  const top = Math.min(topClearance, mapHeight - bottom - MIN_FIT_HEIGHT);
  const fitLines = useCallback(
    (lines: Coordinate[][]) =>
      mapController.moveCamera({ bounds: getViewBounds(lines), padding: { ...CLEARANCE, top, bottom } }),
    [mapController, top, bottom],
  );

  const fitResult = useEffectEvent(() => {
    if (!resultToFit) return;
    const { primary, mainRoad } = resultToFit;
    fitLines([primary.waypoints.map(toCoordinate), primary.route.geometry, mainRoad?.route.geometry ?? []]);
  });

  useEffect(() => {
    const timer = setTimeout(fitResult, FIT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [resultToFit, sheetHeight, mapHeight]);

  // Returning from another sheet keeps the view that the user had.
  useEffect(() => planner.clearCameraFit, [planner]);

  return fitLines;
}
