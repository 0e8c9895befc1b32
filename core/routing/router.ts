import type { Router } from './route';

// SKELETON
export function openRouter(_graphBytes: Uint8Array): Router {
  throw new Error('Not implemented');
}
