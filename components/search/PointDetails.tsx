import type { PropsWithChildren, ReactElement } from 'react';
import { NearestForecast } from '@/components/conditions/NearestForecast';
import { RouteActions } from '@/components/planner/RouteActions';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import {
  formatDecimalDegrees,
  formatDegreesMinutes,
  formatPositionText,
} from '@/core/geo/format-coordinates';
import type { LatLon } from '@/core/geo/lat-lon';
import { useCopyText } from '@/hooks/use-copy-text';
import { useStrings } from '@/hooks/use-strings';

interface PointDetailsProps extends PropsWithChildren {
  point: LatLon;
  /** The waypoint's position in a route, when it is not `point`. */
  routePoint?: LatLon;
  /** The waypoint's label in a route. */
  label: string;
}

/** What the place and point sheets share. `children` are further list rows. */
export function PointDetails({
  point,
  routePoint = point,
  label,
  children,
}: PointDetailsProps): ReactElement {
  const { search } = useStrings();
  const copyText = useCopyText();
  return (
    <>
      <RouteActions point={routePoint} label={label} />
      <ListSection>
        <ListRow
          title={formatDecimalDegrees(point)}
          subtitle={formatDegreesMinutes(point)}
          trailing={
            <IconButton
              icon="content-copy"
              color="tint"
              label={search.copyCoordinates}
              onPress={() => copyText(formatPositionText(point))}
            />
          }
        />
        {children}
      </ListSection>
      <NearestForecast point={point} />
    </>
  );
}
