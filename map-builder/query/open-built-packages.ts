import { appendFile, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createStore } from 'zustand/vanilla';
import { createMapData, type MapData } from '@/core/map-data';
import { CATALOG_PATH, catalogSchema, getChunkPath, type CatalogEntry } from '@/core/packages/catalog';
import type { InstalledPackage, InstalledPackages } from '@/core/packages/installed-package';
import { createNodeFileSystem } from '@/map-builder/node-adapters/node-file-system';
import { createNodeSqlDriver } from '@/map-builder/node-adapters/node-sql-driver';

export interface BuiltPackages {
  mapData: MapData;
  installed: InstalledPackages;
  /** The temporary directory that the installed file paths are relative to. */
  rootDirectory: string;
  close(): Promise<void>;
}

async function assemblePackage(
  entry: CatalogEntry,
  hostDirectory: string,
  rootDirectory: string,
): Promise<InstalledPackage> {
  await mkdir(join(rootDirectory, entry.id));
  const filePaths: Record<string, string> = {};
  const dataFiles = entry.files.filter((file) => !/\.(pmtiles|zip)$/.test(file.name));
  for (const file of dataFiles) {
    const path = `${entry.id}/${file.name}`;
    for (const chunk of file.chunks)
      await appendFile(
        join(rootDirectory, path),
        await readFile(join(hostDirectory, getChunkPath(chunk.sha256))),
      );
    filePaths[file.name] = path;
  }
  return { entry, installedAtMs: Date.now(), filePaths };
}

/** Opens the data files of a host directory with the app's own readers. Tiles and style assets are skipped. */
export async function openBuiltPackages(hostDirectory: string): Promise<BuiltPackages> {
  const catalog = catalogSchema.parse(JSON.parse(await readFile(join(hostDirectory, CATALOG_PATH), 'utf8')));
  const rootDirectory = await mkdtemp(join(tmpdir(), 'varda-packages-'));
  const installed: InstalledPackages = { base: null, detailed: null };
  for (const entry of catalog.packages)
    installed[entry.id] = await assemblePackage(entry, hostDirectory, rootDirectory);

  const adapters = {
    fileSystem: createNodeFileSystem(rootDirectory),
    sql: createNodeSqlDriver(rootDirectory),
  };
  const mapData = createMapData(adapters, {
    installed: createStore(() => installed),
    verifyPackage: async () => {},
  });
  return {
    mapData,
    installed,
    rootDirectory,
    close: () => rm(rootDirectory, { recursive: true, force: true }),
  };
}
