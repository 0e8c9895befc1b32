import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BASE_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { readOsm } from '@/map-builder/sources/osm';
import { buildGraph } from './build-graph';
import { openNetworkSources } from './network-sources';
import { buildRoadNetwork, type RoadNetwork } from './road-network';

async function readRoadNetwork(context: StageContext): Promise<RoadNetwork> {
  const sources = await openNetworkSources(await readOsm(context.sourcesDirectory), context);
  context.reportProgress(0.1);
  return buildRoadNetwork(sources);
}

export async function runStage(context: StageContext): Promise<StageStatistics> {
  const network = await readRoadNetwork(context);
  context.reportProgress(0.5);
  await writeFile(join(context.outputDirectory, BASE_FILES.routingGraph), await buildGraph(network));
  return network.statistics;
}
