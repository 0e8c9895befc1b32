import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { WEATHER_MAP_PALETTES, WEATHER_SCALES } from '@/core/conditions/weather-map/weather-palette';
import type { WeatherVariable } from '@/core/conditions/weather-records';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

const BAR_HEIGHT = 8;

export function WeatherLegend({ variable }: { variable: WeatherVariable }): ReactElement {
  const { units } = useStrings().conditions.weatherMap;
  const { formatNumber } = useFormatter();
  const { legendOpacity } = WEATHER_MAP_PALETTES[useTheme().name];
  const stops = WEATHER_SCALES[variable];
  const gradientId = `legend-${variable}`;

  return (
    <View accessible style={styles.legend}>
      <View style={styles.scale}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              {stops.map(({ value, color, opacity }, index) => (
                <Stop
                  key={value}
                  offset={(index + 0.5) / stops.length}
                  stopColor={color}
                  stopOpacity={opacity * legendOpacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.labels}>
          {stops.map(({ value }) => (
            <ThemedText
              key={value}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {formatNumber(value, Number.isInteger(value) ? 0 : 1)}
            </ThemedText>
          ))}
        </View>
      </View>
      <ThemedText variant="captionStrong" maxFontSizeMultiplier={1.2}>
        {units[variable]}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  scale: { flex: 1, gap: 2 },
  labels: { flexDirection: 'row' },
  label: { flex: 1, textAlign: 'center' },
});
