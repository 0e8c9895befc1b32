import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function SettingsScreen(): ReactElement {
  return <Screen title="Settings" />;
}
