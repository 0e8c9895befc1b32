export interface LineSelection {
  restoreState(): Promise<void>;
}

// SKELETON
export function createLineSelection(_dependencies: object): LineSelection {
  return { restoreState: async () => {} };
}
