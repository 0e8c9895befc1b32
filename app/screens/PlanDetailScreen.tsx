import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function PlanDetailScreen(): ReactElement {
  return <Screen title="PlanDetail" />;
}
