import { useMemo, type ReactElement } from 'react';
import { SampleLabel } from '@/components/packages/SampleLabel';
import { HazardList } from '@/components/planner/HazardList';
import { VEHICLE_ICONS } from '@/components/planner/vehicle-icons';
import { LinePreview } from '@/components/profile/LinePreview';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { StatGrid } from '@/components/ui/StatGrid';
import { getWaypointRole } from '@/core/planner/waypoints';
import type { RoutePlan } from '@/core/plans/route-plan';
import { useShowMap } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { SavedItemScreen } from './SavedItemScreen';

const WAYPOINT_ICONS = { start: 'circle-outline', via: 'map-marker', destination: 'flag-checkered' } as const;
const TOGGLE_NAMES = ['allowFRoads', 'allowTracks', 'avoidFords'] as const;

export function PlanDetail({ plan }: { plan: RoutePlan }): ReactElement {
  const { planner } = useServices();
  const strings = useStrings();
  const { common, tracks } = strings;
  const { formatDateTime, formatDistance, formatDuration, formatElevation } = useFormatter();
  const { colors } = useTheme();
  const showMap = useShowMap();
  const { id, name, distanceM, geometry, hazards, waypoints, legs } = plan;
  const segments = useMemo(() => [geometry], [geometry]);
  const markers = useMemo(
    () =>
      hazards.map(({ distanceFromStartM }) => ({ distanceFromStartM, color: colors.danger, radius: 4.5 })),
    [hazards, colors],
  );
  const toggleLabels = TOGGLE_NAMES.filter((toggle) => plan[toggle]).map(
    (toggle) => strings.planner.toggles[toggle],
  );

  function openInPlanner(): void {
    planner.openPlan(plan);
    showMap();
  }

  return (
    <SavedItemScreen item={{ type: 'plan', id, name, distanceM, segments }}>
      {plan.isSample && <SampleLabel />}
      <LinePreview
        name={name}
        segments={segments}
        distanceM={distanceM}
        profile={plan.profile}
        markers={markers}
      >
        <StatGrid
          stats={[
            { label: common.distance, value: formatDistance(distanceM) },
            { label: common.time, value: formatDuration(plan.durationS) },
            { label: common.ascent, value: formatElevation(plan.ascentM) },
            { label: common.descent, value: formatElevation(plan.descentM) },
          ]}
        />
      </LinePreview>
      <ListSection footer={tracks.planSnapshot}>
        <ListRow
          title={tracks.openInPlanner}
          titleColor="tint"
          leading={<IconTile icon="directions" color="teal" />}
          onPress={openInPlanner}
        />
      </ListSection>
      <ListSection title={tracks.waypoints}>
        {waypoints.map(({ label }, index) => {
          const role = getWaypointRole(index, waypoints.length);
          const leg = legs[index - 1];
          return (
            <ListRow
              key={index}
              title={label}
              subtitle={strings.planner.waypoints.roles[role]}
              value={leg && formatDistance(leg.distanceM)}
              leading={<IconTile icon={WAYPOINT_ICONS[role]} color="indigo" />}
            />
          );
        })}
      </ListSection>
      <HazardList hazards={hazards} />
      <ListSection title={tracks.details}>
        <ListRow
          title={strings.planner.vehicles[plan.vehicle]}
          subtitle={toggleLabels.join(' · ')}
          leading={<IconTile icon={VEHICLE_ICONS[plan.vehicle]} color="grey" />}
        />
        <ListRow
          title={tracks.saved}
          value={formatDateTime(plan.createdAtMs)}
          leading={<IconTile icon="calendar" color="grey" />}
        />
      </ListSection>
    </SavedItemScreen>
  );
}
