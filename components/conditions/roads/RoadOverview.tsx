import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { createOverviewPaths, OVERVIEW_SIZE } from '@/core/conditions/road-overview';
import { ROAD_STATUS_ORDER } from '@/core/conditions/road-records';
import { ICELAND_BOUNDS } from '@/core/geo/lat-lon';
import { useShowMap } from '@/hooks/use-app-navigation';
import { useConditionsColors } from '@/hooks/use-conditions';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { usePackageQuery } from '@/hooks/use-package-query';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useUpdateSettings } from '@/hooks/use-update-settings';

const DRAWING_HEIGHT = 184;
const PAINT_ORDER = [...ROAD_STATUS_ORDER].reverse();

/** A thumbnail of the whole road network. A press shows it on the map. */
export function RoadOverview({ isOutdated }: { isOutdated: boolean }): ReactElement | null {
  const { conditions, mapData, mapController } = useServices();
  const strings = useStrings();
  const colors = useConditionsColors().roadStatus;
  const isLargeText = useIsLargeText();
  const showMap = useShowMap();
  const updateSettings = useUpdateSettings();
  const statuses = useStore(conditions.roadStatuses);
  const { data: overviewPaths, isPending } = usePackageQuery(mapData.roadSegments, {
    queryKey: ['roadOverview'],
    readData: createOverviewPaths,
  });
  const statusPaths = useMemo(
    () =>
      PAINT_ORDER.map((status) => ({
        status,
        path: (overviewPaths ?? [])
          .filter(({ segmentId }) => (statuses?.get(segmentId)?.status ?? 'unknown') === status)
          .map(({ path }) => path)
          .join(''),
      })).filter(({ path }) => path !== ''),
    [overviewPaths, statuses],
  );

  function showOverlay(): void {
    updateSettings({ showRoadConditions: true });
    mapController.closeSheet();
    mapController.moveCamera({ bounds: ICELAND_BOUNDS });
    showMap();
  }

  if (!overviewPaths && !isPending) return null;
  return (
    <Touchable accessibilityHint={strings.conditions.roads.showOverview} onPress={showOverlay}>
      <Card style={styles.card}>
        <Svg
          aria-hidden
          width="100%"
          height={DRAWING_HEIGHT}
          viewBox={`0 0 ${OVERVIEW_SIZE.x} ${OVERVIEW_SIZE.y}`}
        >
          {statusPaths.map(({ status, path }) => (
            <Path
              key={status}
              d={path}
              fill="none"
              stroke={colors[isOutdated ? 'unknown' : status]}
              strokeWidth={5.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        <View style={[styles.action, !isLargeText && styles.cornerAction]}>
          <ThemedText variant="captionStrong" color="tint">
            {strings.common.showOnMap}
          </ThemedText>
          <Icon name="chevron-right" size={18} color="tint" />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, gap: 0 },
  action: { alignSelf: 'flex-end', flexDirection: 'row', alignItems: 'center' },
  cornerAction: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
