import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DialogSequence } from '@/components/ui/Dialog';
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
  const cancelDiscard = (): void => setIsConfirmingDiscard(false);
  return (
    <DialogSequence onCancel={isConfirmingDiscard ? cancelDiscard : onCancel}>
      {isConfirmingDiscard && (
        <ConfirmDialog
          {...discardProps}
          title={strings.discardTitle}
          message={strings.discardMessage}
          onCancel={cancelDiscard}
        />
      )}
      {/* Hidden rather than unmounted, so that the typed name survives a cancelled discard. */}
      <View style={[styles.nameDialog, isConfirmingDiscard && styles.hidden]}>
        <NameDialog
          title={strings.saveTitle}
          initialName={suggestedName}
          onSave={saveTrack}
          onCancel={onCancel}
        >
          <Button
            label={strings.discard}
            variant="text"
            tone="danger"
            onPress={() => setIsConfirmingDiscard(true)}
          />
        </NameDialog>
      </View>
    </DialogSequence>
  );
}

const styles = StyleSheet.create({
  nameDialog: { alignSelf: 'stretch', alignItems: 'center' },
  hidden: { display: 'none' },
});
