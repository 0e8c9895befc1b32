import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useStrings } from '@/hooks/use-strings';
import { TimeSlider, type TimeSliderProps } from './TimeSlider';

const FRAME_DURATION_MS = 350;

/** The selected time with its slider, buttons for single steps, and playback. */
export function TimeControls({ timesMs, selectedIndex, onSelect }: TimeSliderProps): ReactElement {
  const strings = useStrings().conditions.weatherMap;
  const { formatDay } = useConditionsFormatter();
  const isFocused = useIsFocused();
  const [isPlaybackOn, setIsPlaybackOn] = useState(false);
  const isAtEnd = selectedIndex === timesMs.length - 1;
  const isPlaying = isPlaybackOn && isFocused && !isAtEnd;
  const showNextFrame = useEffectEvent(() => onSelect(selectedIndex + 1));

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(showNextFrame, FRAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, selectedIndex]);

  function selectManually(index: number): void {
    setIsPlaybackOn(false);
    onSelect(index);
  }

  function togglePlayback(): void {
    if (isAtEnd) onSelect(0);
    setIsPlaybackOn(!isPlaying);
  }

  return (
    <View style={styles.controls}>
      <View style={styles.buttons}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          color="tint"
          label={isPlaying ? strings.pause : strings.play}
          onPress={togglePlayback}
        />
        <ThemedText variant="bodyStrong" maxFontSizeMultiplier={1.2} style={styles.time}>
          {formatDay(timesMs[selectedIndex]!, 'dayTime')}
        </ThemedText>
        <IconButton
          icon="chevron-left"
          label={strings.earlier}
          isDisabled={selectedIndex === 0}
          onPress={() => selectManually(selectedIndex - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={strings.later}
          isDisabled={isAtEnd}
          onPress={() => selectManually(selectedIndex + 1)}
        />
      </View>
      <TimeSlider timesMs={timesMs} selectedIndex={selectedIndex} onSelect={selectManually} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
});
