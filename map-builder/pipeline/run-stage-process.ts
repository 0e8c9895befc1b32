import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { BuildError, type StageContext } from './stage';

/** By default V8 collects a small heap often, and lets a large one grow to four times its live size. */
const HEAP_FLAGS = [
  '--min-semi-space-size=32',
  '--max-semi-space-size=32',
  '--initial-old-space-size=256',
  '--max-old-space-size=4096',
  '--heap-growing-percent=70',
];

export interface StageRequest extends Omit<StageContext, 'reportProgress'> {
  modulePath: string;
}

export type StageMessage =
  { type: 'progress'; percent: number } | { type: 'buildError' | 'crash'; text: string };

interface StageProcessOptions {
  signal: AbortSignal;
  onProgress(percent: number): void;
}

/** Runs a stage in its own process, which returns all its memory on exit. Settles only after that exit. */
export async function runStageProcess(
  request: StageRequest,
  { signal, onProgress }: StageProcessOptions,
): Promise<void> {
  signal.throwIfAborted();
  const child = fork(join(__dirname, 'stage-process.ts'), [JSON.stringify(request)], {
    execArgv: [...HEAP_FLAGS, '--require', require.resolve('tsx/cjs')],
  });
  let failure: Error | undefined;
  child.on('message', (message: StageMessage) => {
    if (message.type === 'progress') onProgress(message.percent);
    if (message.type === 'buildError') failure = new BuildError(message.text);
    if (message.type === 'crash') failure = new BuildError(`${request.modulePath} failed: ${message.text}`);
  });

  const killChild = (): boolean => child.kill('SIGKILL');
  signal.addEventListener('abort', killChild);
  const [exitCode, exitSignal] = await once(child, 'close');
  signal.removeEventListener('abort', killChild);

  signal.throwIfAborted();
  if (exitCode !== 0)
    throw failure ?? new BuildError(`${request.modulePath} exited with ${exitCode ?? exitSignal}`);
}
