import { Mutex } from 'async-mutex';
import { sleep, throwIfAborted } from '@/core/async/abort';
import type { CatalogEntry } from './catalog';
import { planDownload } from './download-plan';
import { canResumeAutomatically, getNetworkPauseReason } from './network-rules';
import type { PackageContext } from './package-context';
import { isRunning, type PauseReason } from './package-state';
import { deleteUnreferencedFiles, getFailureReason, writePackageFiles } from './write-package-files';

/** Runs the side effects of one package's state machine. */
export interface PackageInstaller {
  startDownload(entry: CatalogEntry, allowMobileData: boolean): Promise<void>;
  pauseDownload(reason: PauseReason): Promise<void>;
  /** Pauses or resumes the download to suit the current network. */
  applyNetworkRules(): Promise<void>;
  cancelDownload(): Promise<void>;
  deletePackage(): Promise<void>;
  deleteLeftoverFiles(): Promise<void>;
}

export function createPackageInstaller(context: PackageContext): PackageInstaller {
  const { store, networkType, crypto, clock, policy } = context;
  /** Held by whichever operation is changing the package's directory. */
  const directoryMutex = new Mutex();
  let currentRun: { controller: AbortController; completion: Promise<void> } | null = null;

  /** A failure is harmless here: the next start or download deletes the files. */
  function tryDeleteUnreferencedFiles(): Promise<void> {
    return deleteUnreferencedFiles(context).catch(() => undefined);
  }

  async function runDownload(signal: AbortSignal): Promise<void> {
    const { download, installed } = store.getState();
    if (!download || signal.aborted) return;
    try {
      await deleteUnreferencedFiles(context);
      await store.saveState();
      await writePackageFiles({ ...context, signal }, download);
      throwIfAborted(signal);
      await store.commitEvent({ type: 'installed', manifest: download, timeMs: clock.getTimeMs() });
    } catch (error) {
      const reason = await getFailureReason(context, error);
      if (!signal.aborted) store.dispatch({ type: 'failed', reason });
      return store.trySaveState();
    }
    if (installed) await sleep(policy.deletionDelayMs);
    await tryDeleteUnreferencedFiles();
  }

  async function pauseDownload(reason: PauseReason): Promise<void> {
    const run = currentRun;
    run?.controller.abort();
    store.dispatch({ type: 'paused', reason });
    await store.trySaveState();
    await run?.completion;
  }

  function pauseIfNetworkUnusable(): void {
    const { download } = store.getState();
    const reason = getNetworkPauseReason(networkType.getState(), download);
    if (reason && isRunning(download?.status)) void pauseDownload(reason);
  }

  function startDownload(entry: CatalogEntry, allowMobileData: boolean): Promise<void> {
    const state = store.getState();
    if (currentRun && isRunning(state.download?.status)) return currentRun.completion;

    const controller = new AbortController();
    const completion = directoryMutex.runExclusive(() => runDownload(controller.signal));
    currentRun = { controller, completion };
    store.dispatch({
      type: 'started',
      plan: planDownload(state, entry, crypto.createUuid),
      isMobileDataAllowed: allowMobileData || (state.download?.isMobileDataAllowed ?? false),
    });
    return completion;
  }

  /** Waits for the running download to stop first, so that it cannot commit files that are being deleted. */
  async function discardFiles(eventType: 'cancelled' | 'deleted'): Promise<void> {
    void pauseDownload('user');
    await directoryMutex.runExclusive(async () => {
      const isInUse = eventType === 'deleted' && store.getState().installed !== null;
      store.dispatch({ type: eventType });
      await store.trySaveState();
      if (isInUse) await sleep(policy.deletionDelayMs);
      await deleteUnreferencedFiles(context);
      // On a full disk, the state can be stored only now.
      await store.saveState();
    });
  }

  // Covers a start on an unusable network, and chunks that verification finds it must request again.
  store.subscribe(pauseIfNetworkUnusable);

  return {
    startDownload,
    pauseDownload,
    async applyNetworkRules() {
      if (networkType.getState() === 'wifi') store.dispatch({ type: 'wifiConnected' });
      pauseIfNetworkUnusable();
      const { download } = store.getState();
      if (download && canResumeAutomatically(download.status)) await startDownload(download.entry, false);
    },
    cancelDownload: () => discardFiles('cancelled'),
    deletePackage: () => discardFiles('deleted'),
    deleteLeftoverFiles: () => directoryMutex.runExclusive(tryDeleteUnreferencedFiles),
  };
}
