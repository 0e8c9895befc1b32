import { useEffect, type ReactElement } from 'react';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { ALWAYS_LABELLED_TYPES } from '@/core/map-style/tile-schema';
import { usePackageQuery } from '@/hooks/use-package-query';
import { useCollapsedSheetHeight, useSelectionMarker } from '@/hooks/use-selection-marker';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { describePlace, getPlaceTitle } from './place-text';
import { PlaceIcon } from './PlaceIcon';
import { PointDetails } from './PointDetails';
import { TrailPointDetails } from './TrailPointDetails';

function SelectedPlaceSheet({ placeId }: { placeId: string }): ReactElement {
  const { mapController, mapData, packages } = useServices();
  const strings = useStrings();
  const { common, search } = strings;
  const formatter = useFormatter();
  const collapsedHeight = useCollapsedSheetHeight();
  const {
    data: place,
    isPending,
    isError,
    refetch,
  } = usePackageQuery(mapData.placeIndex, {
    queryKey: ['place', placeId],
    readData: (placeIndex) => placeIndex.getPlace(placeId),
  });
  const title = place ? getPlaceTitle(place, strings) : search.categories.place;
  const point = place && { lat: place.lat, lon: place.lon };
  const trailId = place?.trailId;
  // The pin hides the place's map label and shows the name itself, except where the map never hides a label.
  const markerLabel = place && !ALWAYS_LABELLED_TYPES.includes(place.type) ? place.name : '';
  useSelectionMarker(place ?? null, markerLabel);

  // After a map update, `placeId` identifies another place.
  useEffect(
    () =>
      packages.installed.subscribe((installed, previous) => {
        if (installed.base?.entry.version !== previous.base?.entry.version) mapController.closeSheet();
      }),
    [packages, mapController],
  );

  return (
    <Sheet
      title={title}
      subtitle={place && describePlace(place, strings, formatter)}
      leading={<PlaceIcon category={place?.category ?? 'place'} size={40} />}
      collapsedHeight={collapsedHeight}
      onClose={mapController.closeSheet}
    >
      {isPending && <LoadingState />}
      {isError && (
        <Notice
          tone="warning"
          title={search.placeFailedTitle}
          message={search.failedHint}
          action={{ label: common.retry, onPress: () => void refetch() }}
        />
      )}
      {place === null && <Notice message={search.missingPlace} />}
      {point &&
        (trailId ? (
          <TrailPointDetails trailId={trailId} point={point} label={title} />
        ) : (
          <PointDetails point={point} label={title} />
        ))}
    </Sheet>
  );
}

export function PlaceSheet({ placeId }: { placeId: string }): ReactElement {
  return <SelectedPlaceSheet key={placeId} placeId={placeId} />;
}
