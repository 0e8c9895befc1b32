import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { WEATHER_VARIABLES, type WeatherVariable } from '@/core/conditions/weather-records';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

const ICONS: Record<WeatherVariable, IconName> = {
  precip: 'water-outline',
  wind: 'weather-windy',
  temp: 'thermometer',
  cloud: 'cloud-outline',
};

interface VariablePickerProps {
  value: WeatherVariable;
  onChange(variable: WeatherVariable): void;
}

export function VariablePicker({ value, onChange }: VariablePickerProps): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings().conditions.weatherMap;
  return (
    <View role="radiogroup" aria-label={strings.layer} style={styles.picker}>
      {WEATHER_VARIABLES.map((variable) => {
        const isSelected = variable === value;
        const color = isSelected ? 'tint' : 'textMuted';
        return (
          <Touchable
            key={variable}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(variable)}
            style={[styles.option, { borderColor: isSelected ? colors.tint : colors.background }]}
          >
            <Icon name={ICONS[variable]} size={22} color={color} />
            <ThemedText variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
              {strings.variables[variable]}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.lg },
  option: {
    flexGrow: 1,
    minWidth: '20%',
    paddingHorizontal: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
  },
});
