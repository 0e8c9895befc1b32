import { useEffect, type ReactElement } from 'react';
import { CallButton } from '@/components/emergency/CallButton';
import { PositionReport } from '@/components/emergency/PositionReport';
import { LocationOffNotice } from '@/components/map/LocationOffNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { isPreciseLocationRefused } from '@/core/location/location-permission';
import { useFix, useLocationUpdates, usePermission } from '@/hooks/use-location';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

function PositionSection(): ReactElement {
  const { emergency } = useStrings();
  const permission = usePermission('foregroundLocation');
  const fix = useFix();
  return (
    <>
      {isPreciseLocationRefused(permission) && <LocationOffNotice />}
      {fix && <PositionReport fix={fix} />}
      {!fix && permission !== 'denied' && (
        <EmptyState icon="satellite-variant" title={emergency.waitingTitle} hint={emergency.waitingHint} />
      )}
      {!fix && permission === 'denied' && (
        <EmptyState icon="phone" title={emergency.noPositionTitle} hint={emergency.noPositionHint} />
      )}
    </>
  );
}

export function EmergencyScreen(): ReactElement {
  const { location } = useServices();
  const { emergency } = useStrings();
  useLocationUpdates();

  useEffect(() => {
    void location.requestPermission('foregroundLocation');
  }, [location]);

  return (
    <Screen title={emergency.title} footer={<CallButton />}>
      <PositionSection />
    </Screen>
  );
}
