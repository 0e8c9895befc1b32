import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { FeedLabel } from '@/components/conditions/FeedLabel';
import { FeedSection } from '@/components/conditions/FeedSection';
import { NoDataState } from '@/components/conditions/NoDataState';
import { ProviderCredit } from '@/components/conditions/ProviderCredit';
import { SourceLine } from '@/components/conditions/SourceLine';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell, SectionHeading } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import {
  createRoadListItems,
  EMPTY_ROAD_FILTER,
  filterRoadListItems,
  groupRoadListItems,
} from '@/core/conditions/road-list';
import {
  useCurrentNotices,
  useFeedRows,
  useFeedSnapshot,
  useIsFeedOutdated,
  useRoadSegments,
} from '@/hooks/use-conditions';
import { useStrings } from '@/hooks/use-strings';
import { RoadFilterBar } from './RoadFilterBar';
import { RoadOverview } from './RoadOverview';
import { RoadRow } from './RoadRow';

export function RoadsTab(): ReactElement {
  const strings = useStrings().conditions.roads;
  const reports = useFeedRows('roadReports');
  const notices = useCurrentNotices();
  const hasNoticeData = useFeedSnapshot('roadNotices') !== null;
  const segments = useRoadSegments();
  const isOutdated = { report: useIsFeedOutdated('roadReports'), notice: useIsFeedOutdated('roadNotices') };
  const [filter, setFilter] = useState(EMPTY_ROAD_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const items = useMemo(() => createRoadListItems(reports, notices, segments), [reports, notices, segments]);
  const sections = useMemo(
    () => groupRoadListItems(filterRoadListItems(items, appliedFilter)),
    [items, appliedFilter],
  );
  const isFiltered = filter.query !== '' || filter.isFRoadsOnly || filter.group !== null;

  if (items.length === 0) return <NoDataState name="roadReports" />;
  return (
    <SectionList
      sections={sections.filter(({ group }) => appliedFilter.group === null || group === appliedFilter.group)}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <SourceLine provider="roads" name="roadReports" />
          {isOutdated.report && <Notice tone="warning" message={strings.outdated} />}
          <RoadFilterBar filter={filter} sections={sections} onChange={setFilter} />
          {!isFiltered && <RoadOverview isOutdated={isOutdated.report} />}
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeading title={`${strings.groups[section.group]} · ${section.data.length}`} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ListCell isFirst={index === 0} isLast={index === section.data.length - 1}>
          <RoadRow item={item} isOutdated={isOutdated[item.type]} />
        </ListCell>
      )}
      renderSectionFooter={({ section }) =>
        section.group === 'notices' ? (
          <View style={styles.sectionFooter}>
            <FeedLabel name="roadNotices" />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="road-variant"
          title={strings.noMatch}
          hint={strings.noMatchHint}
          action={{ label: strings.showAll, onPress: () => setFilter(EMPTY_ROAD_FILTER) }}
        />
      }
      ListFooterComponent={
        <>
          {!hasNoticeData && <FeedSection title={strings.groups.notices} name="roadNotices" />}
          <ProviderCredit provider="roads" name="roadReports" />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.sm },
  sectionHeader: { paddingTop: SPACING.sm },
  sectionFooter: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
