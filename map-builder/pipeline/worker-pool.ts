import { availableParallelism, totalmem } from 'node:os';
import { join } from 'node:path';
import { pMapIterable } from 'p-map';
import { Piscina } from 'piscina';
import { SourceError } from '@/map-builder/sources/source-files';
import { BuildError } from './stage';

const MEMORY_BYTES_PER_CORE = 1.5e9;

/** The cores that the builder uses: all of them, unless there is too little memory for a stage on each. */
export function getUsableCoreCount(): number {
  const memoryBytes = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  return Math.max(1, Math.min(availableParallelism(), Math.floor(memoryBytes / MEMORY_BYTES_PER_CORE)));
}

/** A module's exported function. Importing this from the module also puts its code in the stage's cache key. */
export interface WorkerTask<Job, Result> {
  modulePath: string;
  runJob(job: Job): Promise<Result>;
}

/** Yields results in the order of `jobs`, and takes only a few jobs ahead so that memory stays flat. */
export async function* mapInWorkers<Job, Result>(
  task: WorkerTask<Job, Result>,
  jobs: Iterable<Job>,
): AsyncGenerator<Result, void> {
  const threadCount = getUsableCoreCount();
  const pool = new Piscina({
    filename: join(__dirname, 'worker-entry.js'),
    execArgv: [],
    // geotiff's web-worker dependency throws on import in a thread that has no workerData.
    workerData: {},
    minThreads: 1,
    maxThreads: threadCount,
    idleTimeout: Infinity,
  });
  const taskReference = { modulePath: task.modulePath, exportName: task.runJob.name };
  try {
    yield* pMapIterable(jobs, (job) => pool.run({ ...taskReference, job }), {
      concurrency: 2 * threadCount,
      backpressure: 8 * threadCount,
    });
  } catch (error) {
    // An error loses its class between threads, but its stack still starts with its name.
    const { stack, message } = error as Error;
    throw stack?.startsWith(SourceError.name) ? new BuildError(message) : error;
  } finally {
    await pool.destroy();
  }
}
