import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { useInstruction } from '@/hooks/use-instruction';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { BANNER_STYLE } from './banner-style';
import { InstructionIcon, InstructionTarget } from './InstructionParts';
import { ManeuverIcon } from './ManeuverIcon';

/** The banner is large and always in view, so at night it is darker than a filled button. */
const APPEARANCES = {
  day: { fill: 'tintSolid', color: 'onTint' },
  night: { fill: 'tintFill', color: 'text' },
  interrupted: { fill: 'warningFill', color: 'warning' },
} as const;

export function TurnBanner(): ReactElement | null {
  const { colors, name: themeName } = useTheme();
  const strings = useStrings().navigation;
  const instruction = useInstruction();
  const isShortWindow = useIsShortWindow();
  if (!instruction) return null;

  const isManeuver = instruction.type === 'maneuver';
  const { fill, color } = APPEARANCES[isManeuver ? themeName : 'interrupted'];
  return (
    <View accessible role="banner" style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <InstructionIcon instruction={instruction} size={isShortWindow ? 48 : 60} color={color} />
      <View style={styles.flexible}>
        <View style={styles.row}>
          <ThemedText variant={isManeuver ? 'title' : 'figure'} color={color} style={styles.flexible}>
            {instruction.title}
          </ThemedText>
          {isManeuver && instruction.followingManeuver && (
            <>
              <ThemedText variant="detailStrong" color={color} maxFontSizeMultiplier={1.3}>
                {strings.then}
              </ThemedText>
              <View role="img" aria-label={strings.maneuvers[instruction.followingManeuver.type]}>
                <ManeuverIcon
                  maneuver={instruction.followingManeuver}
                  line={instruction.line}
                  size={26}
                  color={color}
                />
              </View>
            </>
          )}
        </View>
        <ThemedText color={color} maxFontSizeMultiplier={1.3}>
          {instruction.text}
        </ThemedText>
        <InstructionTarget instruction={instruction} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...BANNER_STYLE, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  flexible: { flex: 1 },
});
