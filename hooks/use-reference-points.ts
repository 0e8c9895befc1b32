import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ICELAND_CENTER, type LatLon } from '@/core/geo/lat-lon';
import { useServices } from './use-services';

interface ReferencePoints {
  mapCenter: LatLon;
  position: LatLon | null;
}

/** The points that lists are sorted from, as they were when the screen gained focus, so rows do not move. */
export function useReferencePoints(): ReferencePoints {
  const { mapController, location } = useServices();
  const readPoints = useCallback(
    () => ({
      mapCenter: mapController.store.getState().camera?.center ?? ICELAND_CENTER,
      position: location.store.getState().fix,
    }),
    [mapController, location],
  );
  const [points, setPoints] = useState(readPoints);
  useFocusEffect(useCallback(() => setPoints(readPoints()), [readPoints]));
  return points;
}
