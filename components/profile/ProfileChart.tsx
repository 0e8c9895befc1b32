import { clamp } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { getProfileElevationM, type ElevationProfile } from '@/core/elevation/elevation-profile';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { PLOT_HEIGHT, PLOT_MARGIN, ProfilePlot, type ProfileMarker } from './ProfilePlot';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 0.05;
/** A readout that wraps would move the plot during a drag. */
const MAX_READOUT_FONT_SCALE = 1.6;

interface ProfileChartProps {
  profile: ElevationProfile;
  markers?: ProfileMarker[];
  /** Called as the cursor moves. The cursor stays where the finger lifts. */
  onScrub?(distanceFromStartM: number): void;
}

/** An elevation profile with a cursor that a tap, a horizontal drag or a screen reader moves. */
export function ProfileChart({ profile, markers, onScrub }: ProfileChartProps): ReactElement {
  const strings = useStrings().tracks.profile;
  const { formatDistance, formatElevation } = useFormatter();
  const [width, setWidth] = useState(0);
  const [cursor, setCursor] = useState<{ profile: ElevationProfile; fraction: number } | null>(null);
  const cursorFraction = cursor?.profile === profile ? cursor.fraction : null;
  const cursorDistanceM = cursorFraction === null ? null : cursorFraction * profile.distanceM;

  function moveCursor(requestedFraction: number): void {
    const fraction = clamp(requestedFraction, 0, 1);
    setCursor({ profile, fraction });
    onScrub?.(fraction * profile.distanceM);
  }

  function handleTouch({ x }: { x: number }): void {
    moveCursor((x - PLOT_MARGIN.left) / (width - PLOT_MARGIN.left - PLOT_MARGIN.right));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveCursor((cursorFraction ?? 0) + direction * ACCESSIBILITY_STEP);
  }

  // A vertical drag fails the pan, so that the enclosing list or sheet still scrolls.
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-6, 6]).failOffsetY([-12, 12]).runOnJS(true).onUpdate(handleTouch),
    Gesture.Tap().maxDistance(12).runOnJS(true).onEnd(handleTouch),
  );
  const readout =
    cursorDistanceM === null
      ? strings.range(
          formatElevation(Math.min(...profile.elevationsM)),
          formatElevation(Math.max(...profile.elevationsM)),
        )
      : strings.position(
          formatElevation(getProfileElevationM(profile, cursorDistanceM)),
          formatDistance(cursorDistanceM),
        );

  return (
    <View
      accessible
      role="slider"
      aria-label={strings.title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((cursorFraction ?? 0) * 100)}
      aria-valuetext={readout}
      accessibilityHint={profile.isApproximate ? strings.approximate : undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.chart}
    >
      <View style={styles.header}>
        <ThemedText variant="detailStrong">{strings.title}</ThemedText>
        <ThemedText
          variant="detail"
          color={cursorDistanceM === null ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
        >
          {readout}
        </ThemedText>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <ProfilePlot
              profile={profile}
              width={width}
              markers={markers}
              cursorDistanceM={cursorDistanceM}
            />
          )}
        </View>
      </GestureDetector>
      {profile.isApproximate && (
        <ThemedText variant="caption" color="textMuted">
          {strings.approximate}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  plot: { height: PLOT_HEIGHT },
});
