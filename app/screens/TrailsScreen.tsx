import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function TrailsScreen(): ReactElement {
  return <Screen title="Trails" />;
}
