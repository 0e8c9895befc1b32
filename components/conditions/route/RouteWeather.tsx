import { useMemo, type ReactElement } from 'react';
import { FeedSection } from '@/components/conditions/FeedSection';
import { WindReading } from '@/components/conditions/weather/Readings';
import { WarningList } from '@/components/conditions/weather/WarningList';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { findStrongestWind, sampleRoute } from '@/core/conditions/route-conditions';
import { isStrongWind } from '@/core/conditions/weather-records';
import type { Route } from '@/core/routing/route';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConditionsTime, useFeedSnapshot, useForecastStations } from '@/hooks/use-conditions';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useRouteWeatherWarnings } from '@/hooks/use-route-weather-warnings';
import { useStrings } from '@/hooks/use-strings';

/** The warnings that a route passes through, and its strongest wind when leaving now. */
export function RouteWeather({ route }: { route: Route }): ReactElement {
  const strings = useStrings().conditions.route;
  const { formatDay } = useConditionsFormatter();
  const navigation = useAppNavigation();
  const nowMs = useConditionsTime();
  const warnings = useRouteWeatherWarnings(route);
  const hasWarningData = useFeedSnapshot('warnings') !== null;
  const stations = useForecastStations();
  const samples = useMemo(() => sampleRoute(route), [route]);
  const wind = useMemo(() => findStrongestWind(samples, stations, nowMs), [samples, stations, nowMs]);

  // Without any weather data, one no-data message is enough.
  if (!hasWarningData && stations.length === 0)
    return <FeedSection title={strings.weather} name="warnings" />;
  return (
    <>
      <WarningList warnings={warnings} emptyTitle={strings.noWarnings} />
      <FeedSection title={strings.strongestWind} name="forecasts">
        <ListSection>
          {wind ? (
            <ListRow
              leading={
                <IconTile icon="weather-windy" color={isStrongWind(wind.windMs) ? 'orange' : 'blue'} />
              }
              title={wind.station.name}
              subtitle={strings.passingAt(formatDay(wind.timeMs, 'weekdayTime'))}
              trailing={<WindReading wind={wind} />}
              onPress={() => navigation.navigate('StationForecast', { stationId: wind.station.id })}
            />
          ) : (
            <ListRow leading={<IconTile icon="weather-windy" color="grey" />} title={strings.noWindData} />
          )}
        </ListSection>
      </FeedSection>
    </>
  );
}
