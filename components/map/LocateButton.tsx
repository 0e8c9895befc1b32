import { useState, type ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { MapButton } from '@/components/ui/MapButton';
import { DEFAULT_FOLLOW_ZOOM, type FollowMode } from '@/core/map/map-controller';
import { usePermission } from '@/hooks/use-location';
import { useMapState } from '@/hooks/use-map-state';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useToast } from '@/hooks/use-toast';
import { LocationOffDialog } from './LocationOffDialog';

const ICONS: Record<FollowMode, IconName> = {
  off: 'crosshairs',
  follow: 'crosshairs-gps',
  headingUp: 'navigation',
};

/** Steps through follow, heading-up and off. */
export function LocateButton(): ReactElement {
  const { mapController, location } = useServices();
  const { map } = useStrings();
  const showToast = useToast();
  const followMode = useMapState((state) => state.followMode);
  const isDenied = usePermission('foregroundLocation') === 'denied';
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function startFollowing(): void {
    mapController.setFollowZoom(
      Math.max(DEFAULT_FOLLOW_ZOOM, mapController.store.getState().camera?.zoom ?? 0),
    );
    mapController.setFollowMode('follow');
    if (!location.store.getState().fix) showToast(map.waitingForFix);
  }

  async function advanceFollowMode(): Promise<void> {
    if ((await location.requestPermission('foregroundLocation')) !== 'granted') setIsDialogOpen(true);
    else if (followMode === 'off') startFollowing();
    else if (followMode === 'follow') mapController.setFollowMode('headingUp');
    else mapController.moveCamera({ bearingDeg: 0 });
  }

  return (
    <>
      <MapButton
        icon={isDenied ? 'crosshairs-off' : ICONS[followMode]}
        label={map.locate[followMode]}
        isActive={followMode !== 'off'}
        onPress={advanceFollowMode}
      />
      {isDialogOpen && <LocationOffDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
