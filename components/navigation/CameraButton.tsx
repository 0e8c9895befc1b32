import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { MapButton } from '@/components/ui/MapButton';
import { getViewBounds } from '@/core/map/camera';
import { getRemainingGeometry } from '@/core/navigation/trip';
import { useMapState } from '@/hooks/use-map-state';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

/** The banner above and the panel below each cover about this fraction of the window. */
const COVERED_WINDOW_FRACTION = 0.27;

/** Shows the rest of the route while the camera follows the position, and re-centres when it does not. */
export function CameraButton(): ReactElement {
  const services = useServices();
  const { mapController } = services;
  const strings = useStrings().navigation;
  const { height } = useWindowDimensions();
  const isFollowing = useMapState((state) => state.followMode !== 'off');

  function showOverview(): void {
    const state = services.navigator.store.getState();
    if (state.status !== 'guiding') return;
    const coveredHeight = Math.round(height * COVERED_WINDOW_FRACTION);
    mapController.moveCamera({
      bounds: getViewBounds([getRemainingGeometry(state.trip, state.progressM)]),
      padding: { top: coveredHeight, right: 40, bottom: coveredHeight, left: 40 },
    });
  }

  if (isFollowing)
    return <MapButton icon="fit-to-screen-outline" label={strings.overview} onPress={showOverview} />;
  return (
    <MapButton
      icon={<Icon name="navigation" color="onTint" />}
      label={strings.recentre}
      backgroundColor="tintSolid"
      onPress={() => mapController.setFollowMode('headingUp')}
    />
  );
}
