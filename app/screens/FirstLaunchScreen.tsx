import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function FirstLaunchScreen(): ReactElement {
  return <Screen title="FirstLaunch" />;
}
