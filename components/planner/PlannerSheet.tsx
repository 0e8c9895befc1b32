import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RouteWeatherNotice } from '@/components/conditions/route/RouteWeatherNotice';
import { SampleMapLabel } from '@/components/map/SampleMapLabel';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { selectPlannedRoute } from '@/core/planner/planner-state';
import { getSpanGeometry } from '@/core/planner/route-summary';
import { getDefaultPlanName } from '@/core/planner/waypoints';
import type { Hazard, Route } from '@/core/routing/route';
import { VEHICLE_RULES } from '@/core/routing/vehicles';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { usePlannerState } from '@/hooks/use-planner';
import { usePlannerCamera } from '@/hooks/use-planner-camera';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { DetourNotice } from './DetourNotice';
import { PlanProblem } from './PlanProblem';
import { RouteDetails } from './RouteDetails';
import { RouteOptionsSection } from './RouteOptionsSection';
import { RouteSummary } from './RouteSummary';
import { RouteWarnings } from './RouteWarnings';
import { VEHICLE_ICONS } from './vehicle-icons';
import { WaypointList } from './WaypointList';

/** The sheet's handle, and the gap below the summary. */
const FIXED_HEIGHT = 33;
/** Estimates for the first frame, before the layout is measured. */
const INITIAL_HEIGHTS = { header: 56, summary: 164 };
/** Fits Navigate below a two-line title and three rows of badges, at the largest text size. */
const MAX_COLLAPSED_WINDOW_FRACTION = 0.64;

export function PlannerSheet(): ReactElement {
  const { planner } = useServices();
  const strings = useStrings().planner;
  const { height: windowHeight } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const sheetRef = useRef<BottomSheet>(null);
  const openCount = usePlannerState((state) => state.openCount);
  const plannedRoute = usePlannerState(selectPlannedRoute);
  const options = usePlannerState((state) => state.options);
  const savedPlanName = usePlannerState((state) => state.savedPlan?.name);
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEIGHTS.header);
  const [summaryHeight, setSummaryHeight] = useState(INITIAL_HEIGHTS.summary);
  const collapsedHeight = Math.round(
    Math.min(FIXED_HEIGHT + headerHeight + summaryHeight, windowHeight * MAX_COLLAPSED_WINDOW_FRACTION),
  );
  const fitLines = usePlannerCamera(collapsedHeight);
  const title = savedPlanName ?? (plannedRoute ? getDefaultPlanName(plannedRoute.waypoints) : strings.title);
  // The summary and the line on the map appear first, and React renders the details in slices.
  const deferredRoute = useDeferredValue(plannedRoute, null);
  const deferredTitle = useDeferredValue(title);
  const optionLabels = [
    strings.vehicles[options.vehicle],
    options.allowFRoads && VEHICLE_RULES[options.vehicle].canUseFRoads && strings.activeOptions.allowFRoads,
    options.allowTracks && strings.activeOptions.allowTracks,
    options.avoidFords && strings.toggles.avoidFords,
  ];

  const showHazard = useCallback(
    (route: Route, hazard: Hazard) => {
      sheetRef.current?.collapse();
      fitLines([getSpanGeometry(route, hazard)]);
    },
    [fitLines],
  );

  return (
    <Sheet
      key={openCount}
      ref={sheetRef}
      title={title}
      subtitle={plannedRoute ? optionLabels.filter(Boolean).join(' · ') : strings.waypoints.hint}
      leading={!isShortWindow && <IconTile icon={VEHICLE_ICONS[options.vehicle]} color="teal" size={40} />}
      collapsedHeight={collapsedHeight}
      isDragToCloseEnabled={false}
      onClose={planner.closePlanner}
      onHeaderLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
    >
      <View
        style={styles.summary}
        onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}
      >
        <PlanProblem />
        {plannedRoute ? <RouteSummary /> : <WaypointList />}
      </View>
      {plannedRoute && (
        <>
          <RouteWarnings plannedRoute={plannedRoute} severity="major" />
          <DetourNotice plannedRoute={plannedRoute} />
          <RouteWeatherNotice route={plannedRoute.route} />
          <SampleMapLabel />
          <WaypointList />
        </>
      )}
      <RouteOptionsSection />
      {plannedRoute && deferredRoute && (
        <RouteDetails plannedRoute={deferredRoute} planName={deferredTitle} onShowHazard={showHazard} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm } });
