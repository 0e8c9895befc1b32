import type { ReactElement } from 'react';
import { LocationOffDialog } from '@/components/map/LocationOffDialog';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { MapButton } from '@/components/ui/MapButton';
import { getRecordingSegments } from '@/core/tracks/recording';
import { useRecorderState } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { useFitLine } from '@/hooks/use-show-line';
import { useStartRecording } from '@/hooks/use-start-recording';
import { useStrings } from '@/hooks/use-strings';
import { useToast } from '@/hooks/use-toast';
import { RecordingPermissionDialog } from './RecordingPermissionDialog';
import { RecordSymbol } from './RecordSymbol';

/** Starts a recording. While one is open, it fits the map to the recorded line. */
export function RecordButton(): ReactElement {
  const { recorder } = useServices();
  const { common, tracks } = useStrings();
  const showToast = useToast();
  const fitLine = useFitLine();
  const isOpen = useRecorderState((state) => state.recording !== null);
  const { prompt, closePrompt, requestStart, startWithPermissions } = useStartRecording();

  function handlePress(): void {
    const { recording } = recorder.store.getState();
    if (!recording) return requestStart();
    const segments = getRecordingSegments(recording);
    if (segments.length > 0) fitLine(segments);
    else showToast(tracks.recording.statuses.waiting);
  }

  return (
    <>
      <MapButton
        icon={isOpen ? 'map-marker-path' : <RecordSymbol />}
        label={isOpen ? tracks.recording.showTrack : tracks.recording.record}
        isActive={isOpen}
        onPress={handlePress}
      />
      {prompt?.type === 'explanation' && (
        <RecordingPermissionDialog
          permissionNames={prompt.permissionNames}
          onAccept={startWithPermissions}
          onCancel={closePrompt}
        />
      )}
      {prompt?.type === 'locationOff' && <LocationOffDialog onClose={closePrompt} />}
      {prompt?.type === 'databaseError' && (
        <Dialog
          title={tracks.databaseError.title}
          message={tracks.databaseError[prompt.error.reason]}
          onCancel={closePrompt}
        >
          <Button label={common.close} onPress={closePrompt} />
        </Dialog>
      )}
    </>
  );
}
