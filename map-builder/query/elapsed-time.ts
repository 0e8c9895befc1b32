/** `startMs` is a value of `performance.now()`. The result has two decimals. */
export function getElapsedMs(startMs: number): number {
  return Number((performance.now() - startMs).toFixed(2));
}
