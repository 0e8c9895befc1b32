import { useStore } from 'zustand';
import type { RecorderState } from '@/core/tracks/recorder';
import { getRecordingSegments, type Recording } from '@/core/tracks/recording';
import {
  getBackgroundLimitation,
  isSignalLost,
  type BackgroundLimitation,
} from '@/core/tracks/recording-warnings';
import { suggestTrackName } from '@/core/tracks/track-name';
import { useCurrentTime } from './use-current-time';
import { usePermission } from './use-location';
import { usePackageQuery } from './use-package-query';
import { useStoreWhileVisible } from './use-screen-visibility';
import { useServices } from './use-services';
import { useFormatter, useStrings } from './use-strings';

type RecordingFault = 'writeFailed' | 'noFix';
export type RecordingProblem = RecordingFault | 'locationOff' | BackgroundLimitation;

export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  return useStore(useServices().recorder.store, selectValue);
}

/** Null while no track is open. Fixes cause no render while the caller's screen is hidden. */
export function useVisibleRecording<Value>(selectValue: (recording: Recording) => Value): Value | null {
  return useStoreWhileVisible(
    useServices().recorder.store,
    ({ recording }) => recording && selectValue(recording),
  );
}

/** What currently keeps the track from being recorded or stored. */
export function useRecordingFault(): RecordingFault | null {
  const nowMs = useCurrentTime(5000);
  return useRecorderState(({ recording, hasWriteFailed }) => {
    if (hasWriteFailed) return 'writeFailed';
    return recording && isSignalLost(recording, nowMs) ? 'noFix' : null;
  });
}

/** The most serious of the open track's current problems. */
export function useRecordingProblem(recording: Recording | null, nowMs: number): RecordingProblem | null {
  const fault = useRecordingFault();
  const isLocationOff = usePermission('foregroundLocation') !== 'granted';
  const limitation = useStore(
    useServices().location.store,
    (state) => recording && getBackgroundLimitation(recording, state, nowMs),
  );
  if (fault === 'writeFailed') return fault;
  return isLocationOff ? 'locationOff' : (fault ?? limitation);
}

/** A name for the open track from the places it passed, or else from its date. Null while loading. */
export function useSuggestedTrackName(): string | null {
  const { mapData } = useServices();
  const { defaultName } = useStrings().tracks.recording;
  const { formatDate } = useFormatter();
  const recording = useRecorderState((state) => state.recording);
  const { data: placeNames, isPending } = usePackageQuery(mapData.placeIndex, {
    queryKey: ['trackName', recording?.id],
    readData: (placeIndex) => recording && suggestTrackName(placeIndex, getRecordingSegments(recording)),
  });
  if (isPending || !recording) return null;
  return placeNames ?? defaultName(formatDate(recording.intervals[0]!.startMs));
}
