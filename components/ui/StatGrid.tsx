import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { ThemedText } from './ThemedText';

const MIN_COLUMN_WIDTH = 94;
const MAX_COLUMN_COUNT = 3;
/** The second column is wider because it holds the duration. A longer figure widens its own cell. */
const TWO_COLUMN_WIDTHS = ['38%', '52%'] as const;

interface StatGridProps {
  stats: { label: string; value: string }[];
  variant?: 'bodyStrong' | 'subtitle' | 'figure';
}

/** Labelled figures in one row, or in two columns when that is too narrow. Each has the accessible name `label: value`. */
export function StatGrid({ stats, variant = 'subtitle' }: StatGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns =
    stats.length > MAX_COLUMN_COUNT || width < stats.length * MIN_COLUMN_WIDTH * fontScale;
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={hasTwoColumns ? { minWidth: TWO_COLUMN_WIDTHS[index % 2] } : styles.stat}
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
});
