import type { ReactElement } from 'react';
import { LinePreview } from '@/components/profile/LinePreview';
import { SavedItemPlaceholder } from '@/components/tracks/SavedItemPlaceholder';
import { SavedItemScreen } from '@/components/tracks/SavedItemScreen';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { StatGrid } from '@/components/ui/StatGrid';
import { getAverageSpeedKmh } from '@/core/tracks/track';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useTrackDetail } from '@/hooks/use-saved-items';
import { useFormatter, useStrings } from '@/hooks/use-strings';

export function TrackDetailScreen({ route }: ScreenProps<'TrackDetail'>): ReactElement {
  const { common, tracks } = useStrings();
  const formatter = useFormatter();
  const query = useTrackDetail(route.params.trackId);
  const track = query.data;
  if (!track) return <SavedItemPlaceholder type="track" query={query} />;

  const { id, name, distanceM, segments, profile } = track;
  return (
    <SavedItemScreen item={{ type: 'track', id, name, distanceM, segments }}>
      <LinePreview name={name} segments={segments} distanceM={distanceM} profile={profile}>
        <StatGrid
          stats={[
            { label: common.distance, value: formatter.formatDistance(distanceM) },
            { label: tracks.duration, value: formatter.formatDuration(track.durationS) },
            { label: common.ascent, value: formatter.formatElevation(profile && profile.ascentM) },
          ]}
        />
      </LinePreview>
      <ListSection title={tracks.details}>
        <ListRow title={tracks.started} value={formatter.formatDateTime(track.startedAtMs)} />
        <ListRow title={tracks.ended} value={formatter.formatDateTime(track.endedAtMs)} />
        <ListRow title={common.descent} value={formatter.formatElevation(profile && profile.descentM)} />
        <ListRow
          title={tracks.averageSpeed}
          value={formatter.formatQuantity(getAverageSpeedKmh(track), tracks.speedUnit, 1)}
        />
        <ListRow title={tracks.pointCount} value={formatter.formatNumber(track.pointCount)} />
      </ListSection>
    </SavedItemScreen>
  );
}
