import { sumBy } from 'es-toolkit/math';
import { computeEdgeCosts, getCostKey, type CostContext, type EdgeCosts } from '@/core/routing/edge-costs';
import type { Graph } from '@/core/routing/graph';
import { customizeMetric, findChangedClasses, updateMetric, type Metric } from './customization';

/** F-roads on and off, each with a variant for an unavoidable closure or a re-route. */
const CAPACITY = 4;

interface MetricCache {
  /** The result is valid until the next call, which may reuse its arrays. */
  getMetric(context: CostContext): Metric;
}

function countChangedEdges({ classFirstEdges }: Graph, previous: EdgeCosts, next: EdgeCosts): number {
  return sumBy(
    findChangedClasses(previous, next),
    (index) => classFirstEdges[index + 1]! - classFirstEdges[index]!,
  );
}

/** A least-recently-used cache. A new metric is derived from the most similar cached one. */
export function createMetricCache(graph: Graph): MetricCache {
  const metricsByKey = new Map<string, Metric>();

  function copyMetric({ costs, weights, triangleNumbers }: Metric): Metric {
    if (metricsByKey.size < CAPACITY)
      return { costs, weights: weights.slice(), triangleNumbers: triangleNumbers.slice() };
    const [evictedKey, evicted] = [...metricsByKey][0]!;
    metricsByKey.delete(evictedKey);
    evicted.weights.set(weights);
    evicted.triangleNumbers.set(triangleNumbers);
    return { ...evicted, costs };
  }

  function createMetric(costs: EdgeCosts): Metric {
    if (metricsByKey.size === 0) return customizeMetric(graph, costs);
    const metrics = [...metricsByKey.values()];
    const changeCounts = metrics.map((metric) => countChangedEdges(graph, metric.costs, costs));
    const metric = copyMetric(metrics[changeCounts.indexOf(Math.min(...changeCounts))]!);
    updateMetric(graph, metric, costs);
    return metric;
  }

  return {
    getMetric(context) {
      const key = getCostKey(context);
      const metric = metricsByKey.get(key) ?? createMetric(computeEdgeCosts(graph, context));
      metricsByKey.delete(key);
      metricsByKey.set(key, metric);
      return metric;
    },
  };
}
