import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/hooks/use-strings';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog, type DialogProps } from './Dialog';
import { TextField } from './TextField';

const MAX_NAME_LENGTH = 120;

interface NameDialogProps extends DialogProps {
  initialName: string;
  /** The caller unmounts the dialog on success. A rejection is shown beside the field, and the text is kept. */
  onSave(name: string): Promise<void>;
}

export function NameDialog({ initialName, onSave, children, ...dialogProps }: NameDialogProps): ReactElement {
  const { common } = useStrings();
  const [text, setText] = useState(initialName);
  const saveMutation = useMutation({ mutationFn: (name: string) => onSave(name) });
  const name = text.trim().normalize();
  const saveError = saveMutation.isError ? common.saveFailed : null;

  function submitName(): void {
    if (name && !saveMutation.isPending) saveMutation.mutate(name);
  }

  return (
    <Dialog {...dialogProps}>
      <TextField
        label={common.name}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        error={name ? saveError : common.nameRequired}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label={common.cancel} variant="outlined" onPress={dialogProps.onCancel} />
        <Button label={common.save} onPress={submitName} isDisabled={!name} isBusy={saveMutation.isPending} />
      </ButtonRow>
      {children}
    </Dialog>
  );
}
