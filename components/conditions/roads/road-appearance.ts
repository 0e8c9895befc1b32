import type { IconName } from '@/components/ui/Icon';
import type { ColorName, TileColorName } from '@/constants/theme';
import type { RoadGroup } from '@/core/conditions/road-list';
import type { RoadNotice } from '@/core/conditions/road-records';
import type { RoadStatus } from '@/core/conditions/road-status';

interface RoadAppearance {
  tile: { icon: IconName; color: TileColorName | 'danger' };
  textColor: ColorName;
}

export const ROAD_APPEARANCES: Record<RoadGroup | 'mountainVehiclesOnly', RoadAppearance> = {
  closed: { tile: { icon: 'minus-circle', color: 'danger' }, textColor: 'danger' },
  impassable: { tile: { icon: 'close-octagon', color: 'danger' }, textColor: 'danger' },
  difficult: { tile: { icon: 'alert', color: 'orange' }, textColor: 'warning' },
  mountainVehiclesOnly: { tile: { icon: 'car-lifted-pickup', color: 'orange' }, textColor: 'warning' },
  notices: { tile: { icon: 'traffic-cone', color: 'blue' }, textColor: 'textMuted' },
  unknown: { tile: { icon: 'help', color: 'grey' }, textColor: 'textMuted' },
  open: { tile: { icon: 'check', color: 'green' }, textColor: 'success' },
};

function applyAge(appearance: RoadAppearance, isOutdated: boolean): RoadAppearance {
  return isOutdated ? { tile: { ...appearance.tile, color: 'grey' }, textColor: 'textMuted' } : appearance;
}

export function getStatusAppearance(
  { status, isMountainVehiclesOnly }: RoadStatus,
  isOutdated: boolean,
): RoadAppearance {
  const name = status === 'difficult' && isMountainVehiclesOnly ? 'mountainVehiclesOnly' : status;
  return applyAge(ROAD_APPEARANCES[name], isOutdated);
}

export function getNoticeAppearance({ isClosure }: RoadNotice, isOutdated: boolean): RoadAppearance {
  return applyAge(ROAD_APPEARANCES[isClosure ? 'closed' : 'notices'], isOutdated);
}
