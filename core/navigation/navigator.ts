export interface Navigator {
  restoreState(): Promise<void>;
}

// SKELETON
export function createNavigator(_dependencies: object): Navigator {
  return { restoreState: async () => {} };
}
