import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Coordinate } from '@/core/geo/lat-lon';
import { getViewBounds } from '@/core/map/camera';
import type { SelectedLine } from '@/core/tracks/line-selection';
import { useAppNavigation, useShowMap } from './use-app-navigation';
import { useServices } from './use-services';
import { useStrings } from './use-strings';
import { useToast } from './use-toast';

const SIDE_PADDING = 40;
/** The heights that the map's controls cover at the top and at the bottom. */
const TOP_PADDING = { searchBar: 100, withLineCard: 190 };
const BOTTOM_PADDING = { buttons: 120, withRecordingPanel: 260 };
/** Leaves room for the line on a small screen. */
const MAX_PADDING_FRACTION = 0.38;

/** Returns a function that fits the home map to a line, clear of the controls. */
export function useFitLine(): (segments: Coordinate[][]) => void {
  const { mapController, lineSelection, recorder } = useServices();
  const insets = useSafeAreaInsets();
  const maxPadding = useWindowDimensions().height * MAX_PADDING_FRACTION;

  return (segments) => {
    const top = lineSelection.store.getState().line ? TOP_PADDING.withLineCard : TOP_PADDING.searchBar;
    const bottom = recorder.store.getState().recording
      ? BOTTOM_PADDING.withRecordingPanel
      : BOTTOM_PADDING.buttons;
    mapController.moveCamera({
      bounds: getViewBounds(segments),
      padding: {
        top: Math.min(maxPadding, top + insets.top),
        right: SIDE_PADDING,
        bottom: Math.min(maxPadding, bottom),
        left: SIDE_PADDING,
      },
    });
  };
}

/** Returns a function that draws a trail, track or plan on the home map, and opens the map fitted to it. */
export function useShowLine(): (line: SelectedLine) => void {
  const { lineSelection, mapController, planner } = useServices();
  const strings = useStrings();
  const showToast = useToast();
  const showMap = useShowMap();
  const fitLine = useFitLine();

  return (line) => {
    lineSelection.selectLine(line).catch(() => showToast(strings.common.saveFailed));
    planner.closePlanner();
    mapController.closeSheet();
    fitLine(line.segments);
    showMap();
  };
}

/** Returns a function that opens the detail screen of a trail, track or plan. */
export function useOpenLineDetail(): (line: Pick<SelectedLine, 'type' | 'id'>) => void {
  const navigation = useAppNavigation();
  return ({ type, id }) => {
    if (type === 'trail') navigation.navigate('TrailDetail', { trailId: id });
    else if (type === 'track') navigation.navigate('TrackDetail', { trackId: id });
    else navigation.navigate('PlanDetail', { planId: id });
  };
}
