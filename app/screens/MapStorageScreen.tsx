import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function MapStorageScreen(): ReactElement {
  return <Screen title="MapStorage" />;
}
