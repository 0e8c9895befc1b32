import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { getDayStartMs, type ForecastDay } from '@/core/conditions/forecast-days';
import type { LatLon } from '@/core/geo/lat-lon';
import { useConditionsColors } from '@/hooks/use-conditions';
import { useConditionsFormatter, type Wind } from '@/hooks/use-conditions-formatter';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { Temperature, WindReading } from './Readings';
import { WeatherSymbol } from './WeatherSymbol';

const CHEVRON_SIZE = 20;

interface ForecastCellsProps {
  time: ReactNode;
  symbol: ReactNode;
  temperature: ReactNode;
  precipitation: string;
  wind: Wind;
}

function ForecastCells({ time, symbol, temperature, precipitation, wind }: ForecastCellsProps): ReactElement {
  const { cold } = useConditionsColors().weather;
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.cells}>
      <View style={isLargeText ? styles.wideTime : styles.time}>{time}</View>
      {symbol}
      <View style={styles.temperature}>{temperature}</View>
      <View style={isLargeText ? styles.windRow : styles.wind}>
        <WindReading wind={wind} />
        {precipitation !== '' && (
          <ThemedText variant="caption" style={{ color: cold }}>
            {precipitation}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

interface ForecastDayRowProps {
  day: ForecastDay;
  position: LatLon;
  nowMs: number;
}

/** A day's extremes. A press lists its steps. */
export function ForecastDayRow({ day, position, nowMs }: ForecastDayRowProps): ReactElement {
  const { colors } = useTheme();
  const { weather } = useStrings().conditions;
  const { formatTime } = useFormatter();
  const { formatDay, formatPrecipitation, formatPrecipitationRate } = useConditionsFormatter();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.day}>
        <ForecastCells
          time={
            <>
              <ThemedText variant="bodyStrong">
                {day.startMs === getDayStartMs(nowMs) ? weather.today : formatDay(day.startMs, 'weekday')}
              </ThemedText>
              <ThemedText variant="caption" color="textMuted">
                {formatDay(day.startMs, 'day')}
              </ThemedText>
            </>
          }
          symbol={<WeatherSymbol step={{ sky: day.sky, timeMs: day.startMs }} />}
          temperature={
            <ThemedText color="textMuted">
              <Temperature tempC={day.maxTempC} variant="bodyStrong" /> /{' '}
              <Temperature tempC={day.minTempC} variant="body" />
            </ThemedText>
          }
          precipitation={formatPrecipitation(day.precipMm)}
          wind={day.windiestStep}
        />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={CHEVRON_SIZE} color="textMuted" />
      </Touchable>
      {isExpanded &&
        day.steps.map((step) => (
          <View key={step.timeMs} accessible style={[styles.step, { backgroundColor: colors.background }]}>
            <ForecastCells
              time={<ThemedText variant="detail">{formatTime(step.timeMs)}</ThemedText>}
              symbol={<WeatherSymbol step={step} position={position} />}
              temperature={<Temperature tempC={step.tempC} variant="bodyStrong" />}
              precipitation={formatPrecipitationRate(step.precipMmPerH)}
              wind={step}
            />
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  step: { flexDirection: 'row', paddingRight: SPACING.xs + CHEVRON_SIZE },
  cells: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  time: { minWidth: '20%' },
  wideTime: { minWidth: '40%' },
  temperature: { flexGrow: 1, flexBasis: 56, paddingLeft: '3%' },
  wind: { alignItems: 'flex-end', marginLeft: 'auto' },
  windRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
});
