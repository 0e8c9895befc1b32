import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { RoadShield } from '@/components/ui/RoadShield';
import { Sheet } from '@/components/ui/Sheet';
import { deduplicateNotices } from '@/core/conditions/road-records';
import { useCurrentNotices, useFeedRows, useIsFeedOutdated, useRoadSegments } from '@/hooks/use-conditions';
import { useServices } from '@/hooks/use-services';
import { useLanguage } from '@/hooks/use-settings';
import { useStrings } from '@/hooks/use-strings';
import { NoticeRow } from './roads/NoticeRow';
import { getStatusAppearance, ROAD_APPEARANCES } from './roads/road-appearance';
import { SourceLine } from './SourceLine';

export function RoadSegmentSheet({ segmentId }: { segmentId: string }): ReactElement {
  const { conditions, mapController } = useServices();
  const strings = useStrings().conditions.roads;
  const language = useLanguage();
  const isOutdated = useIsFeedOutdated('roadReports');
  const reports = useFeedRows('roadReports');
  const isOnSegment = (row: { segmentId: string | null }): boolean => row.segmentId === segmentId;
  const segment = useRoadSegments().find(isOnSegment);
  const notices = deduplicateNotices(useCurrentNotices().filter(isOnSegment));
  const report = reports.find(isOnSegment);
  const roadStatus = useStore(conditions.roadStatuses, (statuses) => statuses?.get(segmentId));
  const { tile, textColor } = roadStatus
    ? getStatusAppearance(roadStatus, isOutdated)
    : ROAD_APPEARANCES.unknown;
  const roadNumber = segment?.roadNumbers[0];
  const statusName = strings.groups[roadStatus?.status ?? 'unknown'];

  function describeReport(): string | null {
    // A closure notice has overridden the report, so its note would contradict the status.
    if (report?.status !== roadStatus?.status) return null;
    if (!report) return reports.length > 0 ? strings.noReport : null;
    return report.note[language] === statusName ? null : report.note[language];
  }

  return (
    <Sheet
      title={report?.name || segment?.name || strings.unnamed}
      leading={
        roadNumber !== undefined && <RoadShield roadNumber={roadNumber} variant="bodyStrong" color="text" />
      }
      onClose={mapController.closeSheet}
    >
      <ListSection>
        <ListRow
          leading={<IconTile {...tile} />}
          title={statusName}
          titleColor={textColor}
          subtitle={describeReport()}
        />
        {report?.isUnploughed && (
          <ListRow leading={<IconTile icon="snowflake" color="grey" />} title={strings.unploughed} />
        )}
        {notices.map((notice) => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
      </ListSection>
      <SourceLine provider="roads" name="roadReports" />
    </Sheet>
  );
}
