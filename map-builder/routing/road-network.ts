import type { StageStatistics } from '@/map-builder/pipeline/stage';
import type { ElevationModel } from '@/map-builder/sources/elevation-model';
import { SOURCE_FILES, SourceError } from '@/map-builder/sources/source-files';
import { buildEdgeAttributes, type AttributeArrays } from './edge-attributes';
import type { NetworkSources } from './network-sources';
import { computeMatchedShare } from './segment-coverage';
import { buildTopology, type Topology } from './topology';
import { findForbiddenSequences, type EdgeSequence } from './turn-restrictions';
import { assignTwinSegments } from './twin-segments';
import { classifyNetwork, type ClassifiedEdge } from './way-classification';
import { sumLengthsM } from './way-edges';

/** What the graph is built from. It holds no reference to the extract, whose memory can then be reclaimed. */
export interface RoadNetwork {
  topology: Topology;
  attributeArrays: AttributeArrays;
  forbiddenSequences: EdgeSequence[];
  elevationModel: ElevationModel;
  statistics: StageStatistics;
}

function measureRoadLengthKm(edges: ClassifiedEdge[]): number {
  const roadEdges = edges.filter(({ wayType }) => wayType === 'road' || wayType === 'fRoad');
  return Math.round(sumLengthsM(roadEdges) / 1000);
}

export async function buildRoadNetwork(sources: NetworkSources): Promise<RoadNetwork> {
  const { osm, segments, elevationModel } = sources;
  const classifiedEdges = await classifyNetwork(sources);
  if (classifiedEdges.length === 0)
    throw new SourceError(SOURCE_FILES.osm, 'the extract has no roads or paths');
  assignTwinSegments(classifiedEdges, segments);

  const { edges, arrays: attributeArrays } = buildEdgeAttributes(osm, classifiedEdges);
  const topology = buildTopology(edges);
  return {
    topology,
    attributeArrays,
    forbiddenSequences: findForbiddenSequences(topology, osm.relations),
    elevationModel,
    statistics: {
      roadLengthKm: measureRoadLengthKm(edges),
      routingEdgeCount: edges.length,
      matchedSegmentPercent: Number((100 * computeMatchedShare(edges, segments)).toFixed(1)),
    },
  };
}
