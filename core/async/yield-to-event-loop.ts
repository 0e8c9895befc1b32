import {
  unstable_LowPriority as LOW_PRIORITY,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

/**
 * Lets pending input and rendering run between slices of long work. On a phone `setTimeout` would wait for the next
 * frame, and Android suspends it in the background; `setImmediate` is a microtask there.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => scheduleCallback(LOW_PRIORITY, () => resolve()));
}
