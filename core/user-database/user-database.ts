import type { Adapters } from '@/core/adapters';

export type UserDatabase = object;

// SKELETON: opens lazily, on first use.
export function createUserDatabase(_adapters: Adapters): UserDatabase {
  return {};
}
