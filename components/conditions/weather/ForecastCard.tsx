import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { listForecastSteps } from '@/core/conditions/forecast';
import type { ForecastStation } from '@/core/conditions/station-weather';
import { isStrongWind } from '@/core/conditions/weather-records';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useFormatter } from '@/hooks/use-strings';
import { Temperature, WindArrow } from './Readings';
import { WeatherSymbol } from './WeatherSymbol';

const COLUMN_COUNT = 4;
const COLUMN_INTERVAL_MS = 3 * millisecondsInHour;

interface ForecastCardProps {
  station: ForecastStation;
  distanceM: number;
  nowMs: number;
}

/** A station's next hours. A press opens its whole forecast. */
export function ForecastCard({ station, distanceM, nowMs }: ForecastCardProps): ReactElement {
  const { formatDistance, formatTime } = useFormatter();
  const { formatWind } = useConditionsFormatter();
  const navigation = useAppNavigation();
  const columnWidth = useIsLargeText() ? '50%' : '25%';
  const steps = listForecastSteps(station.forecast, nowMs)
    .filter(({ timeMs }, index) => index === 0 || timeMs % COLUMN_INTERVAL_MS === 0)
    .slice(0, COLUMN_COUNT);

  return (
    <Touchable onPress={() => navigation.push('StationForecast', { stationId: station.id })}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.title}>
            <ThemedText variant="bodyStrong" style={styles.name}>
              {station.name}
            </ThemedText>
            <ThemedText variant="detail" color="textMuted">
              {formatDistance(distanceM)}
            </ThemedText>
          </View>
          <Icon name="chevron-right" size={20} color="textMuted" />
        </View>
        <View style={styles.columns}>
          {steps.map((step) => (
            <View key={step.timeMs} style={[styles.column, { width: columnWidth }]}>
              <ThemedText variant="caption" color="textMuted">
                {formatTime(step.timeMs)}
              </ThemedText>
              <WeatherSymbol step={step} position={station} size={36} />
              <Temperature tempC={step.tempC} variant="subtitle" />
              <View style={styles.wind}>
                <WindArrow wind={step} size={14} />
                <ThemedText variant="caption" color={isStrongWind(step.windMs) ? 'warning' : 'text'}>
                  {formatWind({ windMs: step.windMs, windDirDeg: null })}
                </ThemedText>
              </View>
            </View>
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  name: { flexGrow: 1, flexShrink: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  column: { alignItems: 'center', gap: 2 },
  wind: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 2 },
});
