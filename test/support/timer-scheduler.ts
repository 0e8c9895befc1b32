import { jest } from '@jest/globals';

// The package keeps the real `setImmediate` from the time of its import, so fake timers would not drive it.
jest.mock('scheduler', () => ({
  unstable_scheduleCallback: (_priority: number, runTask: () => void) => setTimeout(runTask, 0),
}));
