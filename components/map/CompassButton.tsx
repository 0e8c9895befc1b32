import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { MapButton } from '@/components/ui/MapButton';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

export function CompassButton(): ReactElement {
  const { mapController } = useServices();
  const { colors } = useTheme();
  const { map } = useStrings();
  const bearingDeg = useStore(mapController.frameCamera, (camera) => Math.round(camera?.bearingDeg ?? 0));

  function resetBearing(): void {
    if (mapController.store.getState().followMode === 'off') mapController.moveCamera({ bearingDeg: 0 });
    else mapController.setFollowMode('follow');
  }

  const needle = (
    <View style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
      <Svg width={32} height={32} viewBox="0 0 32 32">
        <Path d="M16 1 22.5 14 16 11.4 9.5 14Z" fill={colors.tint} />
        <Path
          d="M12 28.5V18l8 10.5V18"
          fill="none"
          stroke={colors.text}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
  return <MapButton icon={needle} label={map.compass} onPress={resetBearing} />;
}
