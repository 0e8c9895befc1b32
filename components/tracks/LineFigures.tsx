import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { useFormatter, useStrings } from '@/hooks/use-strings';

interface LineFiguresProps {
  distanceM: number;
  durationS: number;
  ascentM: number | null;
}

/** The figures of a trail, track or plan in a list. */
export function LineFigures({ distanceM, durationS, ascentM }: LineFiguresProps): ReactElement {
  const { common } = useStrings();
  const { formatDistance, formatDuration, formatElevation } = useFormatter();
  return (
    <View style={styles.row}>
      <ThemedText variant="detail">{formatDistance(distanceM)}</ThemedText>
      <ThemedText variant="detail">{formatDuration(durationS)}</ThemedText>
      {ascentM !== null && (
        <ThemedText variant="detail" aria-label={`${common.ascent} ${formatElevation(ascentM)}`}>
          ↑{formatElevation(ascentM)}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md } });
