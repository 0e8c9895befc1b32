import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function TrackDetailScreen(): ReactElement {
  return <Screen title="TrackDetail" />;
}
