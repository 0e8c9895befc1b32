import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import type { LatLon } from '@/core/geo/lat-lon';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStrings } from '@/hooks/use-strings';
import { useTrail } from '@/hooks/use-trails';
import { PointDetails } from './PointDetails';

interface TrailPointDetailsProps {
  trailId: string;
  point: LatLon;
  label: string;
}

/** `point` is partway along the trail, often far from any road, so routes use the trailhead. */
export function TrailPointDetails({ trailId, point, label }: TrailPointDetailsProps): ReactElement {
  const navigation = useAppNavigation();
  const { search, trails } = useStrings();
  const { data, isPending } = useTrail(trailId);
  if (isPending) return <LoadingState />;

  const trailhead = data?.trail?.trailhead;
  return (
    <PointDetails
      point={point}
      routePoint={trailhead}
      label={trailhead ? trails.trailheadLabel(label) : label}
    >
      <ListRow
        title={search.trailDetails}
        subtitle={search.trailDetailsHint}
        onPress={() => navigation.navigate('TrailDetail', { trailId })}
      />
    </PointDetails>
  );
}
