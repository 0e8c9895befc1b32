import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { ThemedText } from './ThemedText';

interface RoadShieldProps {
  roadNumber: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A road number in a frame, as on Iceland's signposts. */
export function RoadShield({
  roadNumber,
  variant = 'captionStrong',
  color = 'textMuted',
}: RoadShieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.shield, { borderColor: colors[color] }]}>
      <ThemedText variant={variant} color={color}>
        {roadNumber}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  shield: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderWidth: 1.5,
    borderRadius: SPACING.xs,
  },
});
