import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function TrailListScreen(): ReactElement {
  return <Screen title="TrailList" />;
}
