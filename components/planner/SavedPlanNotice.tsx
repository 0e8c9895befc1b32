import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { getPlanChange, type SavedPlan } from '@/core/planner/saved-plan';
import type { Route } from '@/core/routing/route';
import { useFormatter, useStrings } from '@/hooks/use-strings';

const TONES = { none: 'info', distance: 'warning', newFord: 'danger', newClosure: 'danger' } as const;

export function SavedPlanNotice({ savedPlan, route }: { savedPlan: SavedPlan; route: Route }): ReactElement {
  const strings = useStrings().planner.recheck;
  const { formatDistance } = useFormatter();
  const change = getPlanChange(savedPlan, route);
  const message =
    change === 'distance' ? strings.distance(formatDistance(savedPlan.distanceM)) : strings[change];
  return <Notice tone={TONES[change]} icon="refresh" message={message} />;
}
