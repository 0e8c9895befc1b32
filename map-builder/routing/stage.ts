import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BASE_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { readOsm } from '@/map-builder/sources/osm';
import { buildGraph } from './build-graph';
import { openNetworkSources } from './network-sources';

export async function runStage(context: StageContext): Promise<StageStatistics> {
  const sources = await openNetworkSources(await readOsm(context.sourcesDirectory), context);
  context.reportProgress(0.2);
  const { bytes, statistics } = await buildGraph(sources, context.reportProgress);
  await writeFile(join(context.outputDirectory, BASE_FILES.routingGraph), bytes);
  return statistics;
}
