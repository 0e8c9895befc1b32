import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** Keeps the segments in one row. Tabs stand in a fixed header, which must leave room for the content. */
const MAX_FONT_SCALES = { radio: 1.6, tab: 1.2 };

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** `tab` when the control switches between views. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectionProps =
          role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            role={role}
            {...selectionProps}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.tintSolid }]}>
              <ThemedText
                variant="detailStrong"
                color={isSelected ? 'onTint' : 'text'}
                maxFontSizeMultiplier={MAX_FONT_SCALES[role]}
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.md, paddingHorizontal: SPACING.xs },
  target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
});
