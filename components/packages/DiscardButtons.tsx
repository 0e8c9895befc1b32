import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { PackageId } from '@/core/packages/package-files';
import { useMapPackage } from '@/hooks/use-map-package';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useToast } from '@/hooks/use-toast';

interface DiscardButtonProps {
  button: Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'tone' | 'variant'>;
  dialog: Pick<ComponentProps<typeof ConfirmDialog>, 'title' | 'message' | 'confirmLabel' | 'cancelLabel'>;
  onConfirm(): Promise<void>;
}

function DiscardButton({ button, dialog, onConfirm }: DiscardButtonProps): ReactElement {
  const { common } = useStrings();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    onConfirm().catch(() => showToast(common.actionFailed));
  }

  return (
    <>
      <Button {...button} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          {...dialog}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function CancelDownloadButton({ packageId }: { packageId: PackageId }): ReactElement {
  const { packages } = useServices();
  const strings = useStrings();
  const { title, message, confirm, dismiss } = strings.packages.cancelDialog;
  return (
    <DiscardButton
      button={{ label: strings.common.cancel, variant: 'outlined' }}
      dialog={{ title, message, confirmLabel: confirm, cancelLabel: dismiss }}
      onConfirm={() => packages.cancelDownload(packageId)}
    />
  );
}

export function DeletePackageButton({ packageId }: { packageId: PackageId }): ReactElement {
  const { packages } = useServices();
  const strings = useStrings();
  const hasDetailed = useMapPackage('detailed').state !== 'notInstalled';
  const { titles, messages, includesDetailed, keepsTracks } = strings.packages.deleteDialog;
  const consequences =
    packageId === 'base' && hasDetailed ? `${messages.base} ${includesDetailed}` : messages[packageId];
  return (
    <DiscardButton
      button={{ label: strings.common.delete, icon: 'trash-can-outline', tone: 'danger', variant: 'text' }}
      dialog={{
        title: titles[packageId],
        message: `${consequences} ${keepsTracks}`,
        confirmLabel: strings.common.delete,
      }}
      onConfirm={() => packages.deletePackage(packageId)}
    />
  );
}
