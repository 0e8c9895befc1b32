import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function DisclaimerScreen(): ReactElement {
  return <Screen title="Disclaimer" />;
}
