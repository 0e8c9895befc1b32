import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { ThemedText } from './ThemedText';

const MIN_COLUMN_WIDTH = 94;

interface StatGridProps {
  stats: { label: string; value: string }[];
  variant?: 'bodyStrong' | 'subtitle' | 'figure';
}

/** Labelled figures in one row, or in two columns when that is too narrow. Each has the accessible name `label: value`. */
export function StatGrid({ stats, variant = 'subtitle' }: StatGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width < stats.length * MIN_COLUMN_WIDTH * fontScale;
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, hasTwoColumns && styles.halfWidth]}
        >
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
  halfWidth: { minWidth: '45%' },
});
