import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { RecordButton } from '@/components/tracks/RecordButton';
import { MapButton } from '@/components/ui/MapButton';
import { MAP_CONTROL, SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { CameraButton } from './CameraButton';
import { Speedometer } from './Speedometer';

interface NavigationControlsProps {
  isGuiding: boolean;
  /** The distance from the window's top to the controls. */
  controlsY: number;
}

/** Two columns along the edges, or one row in a short window, where columns would cover the hazard banners. */
export function NavigationControls({ isGuiding, controlsY }: NavigationControlsProps): ReactElement {
  const { setLowPower } = useServices().navigator;
  const strings = useStrings().navigation;
  const isRow = useIsShortWindow();
  return (
    <View style={styles.controls}>
      <View style={isRow ? styles.row : [styles.column, styles.reversedColumn]}>
        {isGuiding && <Speedometer />}
        {isGuiding && <CameraButton controlsY={controlsY} />}
      </View>
      <View style={isRow ? styles.row : styles.column}>
        {isGuiding && (
          <MapButton icon="battery-50" label={strings.lowPower} onPress={() => setLowPower(true)} />
        )}
        <RecordButton />
        <EmergencyButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { gap: MAP_CONTROL.gap, pointerEvents: 'box-none' },
  reversedColumn: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, pointerEvents: 'box-none' },
});
