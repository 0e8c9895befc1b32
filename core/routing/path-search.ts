import type { Steps } from '@/core/async/run-steps';

/** A search starts at the head of each source's edge and ends at the tail of a target's edge. */
export interface Terminal {
  directedEdge: number;
  /** The cost outside the search: from the start to a source's head, or from a target's tail to the end. */
  cost: number;
}

export interface SearchResult {
  /** Includes the costs of both terminals. */
  cost: number;
  sourceIndex: number;
  targetIndex: number;
  /** The edges between those of the two terminals. */
  directedEdges: number[];
}

/** Finds the cheapest path from any source to any target; null when there is none. */
export type PathSearch = (sources: Terminal[], targets: Terminal[]) => Steps<SearchResult | null>;
