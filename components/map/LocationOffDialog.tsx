import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLocationOffText } from '@/hooks/use-location';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

/** The response to a press on a control that needs a denied location permission. */
export function LocationOffDialog({ onClose }: { onClose(): void }): ReactElement {
  const { permissions } = useServices();
  const { common } = useStrings();
  const locationOffText = useLocationOffText();

  function openSettings(): void {
    onClose();
    void permissions.openSystemSettings();
  }

  return (
    <ConfirmDialog
      title={locationOffText}
      message={common.locationPrivacy}
      confirmLabel={common.openSettings}
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}
