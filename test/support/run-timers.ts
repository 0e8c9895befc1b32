import { jest } from '@jest/globals';

/** Runs Jest's fake timers until none is left, then returns the result of `operation`. */
export async function runToCompletion<Result>(operation: Promise<Result>): Promise<Result> {
  const [result] = await Promise.all([operation, jest.runAllTimersAsync()]);
  return result;
}
