import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function WaypointSearchScreen(): ReactElement {
  return <Screen title="WaypointSearch" />;
}
