import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { mapInSlices } from '@/core/async/map-in-slices';
import { createRoadOverlay, createWebcamOverlay } from '@/core/conditions/conditions-overlays';
import { getSegmentLines } from '@/core/conditions/road-segments';
import type { HomeOverlay } from '@/core/map/map-controller';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConditionsColors, useFeedRows, useIsFeedOutdated } from '@/hooks/use-conditions';
import { useMapOverlay } from '@/hooks/use-map-overlay';
import { useMapState } from '@/hooks/use-map-state';
import { usePackageQuery } from '@/hooks/use-package-query';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';

/** Draws every segment, or only the selected one with a heavier outline. */
function RoadOverlay({ selectedId }: { selectedId: string | null }): null {
  const { conditions, mapController, mapData } = useServices();
  const { colors } = useTheme();
  const statusColors = useConditionsColors().roadStatus;
  const statuses = useStore(conditions.roadStatuses);
  const isOutdated = useIsFeedOutdated('roadReports');
  const { data: segments } = usePackageQuery(mapData.roadSegments, {
    queryKey: ['roadSegmentLines', selectedId],
    readData: (allSegments) =>
      mapInSlices(
        allSegments.filter(({ segmentId }) => selectedId === null || segmentId === selectedId),
        (segment) => ({ segmentId: segment.segmentId, lines: getSegmentLines(segment) }),
      ),
  });

  const overlay = useMemo((): HomeOverlay | null => {
    if (!segments) return null;
    const outlineColor = selectedId === null ? null : colors.text;
    return {
      ...createRoadOverlay({
        segments,
        statuses,
        isOutdated,
        statusColors,
        casingColor: colors.surface,
        outlineColor,
      }),
      onPress: ({ properties }) =>
        mapController.openSheet({ type: 'roadSegment', segmentId: String(properties?.segmentId) }),
    };
  }, [segments, selectedId, statuses, isOutdated, statusColors, colors, mapController]);
  useMapOverlay(overlay);
  return null;
}

function WebcamOverlay(): null {
  const { colors, tileColors } = useTheme();
  const navigation = useAppNavigation();
  const webcams = useFeedRows('webcams');
  const overlay = useMemo(
    (): HomeOverlay => ({
      ...createWebcamOverlay(webcams, {
        marker: tileColors.indigo,
        symbol: colors.onTile,
        outline: colors.surface,
      }),
      onPress: ({ properties }) => navigation.navigate('Webcam', { webcamId: String(properties?.webcamId) }),
    }),
    [webcams, colors, tileColors, navigation],
  );
  useMapOverlay(overlay);
  return null;
}

/** Road conditions and webcams on the home map. A layer that is switched off reads no data. */
export function ConditionsOverlays(): ReactElement {
  const showRoadConditions = useSetting('showRoadConditions');
  const showWebcams = useSetting('showWebcams');
  const selectedId = useMapState(({ sheet }) => (sheet?.type === 'roadSegment' ? sheet.segmentId : null));
  return (
    <>
      {showRoadConditions && <RoadOverlay selectedId={null} />}
      {selectedId !== null && <RoadOverlay selectedId={selectedId} />}
      {showWebcams && <WebcamOverlay />}
    </>
  );
}
