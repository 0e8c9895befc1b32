import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function SearchScreen(): ReactElement {
  return <Screen title="Search" />;
}
