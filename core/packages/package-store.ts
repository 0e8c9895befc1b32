import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore, ReadonlyStore } from '@/core/adapters';
import { createStoredValue } from '@/core/storage/stored-value';
import type { PackageId } from './package-files';
import {
  INITIAL_PACKAGE_STATE,
  persistentStateSchema,
  reducePackageState,
  type PackageEvent,
  type PackageState,
} from './package-state';

export interface PackageStore extends ReadonlyStore<PackageState> {
  /** Applies an event in memory only. */
  dispatch(event: PackageEvent): void;
  /** Applies an event once its result is stored, and not at all if the write fails. */
  commitEvent(event: PackageEvent): Promise<void>;
  saveState(): Promise<void>;
  /** For changes that must take effect on a full disk, and that are safe to lose at a restart. */
  trySaveState(): Promise<void>;
  /** Resolves to false when no state is stored. */
  loadState(): Promise<boolean>;
}

export function createPackageStore(keyValueStore: KeyValueStore, packageId: PackageId): PackageStore {
  const storedState = createStoredValue(keyValueStore, `package.${packageId}`, persistentStateSchema);
  const store = createStore<PackageState>(() => INITIAL_PACKAGE_STATE);
  const writeMutex = new Mutex();

  function dispatch(event: PackageEvent): void {
    store.setState((state) => reducePackageState(state, event), true);
  }

  function writeState({ installed, damagedPaths, download }: PackageState): Promise<void> {
    return storedState.write({ installed, damagedPaths, download });
  }

  function saveState(): Promise<void> {
    return writeMutex.runExclusive(() => writeState(store.getState()));
  }

  return {
    ...store,
    dispatch,
    commitEvent: (event) =>
      writeMutex.runExclusive(async () => {
        await writeState(reducePackageState(store.getState(), event));
        dispatch(event);
      }),
    saveState,
    trySaveState: () => saveState().catch(() => undefined),
    async loadState() {
      const state = await storedState.read();
      if (state) dispatch({ type: 'restored', state });
      return state !== null;
    },
  };
}
