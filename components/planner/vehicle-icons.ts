import type { IconName } from '@/components/ui/Icon';
import type { Vehicle } from '@/core/routing/route';

export const VEHICLE_ICONS: Record<Vehicle, IconName> = {
  '4x4': 'car-lifted-pickup',
  car: 'car-hatchback',
  atv: 'atv',
  snowmobile: 'snowmobile',
  motorcycle: 'motorbike',
  snowbike: 'snowflake',
  foot: 'walk',
};
