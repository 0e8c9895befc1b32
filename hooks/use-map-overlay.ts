import { useEffect } from 'react';
import type { HomeOverlay } from '@/core/map/map-controller';
import { useServices } from './use-services';

/** Draws `overlay` on the home map while the caller is mounted. Pass a memoized value. */
export function useMapOverlay(overlay: HomeOverlay | null): void {
  const { mapController } = useServices();
  const overlayId = overlay?.id;

  useEffect(() => {
    if (overlay) mapController.setOverlay(overlay);
  }, [mapController, overlay]);

  useEffect(() => {
    if (overlayId !== undefined) return () => mapController.removeOverlay(overlayId);
  }, [mapController, overlayId]);
}
