import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { PlannedRoute } from '@/core/planner/plan-route';
import { useDetour } from '@/hooks/use-detour';
import { useFormatter, useStrings } from '@/hooks/use-strings';

/** Says why a route is not the usual one: a single closure can send it around the whole island. */
export function DetourNotice({ plannedRoute }: { plannedRoute: PlannedRoute }): ReactElement | null {
  const strings = useStrings().planner.detour;
  const { formatDistance } = useFormatter();
  const detour = useDetour(plannedRoute);
  if (!detour) return null;

  const { avoidedSpans, extraDistanceM } = detour;
  const names = new Set(avoidedSpans.flatMap(({ name, roadNumber }) => name ?? roadNumber ?? []));
  return (
    <Notice
      tone="warning"
      icon="directions-fork"
      title={extraDistanceM > 0 ? strings.longerTitle(formatDistance(extraDistanceM)) : strings.title}
      message={strings.blockedRoads([...names].join(', '))}
    />
  );
}
