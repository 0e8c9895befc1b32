import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function ConditionsScreen(): ReactElement {
  return <Screen title="Conditions" />;
}
