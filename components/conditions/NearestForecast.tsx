import { useMemo, type ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { findNearestForecast } from '@/core/conditions/station-weather';
import type { LatLon } from '@/core/geo/lat-lon';
import { useConditionsTime, useForecastStations } from '@/hooks/use-conditions';
import { useStrings } from '@/hooks/use-strings';
import { FeedSection } from './FeedSection';
import { ForecastCard } from './weather/ForecastCard';

/** The cached forecast of the station nearest to `point`. It makes no request. */
export function NearestForecast({ point }: { point: LatLon }): ReactElement {
  const strings = useStrings().conditions.weather;
  const stations = useForecastStations();
  const nowMs = useConditionsTime();
  const nearest = useMemo(() => findNearestForecast(stations, point, nowMs), [stations, point, nowMs]);

  return (
    <FeedSection
      title={strings.nearestForecast}
      name="forecasts"
      rowTimeMs={nearest?.item.forecast.runTimeMs}
    >
      {nearest ? (
        <ForecastCard station={nearest.item} distanceM={nearest.distanceM} nowMs={nowMs} />
      ) : (
        <Notice title={strings.forecastEnded} message={strings.forecastEndedHint} />
      )}
    </FeedSection>
  );
}
