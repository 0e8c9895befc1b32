import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { NO_PADDING } from '@/core/map/camera';
import { useServices } from './use-services';

/** While the caller is mounted, the camera follows with the position `markerY` points from the window's top. */
export function useFollowPadding(markerY: number): void {
  const { mapController } = useServices();
  const { height } = useWindowDimensions();
  useEffect(() => {
    // The camera's centre is the centre of the padded area.
    const offset = Math.round(2 * markerY - height);
    mapController.setFollowPadding({ ...NO_PADDING, top: Math.max(0, offset), bottom: Math.max(0, -offset) });
    return () => mapController.setFollowPadding(NO_PADDING);
  }, [mapController, markerY, height]);
}
