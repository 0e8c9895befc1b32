import { yieldToEventLoop } from './yield-to-event-loop';

/** Work that can pause at each `yield`. */
export type Steps<Result> = Generator<void, Result, void>;

/** The slice that React's own scheduler uses. */
const SLICE_DURATION_MS = 5;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Yields to the event loop between two steps whenever it has run for `SLICE_DURATION_MS`. */
export async function runStepsInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let sliceStartMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
