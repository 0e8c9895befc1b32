import { useState, type ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { MapButton } from '@/components/ui/MapButton';
import { canReceiveFixes } from '@/core/location/location-permission';
import type { FollowMode } from '@/core/map/map-controller';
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
  const permission = usePermission('foregroundLocation');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function startFollowing(): void {
    mapController.startFollowing();
    if (!location.store.getState().fix) showToast(map.waitingForFix);
  }

  async function advanceFollowMode(): Promise<void> {
    const isAllowed =
      canReceiveFixes(permission) || canReceiveFixes(await location.requestPermission('foregroundLocation'));
    if (!isAllowed) setIsDialogOpen(true);
    else if (followMode === 'off') startFollowing();
    else if (followMode === 'follow') mapController.setFollowMode('headingUp');
    else mapController.moveCamera({ bearingDeg: 0 });
  }

  return (
    <>
      <MapButton
        icon={permission === 'denied' ? 'crosshairs-off' : ICONS[followMode]}
        label={map.locate[followMode]}
        isActive={followMode !== 'off'}
        onPress={advanceFollowMode}
      />
      {isDialogOpen && <LocationOffDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
