import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { PLACE_SYMBOLS } from '@/constants/place-symbols';
import { formatPositionText } from '@/core/geo/format-coordinates';
import { getBearingDeg, getCompassPoint, getDistanceM } from '@/core/geo/measure';
import type { Fix } from '@/core/location/fix';
import type { Place } from '@/core/places/place';
import { useCopyText } from '@/hooks/use-copy-text';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { usePackageQuery } from '@/hooks/use-package-query';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { formatAccuracy, PositionCard } from './PositionCard';

const AT_PLACE_RADIUS_M = 30;

export function PositionReport({ fix }: { fix: Fix }): ReactElement {
  const { mapData } = useServices();
  const { common, emergency } = useStrings();
  const formatter = useFormatter();
  const copyText = useCopyText();
  const isLargeText = useIsLargeText();
  const { data: nearest } = usePackageQuery(mapData.placeIndex, {
    queryKey: ['nearestProminentPlace', fix.lat.toFixed(3), fix.lon.toFixed(3)],
    readData: (placeIndex) => placeIndex.findNearestPlace(fix, { isProminentOnly: true }),
    placeholderData: keepPreviousData,
  });
  const place = nearest?.place;

  function describeOffset(origin: Place): string {
    const distanceM = getDistanceM(origin, fix);
    if (distanceM < AT_PLACE_RADIUS_M) return emergency.atPlace;
    return emergency.offsetFromPlace(
      formatter.formatDistance(distanceM),
      getCompassPoint(getBearingDeg(origin, fix)),
    );
  }

  function copyReport(): void {
    const details = [
      `${emergency.accuracy}: ${formatAccuracy(fix, formatter)}`,
      `${emergency.altitude}: ${formatter.formatElevation(fix.altitudeM)}`,
      `${emergency.fixAge}: ${formatter.formatDateTime(fix.timeMs)}`,
    ];
    if (place) details.push(`${emergency.nearestPlace}: ${place.name}. ${describeOffset(place)}`);
    copyText(formatPositionText(fix, details));
  }

  return (
    <>
      <PositionCard fix={fix} />
      {place && (
        <ListSection>
          <ListRow
            leading={!isLargeText && <IconTile {...PLACE_SYMBOLS[place.type]} />}
            title={`${emergency.nearestPlace}: ${place.name}`}
            subtitle={describeOffset(place)}
          />
        </ListSection>
      )}
      <Button label={common.copy} icon="content-copy" variant="outlined" onPress={copyReport} />
    </>
  );
}
