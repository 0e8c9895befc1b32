import type { ReactElement } from 'react';
import { ProfileChart } from '@/components/profile/ProfileChart';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { LoadingState } from '@/components/ui/LoadingState';
import { StatGrid } from '@/components/ui/StatGrid';
import { ThemedText } from '@/components/ui/ThemedText';
import type { PlannedRoute } from '@/core/planner/plan-route';
import { useInstalledPackage } from '@/hooks/use-installed-package';
import { useRouteProfile } from '@/hooks/use-route-profile';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { WayTypeBar } from './WayTypeBar';

export function RouteStats({ plannedRoute }: { plannedRoute: PlannedRoute }): ReactElement {
  const { route } = plannedRoute;
  const { colors } = useTheme();
  const { common, planner: strings } = useStrings();
  const { formatElevation } = useFormatter();
  const isDetailedInstalled = useInstalledPackage('detailed') !== null;
  const { data: profile, isPending } = useRouteProfile(plannedRoute);

  function renderProfile(): ReactElement {
    if (profile) {
      const markers = route.hazards.map(({ distanceFromStartM }) => ({
        distanceFromStartM,
        color: colors.danger,
        radius: 4.5,
      }));
      return <ProfileChart profile={profile} markers={markers} />;
    }
    if (isDetailedInstalled && isPending) return <LoadingState />;
    return (
      <ThemedText variant="caption" color="textMuted">
        {isDetailedInstalled ? strings.profileFailed : strings.needsDetailedMap}
      </ThemedText>
    );
  }

  return (
    <Card>
      <WayTypeBar route={route} />
      <Divider />
      <StatGrid
        stats={[
          { label: common.ascent, value: formatElevation(profile?.ascentM ?? null) },
          { label: common.descent, value: formatElevation(profile?.descentM ?? null) },
        ]}
      />
      {renderProfile()}
    </Card>
  );
}
