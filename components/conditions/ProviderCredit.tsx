import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import type { FeedName } from '@/core/conditions/feed';
import { useFeedSnapshot } from '@/hooks/use-conditions';
import { useFormatter, useStrings } from '@/hooks/use-strings';

/** The providers' terms ask for their name, the licence and the time of retrieval. */
export function ProviderCredit({
  provider,
  name,
}: {
  provider: 'roads' | 'weather';
  name: FeedName;
}): ReactElement {
  const strings = useStrings().conditions;
  const { formatDateTime } = useFormatter();
  const snapshot = useFeedSnapshot(name);
  return (
    <ThemedText variant="caption" color="textMuted" style={styles.credit}>
      {strings.credits[provider]} {snapshot && strings.retrieved(formatDateTime(snapshot.fetchedAtMs))}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ credit: { padding: SPACING.lg } });
