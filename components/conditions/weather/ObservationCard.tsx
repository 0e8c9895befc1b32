import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { isStrongWind, type Observation } from '@/core/conditions/weather-records';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { Temperature, WindArrow } from './Readings';

interface ObservationCardProps {
  observation: Observation;
  elevationM: number | null;
  nowMs: number;
}

export function ObservationCard({ observation, elevationM, nowMs }: ObservationCardProps): ReactElement {
  const strings = useStrings().conditions.weather;
  const { formatQuantity, formatElevation } = useFormatter();
  const { formatWind, formatRecentTime, formatPrecipitation } = useConditionsFormatter();
  const { timeMs, tempC, gustMs, precipMm } = observation;
  const details = [
    strings.observedAt(formatRecentTime(timeMs, nowMs)),
    elevationM !== null && strings.elevation(formatElevation(elevationM)),
    precipMm !== null && formatPrecipitation(precipMm),
  ];

  return (
    <Card accessible style={styles.card}>
      <View style={styles.readings}>
        <Temperature tempC={tempC} variant="display" />
        <View style={styles.wind}>
          <WindArrow wind={observation} size={30} />
          <View>
            <ThemedText variant="subtitle" color={isStrongWind(observation.windMs) ? 'warning' : 'text'}>
              {formatWind(observation)}
            </ThemedText>
            {gustMs !== null && (
              <ThemedText variant="detail" color="textMuted">
                {strings.gusts(formatQuantity(gustMs, 'm/s'))}
              </ThemedText>
            )}
          </View>
        </View>
      </View>
      <ThemedText variant="caption" color="textMuted">
        {details.filter(Boolean).join(' · ')}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  wind: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
