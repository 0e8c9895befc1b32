import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell, SectionHeading } from '@/components/ui/ListSection';
import { SPACING } from '@/constants/theme';
import type { RegionId, TrailListItem } from '@/core/trails/trail';
import {
  EMPTY_FILTER,
  indexTrails,
  selectRegionTrails,
  sortTrails,
  type SortOrder,
} from '@/core/trails/trail-list';
import { useReferencePoints } from '@/hooks/use-reference-points';
import { useStrings } from '@/hooks/use-strings';
import { SortButton } from './SortButton';
import { TrailFilterBar } from './TrailFilterBar';
import { TrailRow } from './TrailRow';

interface TrailListProps {
  trails: TrailListItem[];
  region: RegionId | 'all';
}

export function TrailList({ trails, region }: TrailListProps): ReactElement {
  const strings = useStrings().trails;
  const { position, mapCenter } = useReferencePoints();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sortOrder, setSortOrder] = useState<SortOrder>('name');
  const origin = position ?? mapCenter;
  const filterTrails = useMemo(
    () => indexTrails(sortTrails(selectRegionTrails(trails, region), sortOrder, origin)),
    [trails, region, sortOrder, origin],
  );
  const matches = useMemo(() => filterTrails(filter), [filterTrails, filter]);

  return (
    <FlatList
      data={matches}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === matches.length - 1}>
          <TrailRow trail={item} origin={sortOrder === 'nearest' ? origin : null} />
        </ListCell>
      )}
      ListHeaderComponent={
        <>
          <TrailFilterBar filter={filter} onChange={setFilter} />
          <View style={styles.summary}>
            <SectionHeading title={strings.trailCount(matches.length)} />
            <SortButton
              sortOrder={sortOrder}
              originType={position ? 'position' : 'mapCenter'}
              onChange={setSortOrder}
            />
          </View>
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="hiking"
          title={strings.noMatchesTitle}
          hint={strings.noMatchesHint}
          action={{ label: strings.clearFilters, onPress: () => setFilter(EMPTY_FILTER) }}
        />
      }
      initialNumToRender={8}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
