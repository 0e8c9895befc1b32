import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { getAvailability, type FeedName } from '@/core/conditions/feed';
import { useFeedState } from '@/hooks/use-conditions';
import { useStrings } from '@/hooks/use-strings';

/** A whole tab whose feed has no snapshot. Its action is the Refresh button in the header. */
export function NoDataState({ name }: { name: FeedName }): ReactElement {
  const strings = useStrings().conditions;
  if (useFeedState(name, getAvailability) === 'pending') return <LoadingState />;
  return (
    <ScrollView>
      <EmptyState icon="cloud-off-outline" title={strings.noData} hint={strings.noDataHint} />
    </ScrollView>
  );
}
