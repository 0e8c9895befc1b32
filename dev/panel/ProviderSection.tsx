import type { PanelProps } from './controls';

// SKELETON
export function ProviderSection(_props: PanelProps): null {
  return null;
}
