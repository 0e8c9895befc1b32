import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '@/core/adapters';
import type { Fix } from '@/core/location/fix';
import type { Services } from '@/core/services';
import { createRecording, reduceRecording, type Recording, type RecordingEvent } from './recording';
import { deleteRecording, readRecording, writeRecording, writeSavedTrack } from './recording-repository';
import { createRecordingSubscription, type SubscriptionDependencies } from './recording-subscription';
import { isSignalLost } from './recording-warnings';

export interface RecorderState {
  /** Null while no track is open. */
  recording: Recording | null;
  /** True from a failed write until one succeeds. The unwritten data stays in `recording`. */
  hasWriteFailed: boolean;
}

/** Records one track at a time. It never prompts for a permission, and needs no React tree. */
export interface Recorder {
  store: ReadonlyStore<RecorderState>;
  restoreState(): Promise<void>;
  /** Rejects when the track cannot be stored. */
  startRecording(): Promise<void>;
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
  /** Resolves to the track's id. On rejection the track stays open. */
  saveRecording(name: string): Promise<string>;
  discardRecording(): Promise<void>;
}

type Dependencies = SubscriptionDependencies &
  Pick<Services, 'userDatabase' | 'clock' | 'gpsClock' | 'crypto' | 'appState'>;

/** Each retry writes the whole backlog, so it does not run on every fix. */
const RETRY_INTERVAL_MS = 5000;

export function createRecorder(dependencies: Dependencies): Recorder {
  const { userDatabase, clock, gpsClock, crypto, appState, location, device } = dependencies;
  const store = createStore<RecorderState>(() => ({ recording: null, hasWriteFailed: false }));
  const subscription = createRecordingSubscription(dependencies, receiveFixes);
  const mutex = new Mutex();
  let lastFailureTimeMs = 0;
  let wasSignalLost = false;

  function dispatchEvent(event: RecordingEvent): void {
    const { recording } = store.getState();
    const next = recording && reduceRecording(recording, event);
    if (next !== recording) store.setState({ recording: next });
  }

  async function flushRecording(): Promise<void> {
    const { recording, hasWriteFailed } = store.getState();
    if (!recording) return;
    try {
      await userDatabase.runTransaction((transaction) => writeRecording(transaction, recording));
    } catch {
      lastFailureTimeMs = clock.getTimeMs();
      if (!hasWriteFailed) device.playHaptic('warning');
      store.setState({ hasWriteFailed: true });
      return;
    }
    const { unwrittenFixes, unwrittenPoints } = recording;
    dispatchEvent({ type: 'written', fixCount: unwrittenFixes.length, pointCount: unwrittenPoints.length });
    if (hasWriteFailed) store.setState({ hasWriteFailed: false });
  }

  /** No timer runs with the screen off, so only the inaccurate fixes that still arrive can trigger this. */
  function warnOfSignalLoss(): void {
    const { recording } = store.getState();
    const isLost = recording !== null && isSignalLost(recording, location.store.getState().fix?.timeMs ?? 0);
    if (isLost && !wasSignalLost && appState.getState() === 'background') device.playHaptic('warning');
    wasSignalLost = isLost;
  }

  /** Also waits for a write that is under way, because the system may suspend the task once this resolves. */
  function receiveFixes(fixes: Fix[]): Promise<void> {
    dispatchEvent({ type: 'fixesReceived', fixes });
    warnOfSignalLoss();
    return mutex.runExclusive(async () => {
      const { recording, hasWriteFailed } = store.getState();
      const isRetryDue = Math.abs(clock.getTimeMs() - lastFailureTimeMs) >= RETRY_INTERVAL_MS;
      if (hasWriteFailed ? isRetryDue : recording?.unwrittenFixes.length) await flushRecording();
    });
  }

  async function restoreRecording(): Promise<void> {
    const recording = await readRecording(userDatabase);
    if (!recording) return;
    store.setState({
      recording: reduceRecording(recording, { type: 'interruptionEnded', timeMs: clock.getTimeMs() }),
    });
  }

  async function startRecording(): Promise<void> {
    // The database may hold an open track that could not be read at launch.
    if (!store.getState().recording) await restoreRecording();
    if (store.getState().recording) return;
    const recording = createRecording(crypto.createUuid(), clock.getTimeMs());
    await userDatabase.runTransaction((transaction) => writeRecording(transaction, recording));
    store.setState({ recording });
  }

  async function saveRecording(name: string): Promise<string> {
    const { recording } = store.getState();
    if (!recording?.journal.filter)
      throw new Error('saveRecording requires an open track with at least 1 point');
    const stopped = reduceRecording(recording, { type: 'stopped', timeMs: clock.getTimeMs() });
    await userDatabase.runTransaction((transaction) => writeSavedTrack(transaction, stopped, name));
    store.setState(store.getInitialState());
    return recording.id;
  }

  async function discardRecording(): Promise<void> {
    await userDatabase.runTransaction(deleteRecording);
    store.setState(store.getInitialState());
  }

  function changeStatus(type: 'paused' | 'resumed'): Promise<void> {
    dispatchEvent({ type, timeMs: clock.getTimeMs() });
    return mutex.runExclusive(flushRecording);
  }

  store.subscribe(({ recording }) => subscription.setStatus(recording?.status ?? null));
  gpsClock.subscribeToCorrections((timeMs) => dispatchEvent({ type: 'clockCorrected', timeMs }));
  appState.subscribe((state) => {
    if (state === 'active' && !location.store.getState().isBackgroundActive)
      dispatchEvent({ type: 'interruptionEnded', timeMs: clock.getTimeMs() });
  });

  return {
    store,
    restoreState: () => mutex.runExclusive(restoreRecording),
    startRecording: () => mutex.runExclusive(startRecording),
    pauseRecording: () => changeStatus('paused'),
    resumeRecording: () => changeStatus('resumed'),
    saveRecording: (name) => mutex.runExclusive(() => saveRecording(name)),
    discardRecording: () => mutex.runExclusive(discardRecording),
  };
}
