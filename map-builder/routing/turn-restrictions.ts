import type { OsmRelation } from '@/map-builder/sources/osm';
import { getHeadNode, getNextEdges, type Topology } from './topology';

/** Consecutive directed edges. */
export type EdgeSequence = number[];

function getRestrictionKind({ tags }: OsmRelation): 'no' | 'only' | null {
  if (!tags.type?.startsWith('restriction') || /motorcar|motor_vehicle/.test(tags.except ?? '')) return null;
  const isGeneral = /^restriction(:motorcar|:motor_vehicle)?$/.test(tags.type);
  const value =
    tags['restriction:motorcar'] ?? tags['restriction:motor_vehicle'] ?? (isGeneral ? tags.restriction : '');
  if (value?.startsWith('no_')) return 'no';
  return value?.startsWith('only_') ? 'only' : null;
}

function getMemberIds({ members }: OsmRelation, role: string, type: 'node' | 'way'): number[] {
  return members.filter((member) => member.role === role && member.type === type).map(({ ref }) => ref);
}

function getWayId({ edges }: Topology, directedEdge: number): number {
  return edges[directedEdge >> 1]!.way.id;
}

/** Extends `sequence` over the relation's via members to the first edge of a `to` way. */
function completeSequence(topology: Topology, relation: OsmRelation, sequence: EdgeSequence): EdgeSequence[] {
  const viaWayIds = getMemberIds(relation, 'via', 'way');
  const toWayIds = getMemberIds(relation, 'to', 'way');
  const lastEdge = sequence.at(-1)!;
  const hasPassedVia =
    viaWayIds.length > 0
      ? viaWayIds.every((wayId) =>
          sequence.some((directedEdge) => getWayId(topology, directedEdge) === wayId),
        )
      : topology.nodeKeys[getHeadNode(topology, lastEdge)] === getMemberIds(relation, 'via', 'node')[0];

  return getNextEdges(topology, lastEdge).flatMap((nextEdge) => {
    const wayId = getWayId(topology, nextEdge);
    // A restriction from a way to itself is about the U-turn, not about continuing along it.
    const continuesWay = wayId === getWayId(topology, lastEdge) && nextEdge !== (lastEdge ^ 1);
    if (hasPassedVia && toWayIds.includes(wayId) && !continuesWay) return [[...sequence, nextEdge]];
    const isUnvisitedVia = viaWayIds.includes(wayId) && !sequence.some((used) => used >> 1 === nextEdge >> 1);
    return isUnvisitedVia ? completeSequence(topology, relation, [...sequence, nextEdge]) : [];
  });
}

/** The sequences that leave the last junction of an `only_*` restriction by any other edge. */
function listOtherExits(topology: Topology, mandatorySequences: EdgeSequence[]): EdgeSequence[] {
  const mandatoryKeys = new Set(mandatorySequences.map(String));
  return mandatorySequences
    .map((sequence) => sequence.slice(0, -1))
    .flatMap((prefix) => getNextEdges(topology, prefix.at(-1)!).map((nextEdge) => [...prefix, nextEdge]))
    .filter((sequence) => !mandatoryKeys.has(String(sequence)));
}

/** A relation whose members are missing from the extract, or do not connect, forbids nothing. */
export function findForbiddenSequences(topology: Topology, relations: OsmRelation[]): EdgeSequence[] {
  const restrictions = relations.filter(getRestrictionKind);
  const edgesByFromWayId = new Map(
    restrictions
      .flatMap((relation) => getMemberIds(relation, 'from', 'way'))
      .map((id) => [id, [] as number[]]),
  );
  for (const directedEdge of topology.tailNodes.keys())
    edgesByFromWayId.get(getWayId(topology, directedEdge))?.push(directedEdge);

  return restrictions.flatMap((relation) => {
    const sequences = getMemberIds(relation, 'from', 'way')
      .flatMap((wayId) => edgesByFromWayId.get(wayId)!)
      .flatMap((fromEdge) => completeSequence(topology, relation, [fromEdge]));
    return getRestrictionKind(relation) === 'no' ? sequences : listOtherExits(topology, sequences);
  });
}
