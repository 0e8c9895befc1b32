import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useLocationOffText } from '@/hooks/use-location';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

export function LocationOffNotice(): ReactElement {
  const { permissions } = useServices();
  const { common } = useStrings();
  const locationOffText = useLocationOffText();
  return (
    <Notice
      tone="warning"
      icon="crosshairs-off"
      message={locationOffText}
      action={{ label: common.openSettings, onPress: permissions.openSystemSettings }}
    />
  );
}
