import type { CatalogEntry } from '@/core/packages/catalog';
import { PACKAGE_IDS } from '@/core/packages/package-files';
import { inspectSources } from '@/map-builder/sources/inspect-sources';
import { collectPackageContent, writeHostDirectory } from './host-directory';
import { runStages, type StagesRun } from './run-stages';
import { openStageCache } from './stage-cache';

export interface BuildOptions extends Omit<StagesRun, 'manifest' | 'cache'> {
  outputDirectory: string;
  cacheDirectory: string;
}

/** Writes to `outputDirectory` only after every stage, the checks included, has succeeded. */
export async function buildMap({
  outputDirectory,
  cacheDirectory,
  ...run
}: BuildOptions): Promise<CatalogEntry[]> {
  const manifest = await inspectSources(run.sourcesDirectory);
  const cache = await openStageCache(cacheDirectory);
  try {
    const directories = await runStages({ ...run, manifest, cache });
    const contents = PACKAGE_IDS.map((packageId) => {
      const stages = run.stages.filter((stage) => stage.packageId === packageId);
      return collectPackageContent(
        packageId,
        stages.map((stage) => directories[stage.name]!),
      );
    });
    return await writeHostDirectory(outputDirectory, await Promise.all(contents), manifest);
  } finally {
    await cache.close();
  }
}
