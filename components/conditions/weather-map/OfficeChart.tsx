import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ZoomableImage } from '@/components/conditions/ZoomableImage';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { ThemedText } from '@/components/ui/ThemedText';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { sleep } from '@/core/async/abort';
import type { WeatherVariable } from '@/core/conditions/weather-records';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useNetworkType } from '@/hooks/use-network-type';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

/** Longer than a frame of playback, so that neither playing nor dragging sends a request for each step. */
const DEBOUNCE_MS = 500;

/** The weather office's own chart. It covers the map, which keeps its view. */
export function OfficeChart({
  variable,
  timeMs,
}: {
  variable: WeatherVariable;
  timeMs: number;
}): ReactElement {
  const { charts } = useServices().conditions;
  const { colors } = useTheme();
  const { weatherMap, retrieved } = useStrings().conditions;
  const { formatDateTime } = useFormatter();
  const { formatDay } = useConditionsFormatter();
  const switchClearance = useIsShortWindow() ? styles.besideSwitch : styles.aboveSwitch;
  const {
    data: chart,
    isPending,
    isPlaceholderData,
  } = useQuery({
    queryKey: ['officeChart', variable, timeMs, useNetworkType()],
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      await sleep(DEBOUNCE_MS, signal);
      return signal.aborted ? null : charts.loadChart(variable, timeMs);
    },
  });

  function renderContent(): ReactElement {
    if (!chart && (isPending || isPlaceholderData)) return <LoadingState />;
    if (!chart)
      return (
        <ScrollView nestedScrollEnabled contentContainerStyle={styles.message}>
          <Notice title={weatherMap.noChart} message={weatherMap.noChartHint} style={styles.inset} />
        </ScrollView>
      );
    const title = `${weatherMap.variables[chart.variable]} · ${formatDay(chart.validTimeMs, 'dayTime')}`;
    return (
      <View style={[styles.chart, isPlaceholderData && styles.superseded]}>
        <View style={styles.inset}>
          <ThemedText
            variant="captionStrong"
            maxFontSizeMultiplier={1.3}
            color={chart.validTimeMs === timeMs ? 'text' : 'warning'}
          >
            {title}
          </ThemedText>
          <ThemedText variant="caption" maxFontSizeMultiplier={1.3} color="textMuted">
            {retrieved(formatDateTime(chart.fetchedAtMs))}
          </ThemedText>
        </View>
        <ZoomableImage path={chart.imagePath} label={`${weatherMap.officeChart}: ${title}`} />
      </View>
    );
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.cover, switchClearance, { backgroundColor: colors.background }]}
    >
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'center' },
  aboveSwitch: { paddingBottom: MIN_TARGET_SIZE + SPACING.xs },
  besideSwitch: { paddingRight: MIN_TARGET_SIZE + SPACING.xs },
  message: { flexGrow: 1, justifyContent: 'center' },
  chart: { flex: 1 },
  superseded: { opacity: 0.4 },
  inset: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
