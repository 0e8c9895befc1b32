import { memo, type ReactElement } from 'react';
import type { Route } from '@/core/routing/route';
import { RouteNotices } from './route/RouteNotices';
import { RouteRoads } from './route/RouteRoads';
import { RouteWeather } from './route/RouteWeather';

/** What the cached road and weather data say about a route. It makes no request. */
export const RouteConditions = memo(function RouteConditions({ route }: { route: Route }): ReactElement {
  return (
    <>
      <RouteRoads route={route} />
      <RouteWeather route={route} />
      <RouteNotices route={route} />
    </>
  );
});
