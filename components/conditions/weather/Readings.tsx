import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING, type TextVariant } from '@/constants/theme';
import { isStrongWind } from '@/core/conditions/weather-records';
import { useConditionsColors } from '@/hooks/use-conditions';
import { useConditionsFormatter, type Wind } from '@/hooks/use-conditions-formatter';

/** Warm above freezing and cold otherwise, as on Nordic weather charts. */
export function Temperature({
  tempC,
  variant,
}: {
  tempC: number | null;
  variant: TextVariant;
}): ReactElement {
  const { warm, cold } = useConditionsColors().weather;
  const { formatTemperature } = useConditionsFormatter();
  return (
    <ThemedText
      variant={variant}
      color="textMuted"
      style={tempC !== null && { color: Math.round(tempC) > 0 ? warm : cold }}
    >
      {formatTemperature(tempC)}
    </ThemedText>
  );
}

/** Points downwind. */
export function WindArrow({
  wind: { windMs, windDirDeg },
  size = 16,
}: {
  wind: Wind;
  size?: number;
}): ReactElement | null {
  if (windDirDeg === null || Math.round(windMs ?? 0) === 0) return null;
  return (
    <View style={{ transform: [{ rotate: `${windDirDeg}deg` }] }}>
      <Icon name="arrow-down" size={size} color={isStrongWind(windMs) ? 'warning' : 'textMuted'} />
    </View>
  );
}

export function WindReading({ wind }: { wind: Wind }): ReactElement {
  const { formatWind } = useConditionsFormatter();
  const isStrong = isStrongWind(wind.windMs);
  return (
    <View style={styles.wind}>
      <WindArrow wind={wind} />
      <ThemedText
        variant={isStrong ? 'detailStrong' : 'detail'}
        color={isStrong ? 'warning' : 'text'}
        style={styles.windText}
      >
        {formatWind(wind)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  wind: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  windText: { flexShrink: 1 },
});
