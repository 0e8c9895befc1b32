export interface Planner {
  restoreState(): Promise<void>;
}

// SKELETON
export function createPlanner(_dependencies: object): Planner {
  return { restoreState: async () => {} };
}
