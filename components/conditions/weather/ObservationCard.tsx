import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import type { Observation } from '@/core/conditions/weather-records';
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
      <View style={styles.temperature}>
        <Temperature tempC={tempC} variant="display" />
        <ThemedText variant="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </ThemedText>
      </View>
      <WindArrow wind={observation} size={30} />
      <View>
        <ThemedText variant="subtitle">{formatWind(observation)}</ThemedText>
        {gustMs !== null && (
          <ThemedText variant="detail" color="textMuted">
            {strings.gusts(formatQuantity(gustMs, 'm/s'))}
          </ThemedText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  temperature: { flexGrow: 1, flexBasis: 96 },
});
