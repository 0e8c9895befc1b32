import { group, least, min, sort } from 'd3-array';
import { toSearchKey } from '@/core/places/search-key';
import { computeGapM } from '@/map-builder/geometry/shapes';
import { foldProperName, removeQualifier } from './classify-name';
import { combineRecords } from './combine-records';
import { GENERIC_CATEGORIES, getMergeRadiusM, isLinear } from './merge-rules';
import { MERGE_ROLES, type PlaceRecord } from './place-record';

const SOURCE_ORDER: PlaceRecord['source'][] = ['trails', 'osm', 'placeNames', 'addresses', 'municipalities'];
const SIZE_CLASS_ORDER: PlaceRecord['sizeClass'][] = ['large', 'medium', 'small', null];

/** The records of one real place, with its seed first. */
type Cluster = PlaceRecord[];

/** Equal for spellings of one name: Hvannadalshnjúkur and Hvannadalshnúkur; Álftavatn and Alftavatn Hut. */
function computeMergeKey({ name, category, role }: PlaceRecord): string {
  const isQualified = role === 'sight' || role === 'evidence' || category === 'hut';
  const key = toSearchKey(foldProperName(isQualified ? removeQualifier(name) : name));
  return key.replace('hnjuk', 'hnuk') || `${category} ${name}`;
}

function sortForMerging(records: PlaceRecord[]): PlaceRecord[] {
  return sort(
    records,
    ({ role }) => MERGE_ROLES.indexOf(role),
    ({ category }) => Number(category === 'service'),
    ({ source }) => SOURCE_ORDER.indexOf(source),
    ({ sizeClass }) => SIZE_CLASS_ORDER.indexOf(sizeClass),
    ({ category }) => Number(GENERIC_CATEGORIES.includes(category)),
    ({ shape }) => -shape.areaM2,
    ({ name }) => name.length,
  );
}

/** Infinity beyond the merge radius. Only records with the seed's role, or the parts of one approach, extend a cluster. */
function computeClusterGapM(cluster: Cluster, record: PlaceRecord): number {
  let minGapM = Infinity;
  for (const member of cluster) {
    const isLink =
      member.role === cluster[0]!.role || (member.role === 'approach' && record.role === 'approach');
    if (!isLink || member.source === 'municipalities') continue;
    const gapM = computeGapM(member.shape, record.shape);
    if (gapM < minGapM && gapM <= getMergeRadiusM(member, record)) minGapM = gapM;
  }
  return minGapM;
}

/** A signboard or a viewpoint belongs to the waterfall, even when the farm of the same name is nearer. */
function selectCluster(clusters: Cluster[], record: PlaceRecord): Cluster | undefined {
  const features = clusters.filter(([seed]) => seed!.role === 'feature');
  const prefersFeature = record.signals.length > 0 && features.length > 0;
  return least(prefersFeature ? features : clusters, (cluster) => {
    const sizeRank = min(cluster, ({ sizeClass }) => SIZE_CLASS_ORDER.indexOf(sizeClass ?? 'small'))!;
    return computeClusterGapM(cluster, record) * (1 + sizeRank);
  });
}

/** A signboard or a plot becomes a place only when no other record has its name. */
function canSeedCluster({ role, name }: PlaceRecord, clusters: Cluster[]): boolean {
  return role !== 'evidence' || (clusters.length === 0 && /^\p{Lu}\p{Ll}{5,}$/u.test(name));
}

function clusterNamesakes(namesakes: PlaceRecord[]): Cluster[] {
  let clusters: Cluster[] = [];
  for (const record of namesakes.length > 1 ? sortForMerging(namesakes) : namesakes) {
    const reachable = clusters.filter((cluster) => computeClusterGapM(cluster, record) < Infinity);
    const isConnectingPart = isLinear(record) && record.shape.lengthM > 0;
    const [chain, ...otherChains] = reachable.filter(
      ([seed], index) =>
        isConnectingPart && seed!.category === record.category && (index === 0 || seed!.trailId === null),
    );
    const target = chain ?? selectCluster(reachable, record);
    if (target) target.push(record, ...otherChains.flat());
    else if (canSeedCluster(record, clusters)) clusters.push([record]);
    if (otherChains.length > 0) clusters = clusters.filter((cluster) => !otherChains.includes(cluster));
  }
  return clusters;
}

/** Reduces the records of all sources to one record for each real place. */
export function mergeRecords(records: PlaceRecord[]): PlaceRecord[] {
  return [...group(records, computeMergeKey).values()].flatMap(clusterNamesakes).map(combineRecords);
}
