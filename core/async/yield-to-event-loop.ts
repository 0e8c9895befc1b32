/**
 * Lets pending input and rendering run between slices of long work. Android suspends timers in the background,
 * so code that the background task runs must not call it.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
