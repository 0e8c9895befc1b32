import type { IconName } from '@/components/ui/Icon';
import type { Hazard } from '@/core/routing/route';

export const HAZARD_ICONS: Record<Hazard['type'], IconName> = {
  ford: 'waves',
  closed: 'minus-circle',
  impassable: 'alert-octagon',
};
