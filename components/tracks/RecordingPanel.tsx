import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatGrid } from '@/components/ui/StatGrid';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { getRecordingTotals } from '@/core/tracks/recording';
import { formatStopwatch } from '@/core/tracks/stopwatch';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useVisibleRecording, useRecorderState } from '@/hooks/use-recorder';
import { useIsScreenVisible } from '@/hooks/use-screen-visibility';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { RecordingControls } from './RecordingControls';
import { RecordingNotices } from './RecordingNotices';

const STATUS_SYMBOLS = {
  recording: { icon: 'record-circle', color: 'success' },
  waiting: { icon: 'crosshairs-question', color: 'warning' },
  paused: { icon: 'pause-circle', color: 'warning' },
} as const;

function OpenRecordingPanel({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { common, tracks } = useStrings();
  const { formatQuantity, formatElevation } = useFormatter();
  const recording = useVisibleRecording((openTrack) => openTrack);
  const nowMs = useCurrentTime(useIsScreenVisible() ? 1000 : 60_000);
  if (!recording) return null;

  const { distanceM, durationS, gainM, pointCount } = getRecordingTotals(recording, nowMs);
  const status = recording.status === 'recording' && pointCount === 0 ? 'waiting' : recording.status;
  const { icon, color } = STATUS_SYMBOLS[status];
  const stats = [
    { label: common.distance, value: formatQuantity(distanceM / 1000, 'km', distanceM < 100_000 ? 2 : 1) },
    { label: tracks.duration, value: formatStopwatch(durationS) },
    { label: tracks.gain, value: formatElevation(gainM) },
  ];

  return (
    <Card isFloating style={[styles.card, isCompact && styles.compactCard]}>
      <RecordingNotices recording={recording} nowMs={nowMs} isCompact={isCompact} />
      {!isCompact && (
        <View style={styles.inset}>
          <StatGrid variant="figure" stats={stats} />
        </View>
      )}
      <View style={styles.row}>
        <View style={[styles.summary, styles.inset]}>
          <View aria-live="polite" style={styles.status}>
            <Icon name={icon} color={color} size={18} />
            <ThemedText variant="detailStrong" color={color} style={styles.summary}>
              {tracks.recording.statuses[status]}
            </ThemedText>
          </View>
          {isCompact && (
            <ThemedText variant="detail">
              {stats
                .slice(0, 2)
                .map(({ value }) => value)
                .join(' · ')}
            </ThemedText>
          )}
        </View>
        <RecordingControls isPaused={recording.status === 'paused'} isCompact={isCompact} />
      </View>
    </Card>
  );
}

/** The open track's live figures and controls. The compact form is one row, for navigation. */
export function RecordingPanel({ isCompact = false }: { isCompact?: boolean }): ReactElement | null {
  const isOpen = useRecorderState((state) => state.recording !== null);
  return isOpen ? <OpenRecordingPanel isCompact={isCompact} /> : null;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  compactCard: { padding: SPACING.sm },
  inset: { paddingLeft: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { flex: 1 },
});
