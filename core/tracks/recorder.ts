export interface Recorder {
  restoreState(): Promise<void>;
}

// SKELETON
export function createRecorder(_dependencies: object): Recorder {
  return { restoreState: async () => {} };
}
