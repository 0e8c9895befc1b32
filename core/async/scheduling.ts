import type { Adapters } from '@/core/adapters';
import { yieldToEventLoop } from './yield-to-event-loop';

/** Hermes has no `AbortSignal.throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The operation was aborted');
}

/** Resolves after `durationMs`, or as soon as `signal` is aborted. */
export function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal?.aborted) return resolve();
    const timer = setTimeout(finish, durationMs);
    signal?.addEventListener('abort', finish);

    function finish(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finish);
      resolve();
    }
  });
}

/** Lets the UI run between synchronous file operations. It never waits in the background, where Android suspends timers. */
export async function yieldToUi(appState: Adapters['appState']): Promise<void> {
  if (appState.getState() !== 'active') return;
  await new Promise<void>((resolve) => {
    const unsubscribe = appState.subscribe(() => resolve());
    void yieldToEventLoop().then(unsubscribe).then(resolve);
  });
}

/** Like `Promise.all`, but rejects only after every promise has settled, so no work outlives a failure. */
export async function settleAll(promises: Promise<void>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}
