import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { MapOverlay } from '@/core/map/map-view';
import { createLineLayers } from '@/core/tracks/line-overlay';
import { createLiveLineSelector, type LiveLine } from '@/core/tracks/live-line';
import { useMapOverlay } from '@/hooks/use-map-overlay';
import { useRecorderState, useRecordingFault, useVisibleRecording } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';

const PART_NAMES = ['final', 'recent', 'tail'] as const;

function LiveLinePart({
  partName,
  selectLiveLine,
}: {
  partName: keyof LiveLine;
  selectLiveLine: ReturnType<typeof createLiveLineSelector>;
}): null {
  const themeName = useTheme().name;
  const id = `recording-${partName}`;
  const data = useVisibleRecording((recording) => selectLiveLine(recording)[partName]);
  const layers = useMemo(() => createLineLayers(id, themeName, 'recording'), [id, themeName]);
  useMapOverlay(
    useMemo((): MapOverlay | null => data && { id, slot: 'slot-track', data, layers }, [id, data, layers]),
  );
  return null;
}

/** Announces a fault when it begins, because the recording panel may be behind a sheet or on another tab. */
function FaultAlert(): null {
  const { device } = useServices();
  const strings = useStrings().tracks.recording;
  const showToast = useToast();
  const fault = useRecordingFault();
  const announceFault = useEffectEvent(() => {
    if (fault) showToast(strings.faultTitles[fault]);
    // The recorder itself vibrates after a failed write, which can happen with the screen off.
    if (fault === 'noFix') device.playHaptic('warning');
  });
  useEffect(() => announceFault(), [fault]);
  return null;
}

/** Draws the open track on the home map. It does no work while the screen is off. */
export function RecordingOverlay(): ReactElement | null {
  const [selectLiveLine] = useState(createLiveLineSelector);
  const isOpen = useRecorderState((state) => state.recording !== null);
  const isActive = useStore(useServices().appState) === 'active';
  if (!isOpen) return null;
  return (
    <>
      {PART_NAMES.map((partName) => (
        <LiveLinePart key={partName} partName={partName} selectLiveLine={selectLiveLine} />
      ))}
      {isActive && <FaultAlert />}
    </>
  );
}
