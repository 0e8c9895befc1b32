import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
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
    <Touchable
      onPress={() => navigation.navigate('StationForecast', { stationId: station.id })}
      style={styles.row}
    >
      <View style={styles.line}>
        <ThemedText style={styles.name}>{station.name}</ThemedText>
        <Temperature tempC={reading?.tempC ?? null} variant="subtitle" />
      </View>
      <View style={[styles.line, styles.details]}>
        {reading && <WindReading wind={reading} />}
        {gustMs !== null && (
          <ThemedText variant="detail" color="textMuted">
            {strings.gusts(formatNumber(gustMs))}
          </ThemedText>
        )}
        <ThemedText variant="caption" color="textMuted" style={styles.source}>
          {formatDistance(distanceM)} ·{' '}
          {observation ? formatRecentTime(observation.timeMs, nowMs) : strings.noObservation}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  name: { flex: 1 },
  details: { flexWrap: 'wrap' },
  source: { marginLeft: 'auto' },
});
