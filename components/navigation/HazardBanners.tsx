import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HAZARD_ICONS } from '@/components/planner/hazard-icons';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { getWarnedHazards } from '@/core/navigation/guidance';
import { isClosureFor } from '@/core/routing/restrictions';
import type { Hazard } from '@/core/routing/route';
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

  const warning = useGuidance((state) => {
    const hazard = getWarnedHazards(state).find(({ type }) => (type === 'ford') === isFord);
    if (!hazard) return null;
    const { type, name } = hazard;
    const title = formatTitle(type, hazard.distanceFromStartM - state.progressM);
    const isSnowCovered = type === 'impassable' && !isClosureFor(type, state.trip.options.vehicle);
    return { type, name, title, advice: isSnowCovered ? strings.snowAdvice : strings.hazardAdvice[type] };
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
        <ThemedText variant="figure" color={color} maxFontSizeMultiplier={1.3}>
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
