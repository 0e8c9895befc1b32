import type { PanelProps } from './controls';

// SKELETON
export function WalkSection(_props: PanelProps): null {
  return null;
}
