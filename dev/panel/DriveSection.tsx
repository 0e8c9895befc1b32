import type { PanelProps } from './controls';

// SKELETON
export function DriveSection(_props: PanelProps): null {
  return null;
}
