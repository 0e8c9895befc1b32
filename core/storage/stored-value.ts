import type { ZodType } from 'zod';
import type { KeyValueStore } from '@/core/adapters';

/** One JSON entry of the key-value store, validated on read. */
export interface StoredValue<Value> {
  /** Resolves to null when the entry is missing or does not match its schema. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function createStoredValue<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): StoredValue<Value> {
  return {
    async read() {
      const json = await keyValueStore.getItem(key);
      if (json === null) return null;
      try {
        return schema.parse(JSON.parse(json));
      } catch {
        return null;
      }
    },
    write: (value) => keyValueStore.setItem(key, JSON.stringify(value)),
    remove: () => keyValueStore.removeItem(key),
  };
}
