import { setMaxListeners } from 'node:events';
import { join, resolve } from 'node:path';
import { Mutex, Semaphore } from 'async-mutex';
import type { SourcesManifest } from '@/core/packages/catalog';
import { getSourcePath } from '@/map-builder/sources/source-files';
import { createBuildProgress } from './build-progress';
import { runStageProcess, type StageRequest } from './run-stage-process';
import type { StageCache } from './stage-cache';
import { computeStageKey, REPOSITORY_DIRECTORY } from './stage-key';
import type { StageDefinition } from './stages';
import { getUsableCoreCount } from './worker-pool';

export interface StagesRun {
  stages: StageDefinition[];
  /** Holds `<name>/stage.ts` for each stage. */
  modulesDirectory: string;
  sourcesDirectory: string;
  manifest: SourcesManifest;
  cache: StageCache;
  signal: AbortSignal;
  log(line: string): void;
}

/** Returns the output directories by stage name. The first failure stops every other stage, and is thrown. */
export async function runStages(run: StagesRun): Promise<Record<string, string>> {
  const { stages, sourcesDirectory, manifest } = run;
  const failureController = new AbortController();
  const signal = AbortSignal.any([run.signal, failureController.signal]);
  setMaxListeners(stages.length, signal);
  const progress = createBuildProgress(stages.length, run.log);
  const cores = new Semaphore(getUsableCoreCount());
  const workerPool = new Mutex();
  const keyComputation = new Mutex();
  const completions = new Map<string, Promise<void>>();
  const directories: Record<string, string> = {};

  function runOnFreeCore(stage: StageDefinition, request: StageRequest): Promise<void> {
    function runProcess(): Promise<void> {
      progress.startStage(stage.name);
      return runStageProcess(request, {
        signal,
        onProgress: (percent) => progress.updateStage(stage.name, percent),
      });
    }
    const priority = -stages.indexOf(stage);
    return cores.runExclusive(runProcess, 1, priority);
  }

  async function completeStage(stage: StageDefinition): Promise<void> {
    await Promise.all(stage.dependencies.map((name) => completions.get(name)));
    signal.throwIfAborted();
    const modulePath = join(run.modulesDirectory, stage.name, 'stage.ts');
    const dependencyDirectories = Object.fromEntries(
      stage.dependencies.map((name) => [name, directories[name]!]),
    );
    // One at a time, so that the stages reach the queue for cores in their declared order.
    const inputsKey = await keyComputation.runExclusive(() =>
      computeStageKey(modulePath, [
        ...stage.sources.map((sourceName) => getSourcePath(sourcesDirectory, sourceName)),
        ...(stage.assets ?? []).map((path) => resolve(REPOSITORY_DIRECTORY, path)),
        ...Object.values(dependencyDirectories),
      ]),
    );
    // Of the manifest, stages use only `isSample`. New dates and credits therefore rebuild nothing.
    const key = `${manifest.isSample ? 'sample' : 'full'}-${inputsKey}`;
    directories[stage.name] = await run.cache.getOrCreateEntry(stage.name, key, (outputDirectory) => {
      const request = { modulePath, sourcesDirectory, manifest, outputDirectory, dependencyDirectories };
      return stage.usesWorkerPool
        ? workerPool.runExclusive(() => runOnFreeCore(stage, request))
        : runOnFreeCore(stage, request);
    });
    progress.finishStage(stage.name);
  }

  for (const stage of stages)
    completions.set(
      stage.name,
      completeStage(stage).catch((error) => failureController.abort(error)),
    );
  await Promise.all(completions.values());
  progress.close();
  signal.throwIfAborted();
  return directories;
}
