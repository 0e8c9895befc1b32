export interface ConditionsService {
  restoreState(): Promise<void>;
}

// SKELETON
export function createConditionsService(_dependencies: object): ConditionsService {
  return { restoreState: async () => {} };
}
