import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { hasProviderFailure, isOutdated, type FeedName } from '@/core/conditions/feed';
import { useConditionsTime, useFeedSnapshot, useFeedState } from '@/hooks/use-conditions';
import { useNetworkType } from '@/hooks/use-network-type';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { preventLineBreaks } from '@/locales/formatter';

export interface FeedLabelProps {
  name: FeedName;
  /** The time of the row that is shown, which can be older than its feed. */
  rowTimeMs?: number;
}

/** "Updated …", "Offline — data from …" or the no-data message, with the age of outdated data. */
export function FeedLabel({ name, rowTimeMs = Infinity }: FeedLabelProps): ReactElement {
  const strings = useStrings().conditions;
  const { formatDateTime, formatAge } = useFormatter();
  const nowMs = useConditionsTime();
  const snapshot = useFeedSnapshot(name);
  const hasFailed = useFeedState(name, hasProviderFailure);
  const isOffline = useNetworkType() === 'none' || hasFailed;

  if (!snapshot)
    return (
      <ThemedText variant="detail" color="textMuted">
        {strings.noData}
      </ThemedText>
    );

  const { skippedRowCount } = snapshot;
  const dataTimeMs = Math.min(snapshot.dataTimeMs, rowTimeMs);
  const isDataOutdated = isOutdated(dataTimeMs, nowMs);
  const color = isOffline || isDataOutdated ? 'warning' : 'textMuted';
  const describeSkipped = name === 'webcamImages' ? strings.skippedImages : strings.skippedRows;
  const parts = [
    (isOffline ? strings.offline : strings.updated)(formatDateTime(dataTimeMs)),
    isDataOutdated && preventLineBreaks(formatAge(dataTimeMs, nowMs)),
    skippedRowCount > 0 && describeSkipped(skippedRowCount),
  ];
  return (
    <View style={styles.row}>
      <Icon name={isOffline ? 'cloud-off-outline' : 'clock-outline'} size={15} color={color} />
      <ThemedText
        variant={color === 'warning' ? 'captionStrong' : 'caption'}
        color={color}
        style={styles.text}
      >
        {parts.filter(Boolean).join(' · ')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
