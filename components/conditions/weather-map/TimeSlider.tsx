import { clamp } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ThemedText } from '@/components/ui/ThemedText';
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADIUS } from '@/constants/theme';
import { getDayStartMs } from '@/core/conditions/forecast-days';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 6;
const TRACK_TOP = 12;
/** A drag that starts at the edge of the screen is Android's back gesture. */
const EDGE_MARGIN = 16;
const MIN_LABEL_WIDTHS = { weekday: 29, weekdayInitial: 12 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface TimeSliderProps {
  /** Spaced evenly on the track, which gives the hourly steps of the first days the most room. */
  timesMs: number[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function TimeSlider({ timesMs, selectedIndex, onSelect }: TimeSliderProps): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings().conditions.weatherMap;
  const { formatDay } = useConditionsFormatter();
  const [width, setWidth] = useState(THUMB_SIZE);
  const lastIndex = timesMs.length - 1;
  const stepWidth = (width - THUMB_SIZE) / Math.max(1, lastIndex);
  const dayStartsMs = timesMs.map(getDayStartMs);
  const days = [...new Set(dayStartsMs)].map((startMs) => {
    const startIndex = dayStartsMs.indexOf(startMs);
    const endIndex = Math.min(lastIndex, dayStartsMs.lastIndexOf(startMs) + 1);
    return { startMs, left: startIndex * stepWidth, width: (endIndex - startIndex) * stepWidth };
  });

  function selectIndex(index: number): void {
    onSelect(clamp(index, 0, lastIndex));
  }

  function handleTouch({ x }: { x: number }): void {
    selectIndex(Math.round((x - THUMB_SIZE / 2) / stepWidth));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-2, 2]).runOnJS(true).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onEnd(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={strings.time}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={formatDay(timesMs[selectedIndex]!, 'dayTime')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(Math.max(THUMB_SIZE, nativeEvent.layout.width))}
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: colors.fill }]}>
          <View
            style={[styles.elapsed, { width: selectedIndex * stepWidth, backgroundColor: colors.tint }]}
          />
        </View>
        <View style={styles.days}>
          {days.map(({ startMs, ...frame }) => (
            <View key={startMs} style={[styles.day, frame, { borderColor: colors.border }]}>
              {frame.width >= MIN_LABEL_WIDTHS.weekdayInitial && (
                <ThemedText variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
                  {formatDay(startMs, frame.width >= MIN_LABEL_WIDTHS.weekday ? 'weekday' : 'weekdayInitial')}
                </ThemedText>
              )}
            </View>
          ))}
        </View>
        <View
          style={[
            styles.thumb,
            { left: selectedIndex * stepWidth, backgroundColor: colors.tint, borderColor: colors.surface },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    marginHorizontal: EDGE_MARGIN,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: THUMB_SIZE / 2,
    paddingTop: TRACK_TOP,
    gap: 8,
  },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.pill },
  elapsed: { height: TRACK_HEIGHT, borderRadius: RADIUS.pill },
  days: { height: 17 },
  day: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1, paddingLeft: 1.5 },
  thumb: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    top: TRACK_TOP - (THUMB_SIZE - TRACK_HEIGHT) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
});
