import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/ui/ListSection';
import { LoadingState } from '@/components/ui/LoadingState';
import { SPACING } from '@/constants/theme';
import { getAvailability } from '@/core/conditions/feed';
import { useFeedState } from '@/hooks/use-conditions';
import { FeedLabel, type FeedLabelProps } from './FeedLabel';

interface FeedSectionProps extends FeedLabelProps, PropsWithChildren {
  title: string;
}

/** A titled block with its feed's time below it. `children` are shown only when the feed has data. */
export function FeedSection({ title, name, rowTimeMs, children }: FeedSectionProps): ReactElement {
  const availability = useFeedState(name, getAvailability);
  return (
    <View>
      <SectionHeading title={title} />
      <View style={styles.content}>
        {availability === 'available' && children}
        <View style={styles.label}>
          {availability === 'pending' ? <LoadingState /> : <FeedLabel name={name} rowTimeMs={rowTimeMs} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.lg },
});
