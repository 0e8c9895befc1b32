import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { ThemedText } from '@/components/ui/ThemedText';
import { findForecastStep } from '@/core/conditions/forecast';
import type { StationWeather } from '@/core/conditions/station-weather';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { Temperature, WindReading } from './Readings';

interface StationRowProps {
  station: StationWeather;
  distanceM: number;
  nowMs: number;
}

/** The station's latest observation, or its forecast for now when it reports none. */
export function StationRow({ station, distanceM, nowMs }: StationRowProps): ReactElement {
  const strings = useStrings().conditions.weather;
  const { formatDistance, formatNumber } = useFormatter();
  const { formatRecentTime } = useConditionsFormatter();
  const navigation = useAppNavigation();
  const { observation, forecast } = station;
  const reading = observation ?? (forecast && findForecastStep(forecast, nowMs));
  const gustMs = observation?.gustMs ?? null;

  return (
    <ListRow
      leading={
        <View style={styles.temperature}>
          <Temperature tempC={reading?.tempC ?? null} variant="subtitle" />
        </View>
      }
      title={station.name}
      subtitle={`${formatDistance(distanceM)} · ${observation ? formatRecentTime(observation.timeMs, nowMs) : strings.noObservation}`}
      trailing={
        <View style={styles.wind}>
          {reading && <WindReading wind={reading} />}
          {gustMs !== null && (
            <ThemedText variant="caption" color="textMuted">
              {strings.gusts(formatNumber(gustMs))}
            </ThemedText>
          )}
        </View>
      }
      onPress={() => navigation.navigate('StationForecast', { stationId: station.id })}
    />
  );
}

const styles = StyleSheet.create({
  temperature: { minWidth: 36, alignItems: 'center' },
  wind: { maxWidth: '40%', alignItems: 'flex-end' },
});
