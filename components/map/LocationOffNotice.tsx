import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

export function LocationOffNotice(): ReactElement {
  const { permissions } = useServices();
  const { common, map } = useStrings();
  return (
    <Notice
      tone="warning"
      icon="crosshairs-off"
      title={common.locationOff}
      message={map.preciseLocation}
      action={{ label: common.openSettings, onPress: permissions.openSystemSettings }}
    />
  );
}
