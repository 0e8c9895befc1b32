import type { PanelProps } from './controls';

// SKELETON
export function MapServerSection(_props: PanelProps): null {
  return null;
}
