import { NONE } from '@/core/routing/graph-format';

/** Numbers distinct values in order of first use. */
interface InternTable<Value> {
  values: Value[];
  /** NONE for a missing value. */
  getIndex(value: Value | null | undefined): number;
}

export function createInternTable<Value>(
  getKey: (value: Value) => unknown = (value) => value,
): InternTable<Value> {
  const indexesByKey = new Map<unknown, number>();
  const values: Value[] = [];
  return {
    values,
    getIndex(value) {
      if (value === null || value === undefined) return NONE;
      const key = getKey(value);
      if (!indexesByKey.has(key)) indexesByKey.set(key, values.push(value) - 1);
      return indexesByKey.get(key)!;
    },
  };
}
