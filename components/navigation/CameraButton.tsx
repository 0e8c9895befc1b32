import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { MapButton } from '@/components/ui/MapButton';
import { getViewBounds } from '@/core/map/camera';
import { getRemainingGeometry } from '@/core/navigation/trip';
import { useMapState } from '@/hooks/use-map-state';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

/** The turn banner covers at most this fraction of the map above the controls. */
const BANNER_FRACTION = 0.5;
const SIDE_PADDING = 40;
const MARKER_RADIUS = 20;

/** Shows the rest of the route while the camera follows the position, and re-centres when it does not. */
export function CameraButton({ controlsY }: { controlsY: number }): ReactElement {
  const services = useServices();
  const { mapController } = services;
  const strings = useStrings().navigation;
  const { height } = useWindowDimensions();
  const isFollowing = useMapState((state) => state.followMode !== 'off');

  function showOverview(): void {
    const state = services.navigator.store.getState();
    if (state.status !== 'guiding') return;
    mapController.moveCamera({
      bounds: getViewBounds([getRemainingGeometry(state.trip, state.progressM)]),
      padding: {
        top: Math.round(controlsY * BANNER_FRACTION),
        right: SIDE_PADDING,
        bottom: Math.round(height - controlsY) + MARKER_RADIUS,
        left: SIDE_PADDING,
      },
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
