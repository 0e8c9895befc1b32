import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function AboutScreen(): ReactElement {
  return <Screen title="About" />;
}
