import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import type { FeedName } from '@/core/conditions/feed';
import { useStrings } from '@/hooks/use-strings';
import { FeedLabel } from './FeedLabel';

/** A feed's time beside a short credit, for tabs whose full credit is far below or has no room. */
export function SourceLine({
  provider,
  name,
}: {
  provider: 'roads' | 'weather';
  name: FeedName;
}): ReactElement {
  const { shortCredits } = useStrings().conditions;
  return (
    <View style={styles.line}>
      <FeedLabel name={name} />
      <ThemedText variant="caption" color="textMuted">
        {shortCredits[provider]}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});
