import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { VEHICLES } from '@/core/routing/route';
import { usePlannerState } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { VEHICLE_ICONS } from './vehicle-icons';

/** Wraps instead of scrolling, so that every vehicle is visible. */
export function VehiclePicker(): ReactElement {
  const { planner } = useServices();
  const { colors } = useTheme();
  const strings = useStrings().planner;
  const selectedVehicle = usePlannerState((state) => state.options.vehicle);

  return (
    <View role="radiogroup" aria-label={strings.vehicle} style={styles.grid}>
      {VEHICLES.map((vehicle) => {
        const isSelected = vehicle === selectedVehicle;
        const color = isSelected ? 'onTint' : 'text';
        return (
          <Touchable
            key={vehicle}
            role="radio"
            aria-checked={isSelected}
            onPress={() => planner.updateOptions({ vehicle })}
            style={[styles.tile, isSelected && { backgroundColor: colors.tintSolid }]}
          >
            <Icon name={VEHICLE_ICONS[vehicle]} size={26} color={color} />
            <ThemedText variant="captionStrong" color={color}>
              {strings.vehicles[vehicle]}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    alignItems: 'center',
    paddingVertical: 5,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
});
