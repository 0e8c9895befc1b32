import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatGrid } from '@/components/ui/StatGrid';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { getRoundedWalkingTimeS, type TrailListItem } from '@/core/trails/trail';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { describeLocation, joinLabels, listCourseLabels } from './trail-text';

export function TrailStats({ trail }: { trail: TrailListItem }): ReactElement {
  const strings = useStrings();
  const { common, trails } = strings;
  const formatter = useFormatter();
  const stats = [
    { label: trails.length, value: formatter.formatDistance(trail.lengthM) },
    { label: common.time, value: formatter.formatDuration(getRoundedWalkingTimeS(trail)) },
    { label: common.ascent, value: formatter.formatElevation(trail.ascentM) },
    { label: common.descent, value: formatter.formatElevation(trail.descentM) },
  ];

  return (
    <View style={styles.container}>
      <ThemedText variant="detail" color="textMuted">
        {describeLocation(trail, strings)} · {joinLabels(listCourseLabels(trail, strings))}
      </ThemedText>
      <StatGrid stats={stats} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
