import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HAZARD_ICONS } from '@/components/planner/hazard-icons';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { getWarnedHazards } from '@/core/navigation/guidance';
import { isClosureFor } from '@/core/routing/restrictions';
import type { Hazard, Vehicle } from '@/core/routing/route';
import { useGuidance, useSignalStatus } from '@/hooks/use-navigator';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { BANNER_STYLE } from './banner-style';

const IMMEDIATE_DISTANCE_M = 20;
const APPEARANCES = {
  day: { fill: 'dangerSolid', color: 'onDanger' },
  night: { fill: 'dangerFill', color: 'danger' },
} as const;

function HazardBanner({ isFord }: { isFord: boolean }): ReactElement | null {
  const { colors, name: themeName } = useTheme();
  const strings = useStrings().navigation;
  const { formatDistance } = useFormatter();
  const hasSignal = useSignalStatus() === 'available';

  function formatTitle(type: Hazard['type'], distanceM: number): string {
    if (distanceM < IMMEDIATE_DISTANCE_M) return strings.hazardHere[type];
    // Without fixes the distance would stay constant while the hazard gets nearer.
    return hasSignal ? strings.hazardAtDistance[type](formatDistance(distanceM)) : strings.hazardAhead[type];
  }

  function getAdvice(type: Hazard['type'], distanceM: number, vehicle: Vehicle): string {
    if (type === 'ford') return strings.advice.checkFord;
    if (!isClosureFor(type, vehicle)) return strings.advice.checkSnow;
    // A driver inside a closure can already be on the way out of it.
    return distanceM < IMMEDIATE_DISTANCE_M ? strings.advice.leaveClosure : strings.advice.turnBack;
  }

  const warning = useGuidance((state) => {
    const hazard = getWarnedHazards(state).find(({ type }) => (type === 'ford') === isFord);
    if (!hazard) return null;
    const { type, name } = hazard;
    const distanceM = hazard.distanceFromStartM - state.progressM;
    const advice = getAdvice(type, distanceM, state.trip.options.vehicle);
    return { type, name, title: formatTitle(type, distanceM), advice };
  });
  if (!warning) return null;

  const { fill, color } = APPEARANCES[themeName];
  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, { backgroundColor: colors[fill], borderColor: colors.danger }]}
    >
      <Icon name={HAZARD_ICONS[warning.type]} size={34} color={color} />
      <View style={styles.text}>
        <ThemedText variant="figure" color={color} maxFontSizeMultiplier={1.15}>
          {warning.title}
        </ThemedText>
        <ThemedText variant="detailStrong" color={color} maxFontSizeMultiplier={1.3}>
          {[warning.name, warning.advice].filter(Boolean).join(' · ')}
        </ThemedText>
      </View>
    </View>
  );
}

/** The nearest closure and the nearest ford within 1 km, so that a long closure never hides a ford. */
export function HazardBanners(): ReactElement {
  return (
    <>
      <HazardBanner isFord={false} />
      <HazardBanner isFord />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { ...BANNER_STYLE, borderWidth: 1.5 },
  text: { flex: 1 },
});
