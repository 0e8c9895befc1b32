import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatGrid } from '@/components/ui/StatGrid';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import type { TrailListItem } from '@/core/trails/trail';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { describeLocation, formatWalkingTime, listCourseLabels } from './trail-text';

/** The figures are in two pairs, so that ascent and descent wrap together. */
export function TrailStats({ trail }: { trail: TrailListItem }): ReactElement {
  const strings = useStrings();
  const { common, trails } = strings;
  const formatter = useFormatter();
  const statPairs = [
    [
      { label: trails.length, value: formatter.formatDistance(trail.lengthM) },
      { label: common.time, value: formatWalkingTime(trail, formatter) },
    ],
    [
      { label: common.ascent, value: formatter.formatElevation(trail.ascentM) },
      { label: common.descent, value: formatter.formatElevation(trail.descentM) },
    ],
  ];

  return (
    <>
      <ThemedText variant="detail" color="textMuted">
        {[describeLocation(trail, strings), ...listCourseLabels(trail, strings)].join(' · ')}
      </ThemedText>
      <View style={styles.pairs}>
        {statPairs.map((stats, index) => (
          <View key={index} style={styles.pair}>
            <StatGrid stats={stats} variant="bodyStrong" />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pairs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  pair: { flexGrow: 1, maxWidth: '100%' },
});
