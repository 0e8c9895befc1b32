import { useEffect, useEffectEvent } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toCoordinate, type Coordinate } from '@/core/geo/lat-lon';
import { getViewBounds } from '@/core/tracks/line-overlay';
import { usePlannerState } from './use-planner';
import { useServices } from './use-services';

/** Clears the search bar, the compass and layers buttons, and a waypoint's disc. */
const CLEARANCE = { top: 100, right: 76, bottom: 24, left: 32 };
/** The sheet is measured after a new result has rendered, and the fit depends on its height. */
const FIT_DEBOUNCE_MS = 120;

/** Fits each route that follows an edit above the sheet. Returns a function that fits any lines there. */
export function usePlannerCamera(sheetHeight: number): (lines: Coordinate[][]) => void {
  const { mapController, planner } = useServices();
  const insets = useSafeAreaInsets();
  const pendingResult = usePlannerState(({ result, isCameraFitPending, isComputing }) =>
    isCameraFitPending && !isComputing && result.status === 'found' ? result : null,
  );

  function fitLines(lines: Coordinate[][]): void {
    const padding = { ...CLEARANCE, top: CLEARANCE.top + insets.top, bottom: CLEARANCE.bottom + sheetHeight };
    mapController.moveCamera({ bounds: getViewBounds(lines), padding });
  }

  const fitPendingResult = useEffectEvent(() => {
    if (!pendingResult) return;
    const { primary, mainRoad } = pendingResult;
    fitLines([primary.waypoints.map(toCoordinate), primary.route.geometry, mainRoad?.route.geometry ?? []]);
    planner.clearCameraFit();
  });

  useEffect(() => {
    const timer = setTimeout(fitPendingResult, FIT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [pendingResult, sheetHeight]);

  return fitLines;
}
