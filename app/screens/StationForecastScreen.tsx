import type { ReactElement } from 'react';
import { FeedSection } from '@/components/conditions/FeedSection';
import { NearestForecast } from '@/components/conditions/NearestForecast';
import { ProviderCredit } from '@/components/conditions/ProviderCredit';
import { ForecastChart } from '@/components/conditions/weather/ForecastChart';
import { ForecastDayRow } from '@/components/conditions/weather/ForecastDayRow';
import { ObservationCard } from '@/components/conditions/weather/ObservationCard';
import { WarningCard } from '@/components/conditions/weather/WarningCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { listForecastSteps } from '@/core/conditions/forecast';
import { summarizeForecastDays } from '@/core/conditions/forecast-days';
import { selectWarningsAt } from '@/core/conditions/warning-areas';
import { toCoordinate } from '@/core/geo/lat-lon';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useConditionsTime, useCurrentWarnings, useFeedRows } from '@/hooks/use-conditions';
import { useShowConditionOnMap } from '@/hooks/use-show-condition-on-map';
import { useStrings } from '@/hooks/use-strings';

export function StationForecastScreen({ route, navigation }: ScreenProps<'StationForecast'>): ReactElement {
  const { stationId } = route.params;
  const { common, conditions } = useStrings();
  const strings = conditions.weather;
  const nowMs = useConditionsTime();
  const showOnMap = useShowConditionOnMap();
  const warnings = useCurrentWarnings();
  const station = useFeedRows('stations').find(({ id }) => id === stationId);
  const observation = useFeedRows('observations').find((row) => row.stationId === stationId);
  const forecast = useFeedRows('forecasts').find((row) => row.stationId === stationId);
  const steps = forecast ? listForecastSteps(forecast, nowMs) : [];

  if (!station)
    return (
      <Screen title={strings.station}>
        <EmptyState
          icon="map-marker-off-outline"
          title={strings.stationRemoved}
          action={{ label: common.back, onPress: navigation.goBack }}
        />
      </Screen>
    );

  return (
    <Screen
      title={station.name}
      actions={
        <IconButton
          icon="map-marker-outline"
          label={common.showOnMap}
          onPress={() => showOnMap({ point: station })}
        />
      }
    >
      {selectWarningsAt([toCoordinate(station)], warnings).map((warning) => (
        <WarningCard key={warning.id} warning={warning} />
      ))}
      {observation && (
        <FeedSection title={strings.observation} name="observations">
          <ObservationCard observation={observation} elevationM={station.elevationM} nowMs={nowMs} />
        </FeedSection>
      )}
      {steps.length > 0 ? (
        <>
          <FeedSection title={strings.hourly} name="forecasts" rowTimeMs={forecast?.runTimeMs}>
            <ForecastChart steps={steps} position={station} />
          </FeedSection>
          <ListSection title={strings.daily}>
            {summarizeForecastDays(steps).map((day) => (
              <ForecastDayRow key={day.startMs} day={day} position={station} nowMs={nowMs} />
            ))}
          </ListSection>
        </>
      ) : (
        <>
          {!forecast && <Notice message={strings.noForecast} />}
          <NearestForecast point={station} />
        </>
      )}
      <ProviderCredit provider="weather" name="forecasts" />
    </Screen>
  );
}
