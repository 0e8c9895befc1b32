import { createHash, hash, randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import type { AppState, NetworkType } from '@/core/adapters';
import { DEFAULT_DOWNLOAD_POLICY } from '@/core/packages/download-policy';
import { toMapPackage } from '@/core/packages/map-package';
import type { PackageAdapters } from '@/core/packages/package-context';
import type { PackageId } from '@/core/packages/package-files';
import { createPackageManager } from '@/core/packages/package-manager';
import { FakeMapHost, type PackageFiles } from '@/test/fakes/fake-map-host';
import { InMemoryFileSystem } from '@/test/fakes/in-memory-file-system';
import { InMemoryKeyValueStore } from '@/test/fakes/in-memory-key-value-store';

/** Pseudo-random bytes that depend only on `seed`. */
export function createBytes(seed: string, length: number): Uint8Array {
  return new Uint8Array(createHash('shake256', { outputLength: length }).update(seed).digest());
}

/** Ten chunks, 10,000 bytes. */
export const FIRST_VERSION: PackageFiles = {
  'vector.pmtiles': createBytes('tiles', 7000),
  'places.sqlite': createBytes('places', 3000),
};

/** Differs from the first version in one file of six chunks. */
export const SECOND_VERSION: PackageFiles = {
  ...FIRST_VERSION,
  'places.sqlite': createBytes('new places', 6000),
};

/** Awaits `intercept` before and after every method call on `target` and on the file handles that it returns. */
function interceptCalls<Target extends object>(target: Target, intercept: () => Promise<void>): Target {
  return new Proxy(target, {
    get(_target, name) {
      const member = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return async (...parameters: unknown[]) => {
        await intercept();
        const result = await member.apply(target, parameters);
        await intercept();
        return name === 'openFile' ? interceptCalls(result, intercept) : result;
      };
    },
  });
}

/** The real package manager on in-memory storage that outlives a simulated kill of the process. */
export class PackageHarness {
  readonly policy = { ...DEFAULT_DOWNLOAD_POLICY, requiredFileNames: {} };
  readonly host = new FakeMapHost();
  readonly fileSystem = new InMemoryFileSystem();
  readonly keyValueStore = new InMemoryKeyValueStore();
  readonly networkType = createStore<NetworkType>(() => 'wifi');
  readonly appState = createStore<AppState>(() => 'active');
  /** Every SHA-256 that the app has computed. A chunk whose hash is here has been verified. */
  readonly computedDigests: string[] = [];
  /** Called before and after each storage operation of the live process. */
  onStorageAccess = () => {};
  process = { isKilled: false };
  packages = this.createManager();

  /** No storage operation of the current process starts or returns after this. */
  killProcess() {
    this.process.isKilled = true;
  }

  restartProcess() {
    this.killProcess();
    this.process = { isKilled: false };
    this.packages = this.createManager();
    return this.packages.restoreState();
  }

  getMapPackage(packageId: PackageId = 'base') {
    return toMapPackage(packageId, this.packages.getPackageStore(packageId).getState());
  }

  getInstalledPath(fileName: string) {
    return this.packages.installed.getState().base!.filePaths[fileName]!;
  }

  /** Contents by file name. Extracted entries are named `<archive name>/<entry name>`. */
  readInstalledFiles(packageId: PackageId = 'base'): PackageFiles {
    const contents: PackageFiles = {};
    for (const [name, root] of Object.entries(
      this.packages.installed.getState()[packageId]?.filePaths ?? {},
    )) {
      for (const [path, bytes] of this.fileSystem.files) {
        if (path === root || path.startsWith(`${root}/`)) contents[path.replace(root, name)] = bytes;
      }
    }
    return contents;
  }

  private createManager() {
    const { process, keyValueStore } = this;
    const hangIfKilled = async () => {
      if (!process.isKilled) this.onStorageAccess();
      if (process.isKilled) await new Promise(() => {});
    };
    const setItem = async (key: string, value: string) => {
      if ((await this.fileSystem.getFreeBytes()) === 0) throw new Error(`ENOSPC: cannot store ${key}`);
      await keyValueStore.setItem(key, value);
    };
    const fileSystem = interceptCalls(this.fileSystem, hangIfKilled);
    const adapters: PackageAdapters = {
      mapHostUrl: 'memory:',
      fileSystem,
      http: this.host.createHttpClient(fileSystem),
      keyValueStore: interceptCalls(
        {
          setItem,
          getItem: (key) => keyValueStore.getItem(key),
          removeItem: (key) => keyValueStore.removeItem(key),
        },
        hangIfKilled,
      ),
      crypto: { computeSha256: async (bytes) => this.recordDigest(bytes), createUuid: randomUUID },
      clock: { getTimeMs: () => Date.now() },
      networkType: this.networkType,
      appState: this.appState,
    };
    return createPackageManager(adapters, this.policy);
  }

  private recordDigest(bytes: Uint8Array) {
    const sha256 = hash('sha256', bytes);
    this.computedDigests.push(sha256);
    return sha256;
  }
}
