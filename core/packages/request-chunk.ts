import { strFromU8 } from 'fflate';
import { sleep, throwIfAborted } from '@/core/async/abort';
import { getChunkPath } from './catalog';
import type { StoredChunk } from './manifest';
import type { DownloadContext } from './package-context';
import { isHtml, PackageError } from './package-error';

const HTML_PROBE_BYTES = 512;

/** Downloads a chunk into its own file at `chunk.path`. The request is aborted when it stalls. */
export async function requestChunk(
  { http, fileSystem, appState, mapHostUrl, policy, signal }: DownloadContext,
  chunk: StoredChunk,
  onProgress: (receivedBytes: number) => void,
): Promise<void> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let isOversized = false;

  // A suspended app receives no progress events although iOS continues the transfer.
  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    if (appState.getState() === 'active') stallTimer = setTimeout(abortRequest, policy.stallTimeoutMs);
  }

  function handleProgress(receivedBytes: number): void {
    isOversized = receivedBytes > chunk.sizeBytes;
    if (isOversized) return abortRequest();
    restartStallTimer();
    onProgress(receivedBytes);
  }

  signal.addEventListener('abort', abortRequest);
  const unsubscribe = appState.subscribe(restartStallTimer);
  restartStallTimer();
  try {
    await http.downloadFile({
      url: `${mapHostUrl}/${getChunkPath(chunk.sha256)}`,
      destinationPath: chunk.path,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    // The connection is sound, and verification will identify the wrong content.
    if (isOversized) return;
    const reason = (await fileSystem.getFreeBytes()) < chunk.sizeBytes ? 'insufficientSpace' : 'network';
    throw new PackageError(reason, `Chunk ${chunk.id}: ${String(error)}`);
  } finally {
    clearTimeout(stallTimer);
    unsubscribe();
    signal.removeEventListener('abort', abortRequest);
  }
}

/** Explains why the downloaded file at `chunk.path` failed verification. */
export async function createMismatchError(
  { fileSystem }: DownloadContext,
  chunk: StoredChunk,
): Promise<PackageError> {
  const prefix = await fileSystem
    .readFile(chunk.path, { offset: 0, length: HTML_PROBE_BYTES })
    .catch(() => null);
  return prefix && isHtml(strFromU8(prefix))
    ? new PackageError('captivePortal', `Chunk ${chunk.id}: expected map data, got HTML`)
    : new PackageError(
        'checksumMismatch',
        `Chunk ${chunk.id}: content does not match SHA-256 ${chunk.sha256}`,
      );
}

function isRetryable(error: unknown): boolean {
  return error instanceof PackageError && (error.reason === 'network' || error.reason === 'checksumMismatch');
}

export async function retryWithBackoff(
  { policy, signal }: DownloadContext,
  runAttempt: () => Promise<void>,
): Promise<void> {
  for (const delayMs of policy.retryDelaysMs) {
    try {
      return await runAttempt();
    } catch (error) {
      if (!isRetryable(error)) throw error;
    }
    await sleep(delayMs, signal);
    throwIfAborted(signal);
  }
  return runAttempt();
}
