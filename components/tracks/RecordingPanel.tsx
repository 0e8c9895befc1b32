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
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useRecorderState, useRecordingProblem, useVisibleRecording } from '@/hooks/use-recorder';
import { useIsScreenVisible } from '@/hooks/use-screen-visibility';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { RecordingControls } from './RecordingControls';
import { RecordingProblemNotice } from './RecordingProblemNotice';

const MAX_FONT_SCALE = 1.6;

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
  const problem = useRecordingProblem(recording, nowMs);
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  if (!recording) return null;

  const { distanceM, durationS, gainM, pointCount } = getRecordingTotals(recording, nowMs);
  const isWaiting = pointCount === 0 || problem === 'noFix' || problem === 'locationOff';
  const status = recording.status === 'recording' && isWaiting ? 'waiting' : recording.status;
  const { icon, color } = STATUS_SYMBOLS[status];
  const distance = formatQuantity(distanceM / 1000, 'km', distanceM < 100_000 ? 2 : 1);
  const duration = formatStopwatch(durationS);
  const gain = formatElevation(gainM);
  // A taller panel would cover the position at the centre of the map.
  const isSingleRow = isCompact || isLargeText || (isShortWindow && problem !== null);

  return (
    <Card isFloating style={[styles.card, isSingleRow && styles.compactCard]}>
      {problem && <RecordingProblemNotice problem={problem} isCompact={isSingleRow} />}
      {!isSingleRow && (
        <View style={styles.inset}>
          <StatGrid
            variant={isShortWindow ? 'subtitle' : 'figure'}
            stats={[
              { label: common.distance, value: distance },
              { label: tracks.duration, value: duration },
              { label: tracks.gain, value: gain },
            ]}
          />
        </View>
      )}
      <View style={styles.row}>
        <View style={[styles.summary, styles.inset]}>
          <View aria-live="polite" style={styles.status}>
            <Icon name={icon} color={color} size={18} />
            <ThemedText
              variant="detailStrong"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.summary}
            >
              {tracks.recording.statuses[status]}
            </ThemedText>
          </View>
          {isSingleRow && (
            <View style={styles.figures}>
              {(isCompact ? [distance, duration] : [distance, duration, `↑${gain}`]).map((figure, index) => (
                <ThemedText key={index} variant="detail" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {figure}
                </ThemedText>
              ))}
            </View>
          )}
        </View>
        <RecordingControls isPaused={recording.status === 'paused'} isCompact={isSingleRow} />
      </View>
    </Card>
  );
}

/** The open track's live figures and controls. The compact form is one row without the gain, for navigation. */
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
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
