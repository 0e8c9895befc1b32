import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { NameDialog } from '@/components/ui/NameDialog';
import { useRecorderState, useSuggestedTrackName } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useToast } from '@/hooks/use-toast';

interface StopRecordingDialogProps {
  onCancel(): void;
  onSaved(): void;
}

/** Names and saves the open track, or discards it after a confirmation. */
export function StopRecordingDialog({ onCancel, onSaved }: StopRecordingDialogProps): ReactElement | null {
  const { recorder, device } = useServices();
  const { common, tracks } = useStrings();
  const strings = tracks.recording;
  const showToast = useToast();
  const suggestedName = useSuggestedTrackName();
  const hasPoints = useRecorderState(({ recording }) => Boolean(recording?.journal.filter));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function saveTrack(name: string): Promise<void> {
    await recorder.saveRecording(name);
    device.playHaptic('success');
    onSaved();
  }

  const discardProps = {
    confirmLabel: strings.discard,
    isDestructive: true,
    onConfirm: () => recorder.discardRecording().catch(() => showToast(common.actionFailed)),
  };

  if (!hasPoints)
    return (
      <ConfirmDialog
        {...discardProps}
        title={strings.emptyTitle}
        message={strings.emptyMessage}
        onCancel={onCancel}
      />
    );
  if (suggestedName === null) return null;
  return (
    <NameDialog title={strings.saveTitle} initialName={suggestedName} onSave={saveTrack} onCancel={onCancel}>
      <Button
        label={strings.discard}
        variant="text"
        tone="danger"
        onPress={() => setIsConfirmingDiscard(true)}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          {...discardProps}
          title={strings.discardTitle}
          message={strings.discardMessage}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </NameDialog>
  );
}
