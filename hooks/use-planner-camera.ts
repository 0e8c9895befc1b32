import { useCallback, useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toCoordinate, type Coordinate } from '@/core/geo/lat-lon';
import { getViewBounds } from '@/core/map/camera';
import { useInstalledPackage } from './use-installed-package';
import { usePlannerState } from './use-planner';
import { useServices } from './use-services';

/** Clears the search bar, the compass and layers buttons, and a waypoint's disc. */
const CLEARANCE = { top: 80, right: 76, bottom: 20, left: 32 };
const SAMPLE_LABEL_CLEARANCE = 30;
/** The sheet is measured after a new result has rendered, and the fit depends on its height. */
const FIT_DEBOUNCE_MS = 120;

/** Fits each route that follows an edit above the sheet. Returns a function that fits any lines there. */
export function usePlannerCamera(sheetHeight: number): (lines: Coordinate[][]) => void {
  const { mapController, planner } = useServices();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isSample = useInstalledPackage('base')?.entry.isSample;
  const resultToFit = usePlannerState(({ result, shouldFitCamera, isComputing }) =>
    shouldFitCamera && !isComputing && result.status === 'found' ? result : null,
  );

  const fitLines = useCallback(
    (lines: Coordinate[][]) => {
      const padding = {
        ...CLEARANCE,
        top: CLEARANCE.top + insets.top + (isSample ? SAMPLE_LABEL_CLEARANCE : 0),
        bottom: CLEARANCE.bottom + sheetHeight,
      };
      mapController.moveCamera({ bounds: getViewBounds(lines), padding });
    },
    [mapController, insets.top, isSample, sheetHeight],
  );

  const fitResult = useEffectEvent(() => {
    if (!resultToFit) return;
    const { primary, mainRoad } = resultToFit;
    fitLines([primary.waypoints.map(toCoordinate), primary.route.geometry, mainRoad?.route.geometry ?? []]);
  });

  useEffect(() => {
    const timer = setTimeout(fitResult, FIT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [resultToFit, sheetHeight, windowHeight]);

  // Returning from another sheet keeps the view that the user had.
  useEffect(() => planner.clearCameraFit, [planner]);

  return fitLines;
}
