import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RoadShield } from '@/components/ui/RoadShield';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING, type ColorName } from '@/constants/theme';
import type { Instruction, Interruption } from '@/hooks/use-instruction';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { ManeuverIcon } from './ManeuverIcon';

const INTERRUPTION_ICONS: Record<Interruption, IconName> = {
  locationOff: 'crosshairs-off',
  waiting: 'crosshairs-question',
  lost: 'satellite-variant',
  offRoute: 'map-marker-question-outline',
};

interface PartProps {
  instruction: Instruction;
  color: ColorName;
}

export function InstructionIcon({ instruction, color, size }: PartProps & { size: number }): ReactElement {
  if (instruction.type === 'maneuver')
    return <ManeuverIcon maneuver={instruction.maneuver} line={instruction.line} size={size} color={color} />;
  return <Icon name={INTERRUPTION_ICONS[instruction.type]} size={size * 0.75} color={color} />;
}

/** The road after a maneuver, or the stop at which it ends. */
export function InstructionTarget({ instruction, color }: PartProps): ReactElement | null {
  const isShortWindow = useIsShortWindow();
  const shieldVariant = useIsLargeText() ? 'captionStrong' : 'bodyStrong';
  if (instruction.type !== 'maneuver') return null;
  const { stopLabel, maneuver } = instruction;
  const roadNumber = stopLabel ? null : maneuver.roadNumber;
  const name = stopLabel ?? maneuver.roadName;
  if (!roadNumber && !name) return null;
  return (
    <View style={styles.target}>
      {roadNumber ? <RoadShield roadNumber={roadNumber} variant={shieldVariant} color={color} /> : null}
      <ThemedText
        variant={isShortWindow ? 'bodyStrong' : 'subtitle'}
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {name}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: 2 },
  name: { flexShrink: 1 },
});
