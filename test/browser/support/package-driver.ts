import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { StoreApi } from 'zustand';
import { CATALOG_PATH, catalogSchema, serializeChunkList } from '@/core/packages/catalog';
import { BASE_FILES } from '@/core/packages/package-files';
import type { CatalogStatus } from '@/core/packages/package-manager';
import type { PackageEvent } from '@/core/packages/package-state';
import type { PackageStore } from '@/core/packages/package-store';
import type { MapServer } from '@/dev/servers/map-server';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';

export function getBaseDownload(page: Page) {
  return page.evaluate(() => window.preview.services.packages.getPackageStore('base').getState().download!);
}

/** Changes the state without running a download, so that a transient state stays on the screen. */
export async function dispatchBaseEvents(page: Page, events: PackageEvent[]) {
  await page.evaluate((packageEvents) => {
    const store = window.preview.services.packages.getPackageStore('base') as PackageStore;
    for (const event of packageEvents) store.dispatch(event);
  }, events);
}

/** Sends no request, so the status lasts until the next refresh of the catalog. */
export async function simulateCatalogLoading(page: Page) {
  await page.evaluate(() => {
    const catalogStatus = window.preview.services.packages.catalogStatus as StoreApi<CatalogStatus>;
    catalogStatus.setState({ type: 'loading' });
  });
}

/** Serves a catalog in which the Base map's vector tiles have changed. The new chunk itself is not served. */
export async function offerBaseUpdate(mapServer: MapServer) {
  const response = await fetch(`${mapServer.url}/${CATALOG_PATH}`);
  const catalog = catalogSchema.parse(await response.json());
  const base = catalog.packages.find(({ id }) => id === 'base')!;
  const file = base.files.find(({ name }) => name === BASE_FILES.vectorTiles)!;
  file.chunks[0]!.sha256 = hash('sha256', 'new tiles');
  base.checksum = hash('sha256', serializeChunkList(base.files));
  base.version = base.checksum.slice(0, 8);

  const hostDirectory = createTemporaryDirectory();
  await writeFile(join(hostDirectory, CATALOG_PATH), JSON.stringify(catalog));
  mapServer.setHostDirectory(hostDirectory);
}

/** Deletes a file that the renderer does not read, and lets the app find the damage. */
export async function damageBaseMap(page: Page) {
  await page.evaluate(async (fileName) => {
    const { packages, fileSystem } = window.preview.services;
    await fileSystem.deletePath(packages.installed.getState().base!.filePaths[fileName]!);
    await packages.verifyPackage('base');
  }, BASE_FILES.placeIndex);
}
