import { sum } from 'es-toolkit/math';
import type { Clock } from '@/core/adapters';
import type { TransferProgress } from './package-state';

const REPORT_INTERVAL_MS = 250;
const MIN_WINDOW_MS = 1000;
const MAX_WINDOW_MS = 10_000;

interface TransferMeter {
  /** `receivedBytes` is the chunk's total so far; it falls when the chunk restarts. */
  recordProgress(chunkId: string, receivedBytes: number): void;
  /** Stops counting a chunk that has been verified or discarded. */
  removeChunk(chunkId: string): void;
}

/** Sums concurrent chunk transfers, and measures their speed over a sliding window. */
export function createTransferMeter(
  clock: Clock,
  onProgress: (progress: TransferProgress) => void,
): TransferMeter {
  const receivedBytesByChunk = new Map<string, number>();
  let samples = [{ timeMs: clock.getTimeMs(), totalBytes: 0 }];
  let totalBytes = 0;

  function reportProgress(): void {
    const timeMs = clock.getTimeMs();
    samples = [
      ...samples.filter((sample) => timeMs - sample.timeMs <= MAX_WINDOW_MS),
      { timeMs, totalBytes },
    ];
    const windowMs = timeMs - samples[0]!.timeMs;
    const windowBytes = totalBytes - samples[0]!.totalBytes;
    onProgress({
      unverifiedBytes: sum([...receivedBytesByChunk.values()]),
      bytesPerSecond: windowMs >= MIN_WINDOW_MS && windowBytes > 0 ? (windowBytes * 1000) / windowMs : null,
    });
  }

  return {
    recordProgress(chunkId, receivedBytes) {
      totalBytes += Math.max(0, receivedBytes - (receivedBytesByChunk.get(chunkId) ?? 0));
      receivedBytesByChunk.set(chunkId, receivedBytes);
      if (clock.getTimeMs() - samples.at(-1)!.timeMs >= REPORT_INTERVAL_MS) reportProgress();
    },
    removeChunk(chunkId) {
      receivedBytesByChunk.delete(chunkId);
      reportProgress();
    },
  };
}
