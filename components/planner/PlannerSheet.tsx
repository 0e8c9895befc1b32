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

const HEADER_TEXT_HEIGHT = 48;
/** The handle, the header's padding, and enough of the next section to show that there is more. */
const SHEET_CHROME_HEIGHT = 60;
const INITIAL_SUMMARY_HEIGHT = 164;
const MAX_COLLAPSED_WINDOW_SHARE = 0.56;

export function PlannerSheet(): ReactElement {
  const { planner } = useServices();
  const strings = useStrings().planner;
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const plannedRoute = usePlannerState(selectPlannedRoute);
  const options = usePlannerState((state) => state.options);
  const savedPlanName = usePlannerState((state) => state.savedPlan?.name);
  const [summaryHeight, setSummaryHeight] = useState(INITIAL_SUMMARY_HEIGHT);
  const collapsedHeight = Math.round(
    Math.min(
      SHEET_CHROME_HEIGHT + HEADER_TEXT_HEIGHT * fontScale + summaryHeight,
      windowHeight * MAX_COLLAPSED_WINDOW_SHARE,
    ),
  );
  const fitLines = usePlannerCamera(collapsedHeight);
  const title = savedPlanName ?? (plannedRoute ? getDefaultPlanName(plannedRoute.waypoints) : strings.title);
  // The summary and the line on the map appear first, and React renders the details in slices.
  const deferredRoute = useDeferredValue(plannedRoute, null);
  const deferredTitle = useDeferredValue(title);
  const optionLabels = [
    strings.vehicles[options.vehicle],
    options.allowFRoads && options.vehicle !== 'car' && strings.activeOptions.allowFRoads,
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
      ref={sheetRef}
      title={title}
      subtitle={plannedRoute ? optionLabels.filter(Boolean).join(' · ') : strings.waypoints.hint}
      leading={<IconTile icon={VEHICLE_ICONS[options.vehicle]} color="teal" size={40} />}
      collapsedHeight={collapsedHeight}
      isDragToCloseEnabled={false}
      onClose={planner.closePlanner}
    >
      <View
        style={styles.summary}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height > 0 && setSummaryHeight(nativeEvent.layout.height)
        }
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
