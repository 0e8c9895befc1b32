import type { ReactElement } from 'react';
import { useStrings } from '@/hooks/use-strings';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const strings = useStrings();
  return (
    <Dialog {...dialogProps}>
      <ButtonRow>
        <Button
          label={cancelLabel ?? strings.common.cancel}
          variant="outlined"
          onPress={dialogProps.onCancel}
        />
        <Button label={confirmLabel} tone={isDestructive ? 'danger' : 'tint'} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
