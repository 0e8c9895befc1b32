import { encodeGraphArrays } from '@/core/routing/graph-format';
import type { StageStatistics } from '@/map-builder/pipeline/stage';
import { SOURCE_FILES, SourceError } from '@/map-builder/sources/source-files';
import { buildEdgeAttributes } from './edge-attributes';
import { buildEdgeGeometry } from './edge-geometry';
import { buildHierarchy } from './hierarchy/build-hierarchy';
import { computeLandmarkCosts } from './landmarks';
import { buildDrivingGraph } from './link-graph';
import type { NetworkSources } from './network-sources';
import { computeNetworkMasks } from './networks';
import { computeRowOffsets } from './row-offsets';
import { computeMatchedShare } from './segment-coverage';
import { buildTopology } from './topology';
import { findForbiddenSequences } from './turn-restrictions';
import { assignTwinSegments } from './twin-segments';
import { computeWalkingTimesS } from './walking-times';
import { classifyNetwork, type ClassifiedEdge } from './way-classification';

function measureRoadLengthKm(edges: ClassifiedEdge[]): number {
  const roadEdges = edges.filter(({ wayType }) => wayType === 'road' || wayType === 'fRoad');
  return Math.round(roadEdges.reduce((totalM, edge) => totalM + edge.distanceM, 0) / 1000);
}

/** The same sources always give the same bytes. */
export async function buildGraph(
  sources: NetworkSources,
  reportProgress: (fraction: number) => void = () => {},
): Promise<{ bytes: Uint8Array; statistics: StageStatistics }> {
  const { osm, segments, elevationModel } = sources;
  const classifiedEdges = await classifyNetwork(sources);
  assignTwinSegments(classifiedEdges, segments);
  const { edges, arrays: attributeArrays } = buildEdgeAttributes(osm, classifiedEdges);
  if (edges.length === 0) throw new SourceError(SOURCE_FILES.osm, 'the extract has no roads or paths');
  reportProgress(0.55);

  const topology = buildTopology(edges);
  const drivingGraph = buildDrivingGraph(topology, findForbiddenSequences(topology, osm.relations));
  const hierarchyArrays = buildHierarchy(topology, drivingGraph);
  reportProgress(0.7);

  const edgeNetworkMasks = computeNetworkMasks(topology, drivingGraph);
  const walkingTimesS = await computeWalkingTimesS(edges, elevationModel);
  reportProgress(0.85);

  const bytes = encodeGraphArrays({
    ...attributeArrays,
    ...hierarchyArrays,
    ...buildEdgeGeometry(edges),
    ...computeLandmarkCosts(topology, walkingTimesS),
    edgeNetworkMasks,
    walkingTimesS,
    tailNodes: topology.tailNodes,
    nodeFirstEdges: computeRowOffsets(topology.outgoingEdges),
    nodeEdges: Int32Array.from(topology.outgoingEdges.flat()),
  });
  const statistics = {
    roadLengthKm: measureRoadLengthKm(edges),
    routingEdgeCount: edges.length,
    matchedSegmentPercent: Number((100 * computeMatchedShare(edges, segments)).toFixed(1)),
  };
  return { bytes, statistics };
}
