import type { ReactElement } from 'react';
import { PlanDetail } from '@/components/tracks/PlanDetail';
import { SavedItemPlaceholder } from '@/components/tracks/SavedItemPlaceholder';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { usePlan } from '@/hooks/use-saved-items';

export function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>): ReactElement {
  const query = usePlan(route.params.planId);
  return query.data ? <PlanDetail plan={query.data} /> : <SavedItemPlaceholder type="plan" query={query} />;
}
