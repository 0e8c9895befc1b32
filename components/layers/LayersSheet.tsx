import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { NightModeRow } from '@/components/settings/SettingRows';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useInstalledPackage } from '@/hooks/use-installed-package';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-settings';
import { useStrings } from '@/hooks/use-strings';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { PoiTypeChips } from './PoiTypeChips';

/** The sheet opens low enough to show the effect of each switch on the map. */
const COLLAPSED_HEIGHT_FRACTION = 0.52;

export function LayersSheet(): ReactElement {
  const { mapController } = useServices();
  const { map, layers } = useStrings();
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const updateSettings = useUpdateSettings();
  const isDetailedInstalled = useInstalledPackage('detailed') !== null;
  const showContours = useSetting('showContours');
  const showRoadConditions = useSetting('showRoadConditions');
  const showWebcams = useSetting('showWebcams');
  const showTerrain3d = useSetting('showTerrain3d');

  return (
    <Sheet
      title={map.layers}
      collapsedHeight={height * COLLAPSED_HEIGHT_FRACTION}
      onClose={mapController.closeSheet}
    >
      <ListSection>
        <NightModeRow />
        <SwitchRow
          title={layers.contours}
          leading={<IconTile icon="terrain" color="brown" />}
          isOn={showContours}
          onChange={(isOn) => updateSettings({ showContours: isOn })}
        />
        <SwitchRow
          title={layers.roadConditions}
          leading={<IconTile icon="road-variant" color="orange" />}
          isOn={showRoadConditions}
          onChange={(isOn) => updateSettings({ showRoadConditions: isOn })}
        />
        <SwitchRow
          title={layers.webcams}
          leading={<IconTile icon="camera" color="blue" />}
          isOn={showWebcams}
          onChange={(isOn) => updateSettings({ showWebcams: isOn })}
        />
        <SwitchRow
          title={layers.terrain3d}
          subtitle={isDetailedInstalled ? null : layers.needsDetailedMap}
          leading={<IconTile icon="video-3d" color="teal" />}
          isOn={showTerrain3d && isDetailedInstalled}
          isDisabled={!isDetailedInstalled}
          onChange={(isOn) => updateSettings({ showTerrain3d: isOn })}
        />
        {!isDetailedInstalled && (
          <ListRow
            title={layers.getDetailedMap}
            titleColor="tint"
            leading={<IconTile icon="download" color="teal" />}
            onPress={() => navigation.navigate('MapStorage')}
          />
        )}
      </ListSection>
      <PoiTypeChips />
      <ListSection>
        <ListRow
          title={layers.legend}
          leading={<IconTile icon="map-legend" color="green" />}
          onPress={() => navigation.navigate('Legend')}
        />
      </ListSection>
    </Sheet>
  );
}
