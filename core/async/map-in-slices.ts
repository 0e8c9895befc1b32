import { runStepsInSlices, type Steps } from './run-steps';

/** Like `Array.map`, but lets input and rendering run between slices. */
export function mapInSlices<Item, Result>(items: Item[], mapItem: (item: Item) => Result): Promise<Result[]> {
  function* mapItems(): Steps<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      results.push(mapItem(item));
      yield;
    }
    return results;
  }
  return runStepsInSlices(mapItems());
}
