import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getSegmentLines, type RoadSegment } from '@/core/conditions/road-segments';
import type { LatLon } from '@/core/geo/lat-lon';
import { getViewBounds } from '@/core/map/camera';
import { useShowMap } from './use-app-navigation';
import { useServices } from './use-services';

const POINT_ZOOM = 11;
/** The space of the search bar, the map buttons and a typical sheet. */
const PADDING = { top: 104, right: 72, bottom: 300, left: 40 };

interface MapTarget {
  segment?: RoadSegment | null;
  point: LatLon | null;
}

/** Returns a function that moves the map to the point, or else to the whole segment, and opens a sheet for it. */
export function useShowConditionOnMap(): (target: MapTarget) => void {
  const { mapController } = useServices();
  const insets = useSafeAreaInsets();
  const showMap = useShowMap();

  return ({ segment, point: target }) => {
    const point = target && { lat: target.lat, lon: target.lon };
    const padding = { ...PADDING, top: insets.top + PADDING.top };
    if (point) mapController.moveCamera({ center: point, zoom: POINT_ZOOM, padding });
    else if (segment) mapController.moveCamera({ bounds: getViewBounds(getSegmentLines(segment)), padding });

    if (segment) mapController.openSheet({ type: 'roadSegment', segmentId: segment.segmentId });
    else if (point) mapController.openSheet({ type: 'point', point });
    showMap();
  };
}
