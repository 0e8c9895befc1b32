import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function TracksScreen(): ReactElement {
  return <Screen title="Tracks" />;
}
