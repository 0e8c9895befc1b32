import { yieldToEventLoop } from './yield-to-event-loop';

/** Short enough that the slices of several feeds together stay within a few frames. */
const SLICE_DURATION_MS = 5;

/** Like `Array.map`, but yields to the event loop whenever it has run for `SLICE_DURATION_MS`. */
export async function mapInSlices<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = performance.now();
  for (const item of items) {
    results.push(mapItem(item));
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
  return results;
}
