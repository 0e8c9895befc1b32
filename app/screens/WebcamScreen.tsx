import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

// SKELETON
export function WebcamScreen(): ReactElement {
  return <Screen title="Webcam" />;
}
