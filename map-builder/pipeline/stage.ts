import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { SourcesManifest } from '@/core/packages/catalog';

/** The argument of the `runStage` function that each stage module exports. */
export interface StageContext {
  sourcesDirectory: string;
  manifest: SourcesManifest;
  /** Files written here are published when their names are in `core/packages/package-files.ts`. */
  outputDirectory: string;
  /** Output directories of the stage's dependencies, by stage name. */
  dependencyDirectories: Record<string, string>;
  /** `fraction` is from 0 to 1. */
  reportProgress(fraction: number): void;
}

/** Figures that are merged into the catalog entry's `statistics`. */
export type StageStatistics = Record<string, number>;

export const STATISTICS_FILE = 'statistics.json';

export async function readStageStatistics(stageDirectory: string): Promise<StageStatistics> {
  return JSON.parse(await readFile(join(stageDirectory, STATISTICS_FILE), 'utf8'));
}

export interface StageModule {
  runStage(context: StageContext): Promise<StageStatistics>;
}

/** An expected failure. The commands print its message without a stack trace. */
export class BuildError extends Error {
  override name = 'BuildError';
}
