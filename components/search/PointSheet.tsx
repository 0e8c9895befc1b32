import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatDecimalDegrees } from '@/core/geo/format-coordinates';
import type { LatLon } from '@/core/geo/lat-lon';
import { usePackageQuery } from '@/hooks/use-package-query';
import { useCollapsedSheetHeight, useSelectionMarker } from '@/hooks/use-selection-marker';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { PlaceIcon } from './PlaceIcon';
import { PointDetails } from './PointDetails';

function SelectedPointSheet({ point }: { point: LatLon }): ReactElement {
  const { mapController, mapData } = useServices();
  const { search } = useStrings();
  const formatter = useFormatter();
  const collapsedHeight = useCollapsedSheetHeight();
  const { data: nearest } = usePackageQuery(mapData.placeIndex, {
    queryKey: ['nearestPlace', point.lat, point.lon],
    readData: (placeIndex) => placeIndex.findNearestPlace(point),
  });
  useSelectionMarker(point);

  return (
    <Sheet
      title={search.droppedPoint}
      leading={<PlaceIcon category="coordinates" size={40} />}
      collapsedHeight={collapsedHeight}
      onClose={mapController.closeSheet}
    >
      <PointDetails point={point} label={formatDecimalDegrees(point)}>
        {nearest && (
          <ListRow
            title={nearest.place.name}
            subtitle={search.nearestPlace}
            value={formatter.formatDistance(nearest.distanceM)}
            onPress={() => mapController.openSheet({ type: 'place', placeId: nearest.place.id })}
          />
        )}
      </PointDetails>
    </Sheet>
  );
}

export function PointSheet({ point }: { point: LatLon }): ReactElement {
  return <SelectedPointSheet key={formatDecimalDegrees(point)} point={point} />;
}
