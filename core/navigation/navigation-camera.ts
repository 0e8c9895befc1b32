import type { MapController } from '@/core/map/map-controller';
import { getFollowZoom } from './guidance';
import { selectTrip, type GuidingState, type NavigationState } from './navigation-state';

function isGuidingOnMap(state: NavigationState): state is GuidingState & { isLowPower: false } {
  return state.status === 'guiding' && !state.isLowPower;
}

/** Follows the position heading-up, stops while the low-power view covers the map, and ends north-up. */
export function updateNavigationCamera(
  mapController: MapController,
  previous: NavigationState,
  state: NavigationState,
): void {
  if (isGuidingOnMap(state)) {
    const zoom = getFollowZoom(state);
    if (zoom !== mapController.store.getState().followZoom) mapController.setFollowZoom(zoom);
    if (!isGuidingOnMap(previous)) mapController.setFollowMode('headingUp');
  } else if (selectTrip(previous) && !selectTrip(state)) {
    mapController.moveCamera({ bearingDeg: 0 });
  } else if (state.status === 'arrived') {
    mapController.setFollowMode('headingUp');
  } else if (isGuidingOnMap(previous)) {
    mapController.setFollowMode('off');
  }
}
