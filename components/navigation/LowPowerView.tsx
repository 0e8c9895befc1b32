import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { Button } from '@/components/ui/Button';
import { ThemedText } from '@/components/ui/ThemedText';
import { LOW_POWER_THEME, MAP_CONTROL, SPACING } from '@/constants/theme';
import { useInstruction } from '@/hooks/use-instruction';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { ThemeContext } from '@/hooks/use-theme';
import { useSpeedText, useTripFigures } from '@/hooks/use-trip-figures';
import { HazardBanners } from './HazardBanners';
import { InstructionIcon, InstructionTarget } from './InstructionParts';
import { NavigationNotices } from './NavigationNotices';
import { TripProgress } from './TripProgress';

/** Sizes follow the window, not the text size setting, because they are already as large as fits. */
const WINDOW_FRACTIONS = { iconHeight: 0.16, distanceWidth: 0.22, figureWidth: 0.095 };

function getFontStyle(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: Math.round(fontSize * 1.2) };
}

function LargeInstruction(): ReactElement | null {
  const { width, height } = useWindowDimensions();
  const instruction = useInstruction();
  if (!instruction) return null;
  const isManeuver = instruction.type === 'maneuver';
  return (
    <View accessible role="banner" style={styles.instruction}>
      <InstructionIcon
        instruction={instruction}
        size={height * WINDOW_FRACTIONS.iconHeight}
        color={isManeuver ? 'tint' : 'warning'}
      />
      <ThemedText
        variant="display"
        color={isManeuver ? 'text' : 'warning'}
        allowFontScaling={false}
        style={[
          styles.centred,
          isManeuver && getFontStyle(Math.min(width, height) * WINDOW_FRACTIONS.distanceWidth),
        ]}
      >
        {instruction.title}
      </ThemedText>
      <ThemedText variant={isManeuver ? 'figure' : 'body'} style={styles.centred}>
        {instruction.text}
      </ThemedText>
      <InstructionTarget instruction={instruction} color="textMuted" />
    </View>
  );
}

function LargeFigures(): ReactElement | null {
  const strings = useStrings().navigation;
  const { width, height } = useWindowDimensions();
  const figures = useTripFigures();
  const speedText = useSpeedText();
  if (!figures) return null;
  const stats = [
    { label: strings.speedUnit, value: speedText },
    { label: strings.arrivalTime, value: figures.arrivalTime },
    { label: strings.remainingDistance, value: figures.remainingDistance },
  ];
  return (
    <>
      <View style={styles.figures}>
        {stats.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <ThemedText
              variant="display"
              allowFontScaling={false}
              style={getFontStyle(Math.min(width, height) * WINDOW_FRACTIONS.figureWidth)}
            >
              {value}
            </ThemedText>
            <ThemedText variant="detail" color="textMuted" maxFontSizeMultiplier={1.3}>
              {label}
            </ThemedText>
          </View>
        ))}
      </View>
      <TripProgress />
    </>
  );
}

/** Covers the map with true black. */
export function LowPowerView(): ReactElement {
  const services = useServices();
  const strings = useStrings().navigation;
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={LOW_POWER_THEME}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={[StyleSheet.absoluteFill, styles.screen]}>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <HazardBanners />
          <LargeInstruction />
          <NavigationNotices />
          <LargeFigures />
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={strings.showMap}
            variant="outlined"
            onPress={() => services.navigator.setLowPower(false)}
            style={styles.mapButton}
          />
          <Button label={strings.end} variant="outlined" onPress={services.navigator.endNavigation} />
          <EmergencyButton />
        </View>
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: LOW_POWER_THEME.colors.background },
  content: { flexGrow: 1, padding: MAP_CONTROL.inset, gap: SPACING.md },
  instruction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  centred: { textAlign: 'center' },
  figures: { flexDirection: 'row' },
  figure: { flexGrow: 1, alignItems: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: MAP_CONTROL.gap, padding: MAP_CONTROL.inset },
  mapButton: { flex: 1 },
});
