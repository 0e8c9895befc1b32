import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NoDataState } from '@/components/conditions/NoDataState';
import { SourceLine } from '@/components/conditions/SourceLine';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { MapButton } from '@/components/ui/MapButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { listFrameTimes } from '@/core/conditions/weather-map/weather-frame';
import type { WeatherVariable } from '@/core/conditions/weather-records';
import { useConditionsTime, useForecastStations } from '@/hooks/use-conditions';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { OfficeChart } from './OfficeChart';
import { TimeControls } from './TimeControls';
import { VariablePicker } from './VariablePicker';
import { WeatherLegend } from './WeatherLegend';
import { WeatherMapView } from './WeatherMapView';

/** On a small phone or with large text, the tab scrolls instead of shrinking the map further. */
const MIN_MAP_HEIGHT = 216;

export function WeatherMapTab(): ReactElement {
  const { colors } = useTheme();
  const { weather, weatherMap } = useStrings().conditions;
  const isShortWindow = useIsShortWindow();
  const stations = useForecastStations();
  const nowMs = useConditionsTime();
  const [variable, setVariable] = useState<WeatherVariable>('precip');
  const [requestedTimeMs, setRequestedTimeMs] = useState(0);
  const [isChartShown, setIsChartShown] = useState(false);
  const timesMs = useMemo(() => listFrameTimes(stations, nowMs), [stations, nowMs]);
  const selectedIndex = Math.max(
    0,
    timesMs.findIndex((timeMs) => timeMs >= requestedTimeMs),
  );
  // The slider updates immediately. The map renders at a lower priority, and can skip frames.
  const frameTimeMs = useDeferredValue(timesMs[selectedIndex] ?? nowMs);
  const chartSwitch = {
    label: weatherMap.officeChart,
    icon: isChartShown ? 'close' : 'image-outline',
    onPress: () => setIsChartShown(!isChartShown),
  } as const;

  if (stations.length === 0) return <NoDataState name="forecasts" />;
  if (timesMs.length === 0)
    return (
      <ScrollView>
        <EmptyState
          icon="clock-alert-outline"
          title={weather.forecastEnded}
          hint={weather.forecastEndedHint}
        />
      </ScrollView>
    );
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <VariablePicker value={variable} onChange={setVariable} />
      <Divider />
      <View style={styles.map}>
        <View aria-hidden={isChartShown} style={StyleSheet.absoluteFill}>
          <WeatherMapView stations={stations} variable={variable} timeMs={frameTimeMs} />
        </View>
        {isChartShown && <OfficeChart variable={variable} timeMs={frameTimeMs} />}
        <View style={styles.chartSwitch}>
          {isShortWindow ? (
            <MapButton {...chartSwitch} isActive={isChartShown} />
          ) : (
            <Chip {...chartSwitch} isSelected={isChartShown} />
          )}
        </View>
      </View>
      <Divider />
      <View style={{ backgroundColor: colors.surface }}>
        <TimeControls
          timesMs={timesMs}
          selectedIndex={selectedIndex}
          onSelect={(index) => setRequestedTimeMs(timesMs[index]!)}
        />
        <Divider />
        <View style={styles.source}>
          {!isChartShown && (
            <View style={styles.legend}>
              <WeatherLegend variable={variable} />
              <ThemedText variant="caption" color="textMuted">
                {weatherMap.interpolated}
              </ThemedText>
            </View>
          )}
          <SourceLine provider="weather" name="forecasts" />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT, overflow: 'hidden' },
  chartSwitch: { position: 'absolute', bottom: SPACING.xs, right: SPACING.md },
  legend: { paddingTop: SPACING.xs, gap: SPACING.xs },
  source: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: 2 },
});
