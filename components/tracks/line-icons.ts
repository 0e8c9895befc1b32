import type { IconName } from '@/components/ui/Icon';
import type { SelectedLine } from '@/core/tracks/line-selection';

export const LINE_ICONS: Record<SelectedLine['type'], IconName> = {
  trail: 'hiking',
  track: 'record-circle-outline',
  plan: 'directions',
};
