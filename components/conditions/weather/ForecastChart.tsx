import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { Forecast } from '@/core/conditions/forecast';
import { getDayStartMs } from '@/core/conditions/forecast-days';
import { createMeteogram, PLOT_HEIGHT } from '@/core/conditions/meteogram';
import { isStrongWind } from '@/core/conditions/weather-records';
import type { LatLon } from '@/core/geo/lat-lon';
import { useConditionsColors } from '@/hooks/use-conditions';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { MISSING_VALUE } from '@/locales/formatter';
import { MeteogramPlot } from './MeteogramPlot';
import { Temperature, WindArrow } from './Readings';
import { WeatherSymbol } from './WeatherSymbol';

const COLUMN_WIDTH = 42;
const WIND_ARROW_HEIGHT = 22;

function ChartLegend(): ReactElement {
  const { units } = useStrings().conditions.weatherMap;
  const { colors } = useTheme();
  const { rain } = useConditionsColors().weather;
  const entries = [
    { unit: units.temp, symbol: <View style={[styles.lineSwatch, { backgroundColor: colors.tint }]} /> },
    { unit: units.precip, symbol: <View style={[styles.barSwatch, { backgroundColor: rain }]} /> },
    { unit: units.wind, symbol: <Icon name="arrow-right" size={14} color="textMuted" /> },
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ unit, symbol }) => (
        <View key={unit} style={styles.legendEntry}>
          {symbol}
          <ThemedText variant="caption" color="textMuted">
            {unit}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

/** A meteogram that scrolls sideways: sky, temperature, precipitation and wind. */
export function ForecastChart({ steps, position }: { steps: Forecast[]; position: LatLon }): ReactElement {
  const strings = useStrings().conditions.weather;
  const { formatNumber, formatDatePattern } = useFormatter();
  const { formatDay } = useConditionsFormatter();
  const { fontScale } = useWindowDimensions();
  const columnWidth = COLUMN_WIDTH * Math.max(1, fontScale);
  const labelHeight = TYPOGRAPHY.caption.lineHeight * fontScale;
  const meteogram = createMeteogram(steps, columnWidth);

  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          accessible
          focusable
          role="img"
          aria-label={strings.chart}
          style={{ paddingTop: labelHeight, paddingBottom: labelHeight + WIND_ARROW_HEIGHT }}
        >
          <MeteogramPlot meteogram={meteogram} />
          {meteogram.columns.map(({ step, x, y }) => {
            const isMidnight = getDayStartMs(step.timeMs) === step.timeMs;
            return (
              <View
                key={step.timeMs}
                style={[styles.column, { left: x - columnWidth / 2, width: columnWidth }]}
              >
                <ThemedText
                  variant={isMidnight ? 'captionStrong' : 'caption'}
                  color={isMidnight ? 'text' : 'textMuted'}
                >
                  {isMidnight ? formatDay(step.timeMs, 'weekday') : formatDatePattern(step.timeMs, 'HH')}
                </ThemedText>
                <View style={[styles.reading, { height: y, marginBottom: PLOT_HEIGHT - y }]}>
                  <WeatherSymbol step={step} position={position} size={30} />
                  <Temperature tempC={step.tempC} variant="detailStrong" />
                </View>
                <View style={styles.wind}>
                  <WindArrow wind={step} />
                  <ThemedText variant="captionStrong" color={isStrongWind(step.windMs) ? 'warning' : 'text'}>
                    {step.windMs === null ? MISSING_VALUE : formatNumber(step.windMs)}
                  </ThemedText>
                </View>
              </View>
            );
          })}
        </View>
      </ScrollView>
      <ChartLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: SPACING.md, gap: SPACING.sm },
  scrollContent: { paddingHorizontal: SPACING.xs },
  column: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
  reading: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: SPACING.xs },
  wind: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, paddingHorizontal: SPACING.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lineSwatch: { width: 14, height: 3, borderRadius: 2 },
  barSwatch: { width: 10, height: 10, borderRadius: 2 },
});
