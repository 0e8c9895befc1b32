import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { ThemedText } from './ThemedText';

interface StatGridProps {
  stats: { label: string; value: string }[];
  variant?: 'bodyStrong' | 'subtitle' | 'figure';
}

/** Labelled figures in a row that wraps. Each has the accessible name `label: value`. */
export function StatGrid({ stats, variant = 'subtitle' }: StatGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
          <ThemedText variant={variant}>{value}</ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  stat: { flexGrow: 1 },
});
