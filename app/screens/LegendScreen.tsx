import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function LegendScreen(): ReactElement {
  return <Screen title="Legend" />;
}
