import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function TrailDetailScreen(): ReactElement {
  return <Screen title="TrailDetail" />;
}
