import { hash } from 'node:crypto';
import type { FileSystem, HttpClient } from '@/core/adapters';
import {
  FORMAT_VERSION,
  serializeChunkList,
  sumSizes,
  type CatalogEntry,
  type CatalogFile,
} from '@/core/packages/catalog';
import type { PackageId } from '@/core/packages/package-files';
import type { MapServerFault } from '@/dev/servers/map-server-faults';

export const CHUNK_BYTES = 1000;
/** A chunk arrives in two slices, each after this delay. */
export const SLICE_DELAY_MS = 500;
const SLOW_SLICE_DELAY_MS = 20_000;
const LOGIN_PAGE = '<!doctype html><title>Sign in</title>';

export type PackageFiles = Record<string, Uint8Array>;

/** Never resolves for a null delay. Rejects when `signal` is aborted. */
function waitForSlice(delayMs: number | null, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
    if (delayMs !== null) setTimeout(resolve, delayMs);
  });
}

/** An in-memory map host with tiny chunks, for tests that run on fake timers. */
export class FakeMapHost {
  /** The SHA-256 of every chunk requested so far. */
  readonly requestedChunks: string[] = [];
  catalogRequestCount = 0;
  /** Null makes the catalog request hang. */
  createCatalogResponse: () => Response | null = () => Response.json(this.getCatalog());
  selectFault: (sha256: string) => MapServerFault = () => 'none';
  loginPage = LOGIN_PAGE;
  private readonly entries = new Map<PackageId, CatalogEntry>();
  private readonly chunks = new Map<string, Uint8Array>();

  getCatalog() {
    return { formatVersion: FORMAT_VERSION, packages: [...this.entries.values()] };
  }

  publishPackage(id: PackageId, contents: PackageFiles, fields: Partial<CatalogEntry> = {}): CatalogEntry {
    const files = Object.entries(contents).map(([name, bytes]) => this.storeFile(name, bytes));
    const checksum = hash('sha256', serializeChunkList(files));
    const entry: CatalogEntry = {
      id,
      version: checksum.slice(0, 8),
      dataDate: '2026-09',
      sizeBytes: sumSizes(files),
      checksum,
      isSample: false,
      demResolutionM: 10,
      sources: [],
      statistics: {},
      files,
      ...fields,
    };
    this.entries.set(id, entry);
    return entry;
  }

  createHttpClient(fileSystem: FileSystem, sliceDelayMs = SLICE_DELAY_MS): HttpClient {
    return {
      fetch: async (_url, { signal }) => {
        this.catalogRequestCount += 1;
        const response = this.createCatalogResponse();
        if (!response) await waitForSlice(null, signal);
        return response!;
      },
      downloadFile: async ({ url, destinationPath, signal, onProgress }) => {
        const sha256 = url.slice(url.lastIndexOf('/') + 1);
        this.requestedChunks.push(sha256);
        const fault = this.selectFault(sha256);
        if (fault === 'serverError') throw new Error(`Request to ${url} failed with status 500`);
        const body = this.createBody(sha256, fault);
        for (const length of [Math.floor(body.length / 2), body.length]) {
          await waitForSlice(fault === 'slow' ? SLOW_SLICE_DELAY_MS : sliceDelayMs, signal);
          await fileSystem.writeFile(destinationPath, body.subarray(0, length));
          onProgress(length);
          if (fault === 'cutConnection') throw new Error(`Connection to ${url} was reset`);
          if (fault === 'stall') await waitForSlice(null, signal);
        }
      },
    };
  }

  private createBody(sha256: string, fault: MapServerFault): Uint8Array {
    if (fault === 'captivePortal') return new TextEncoder().encode(this.loginPage);
    const body = this.chunks.get(sha256)!.slice();
    if (fault === 'corruptBytes') body[0]! ^= 1;
    return body;
  }

  private storeFile(name: string, bytes: Uint8Array): CatalogFile {
    const chunks = Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, chunkIndex) => {
      const chunkBytes = bytes.slice(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES);
      const sha256 = hash('sha256', chunkBytes);
      this.chunks.set(sha256, chunkBytes);
      return { sha256, sizeBytes: chunkBytes.length };
    });
    return { name, sizeBytes: bytes.length, sha256: hash('sha256', bytes), chunks };
  }
}
