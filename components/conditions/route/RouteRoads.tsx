import type { ReactElement } from 'react';
import { FeedSection } from '@/components/conditions/FeedSection';
import { ROAD_APPEARANCES } from '@/components/conditions/roads/road-appearance';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { getUnreportedDistanceM, summarizeRouteStatuses } from '@/core/conditions/route-conditions';
import type { Route, SegmentSpan } from '@/core/routing/route';
import { useConditionsTime, useFeedSnapshot, useIsFeedOutdated } from '@/hooks/use-conditions';
import { useFormatter, useStrings } from '@/hooks/use-strings';

const MAX_NAME_COUNT = 4;
/** Almost every route starts and ends on a street that has no report. */
const MIN_UNREPORTED_DISTANCE_M = 1000;

/** How much of a route has each road status. */
export function RouteRoads({ route }: { route: Route }): ReactElement {
  const { conditions } = useStrings();
  const strings = conditions.route;
  const { formatDistance, formatAge } = useFormatter();
  const nowMs = useConditionsTime();
  const snapshot = useFeedSnapshot('roadReports');
  const isOutdated = useIsFeedOutdated('roadReports');
  const unreportedDistanceM = getUnreportedDistanceM(route);

  function listNames(spans: SegmentSpan[]): string {
    const names = [...new Set(spans.flatMap(({ name, roadNumber }) => name ?? roadNumber ?? []))];
    const listedNames = names.slice(0, MAX_NAME_COUNT).join(', ');
    return names.length > MAX_NAME_COUNT
      ? strings.moreSections(listedNames, names.length - MAX_NAME_COUNT)
      : listedNames;
  }

  if (!snapshot)
    return <Notice tone="warning" title={strings.noRoadDataTitle} message={strings.noRoadData} />;
  return (
    <FeedSection title={`${strings.roadData} · ${formatAge(snapshot.dataTimeMs, nowMs)}`} name="roadReports">
      {isOutdated && <Notice tone="warning" message={conditions.roads.outdated} />}
      <ListSection>
        {summarizeRouteStatuses(route).map(({ type, spans, distanceM }) => {
          const { icon, color } = ROAD_APPEARANCES[type].tile;
          return (
            <ListRow
              key={type}
              leading={<IconTile icon={icon} color={isOutdated ? 'grey' : color} />}
              title={strings.statuses[type]}
              subtitle={type === 'open' ? null : listNames(spans)}
              value={formatDistance(distanceM)}
            />
          );
        })}
        {(unreportedDistanceM >= MIN_UNREPORTED_DISTANCE_M || route.segmentSpans.length === 0) && (
          <ListRow
            leading={<IconTile icon="eye-off-outline" color="grey" />}
            title={strings.unreported}
            value={formatDistance(unreportedDistanceM)}
          />
        )}
      </ListSection>
    </FeedSection>
  );
}
