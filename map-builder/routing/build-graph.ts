import { encodeGraphArrays } from '@/core/routing/graph-format';
import { buildEdgeGeometry } from './edge-geometry';
import { buildHierarchy } from './hierarchy/build-hierarchy';
import { computeLandmarkCosts } from './landmarks';
import { buildDrivingGraph } from './link-graph';
import { computeNetworkMasks } from './network-masks';
import type { RoadNetwork } from './road-network';
import { computeRowOffsets } from './row-offsets';
import { computeWalkingTimesS } from './walking-times';

/** The bytes of `routing.graph`. The same network always gives the same bytes. */
export async function buildGraph(network: RoadNetwork): Promise<Uint8Array> {
  const { topology, attributeArrays, forbiddenSequences, elevationModel } = network;
  const walkingTimesS = await computeWalkingTimesS(topology.edges, elevationModel);
  const drivingGraph = buildDrivingGraph(topology, forbiddenSequences);
  return encodeGraphArrays({
    ...attributeArrays,
    ...buildHierarchy(topology, drivingGraph),
    ...buildEdgeGeometry(topology.edges),
    ...computeLandmarkCosts(topology, walkingTimesS),
    edgeNetworkMasks: computeNetworkMasks(topology, drivingGraph),
    walkingTimesS,
    tailNodes: topology.tailNodes,
    nodeFirstEdges: computeRowOffsets(topology.outgoingEdges),
    nodeEdges: Int32Array.from(topology.outgoingEdges.flat()),
  });
}
