import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { SourcesManifest } from '@/core/packages/catalog';
import { formatMegabytes } from '@/map-builder/pipeline/build-progress';
import { BuildError } from '@/map-builder/pipeline/stage';
import { computeSha256 } from '@/map-builder/pipeline/stage-key';
import { writeFileAtomically } from '@/map-builder/pipeline/write-file-atomically';
import { openDemRaster } from '@/map-builder/sources/dem-raster';
import { DEM_TILES_DIRECTORY, SOURCE_FILES } from '@/map-builder/sources/source-files';
import type { DownloadOptions } from './download-file';
import { SOURCE_DOWNLOADERS } from './source-downloaders';
import type { SourceUrls } from './source-urls';

export interface FetchOptions extends Omit<DownloadOptions, 'onProgress' | 'onRetry'> {
  urls: SourceUrls;
  outputDirectory: string;
  /** Downloads finished sources again, except the DEM, whose URLs carry its version. */
  shouldRefresh: boolean;
  log(line: string): void;
}

interface FetchedSource {
  urlsHash: string;
  relativePaths: string[];
  /** `YYYY-MM` */
  date: string;
  /** Set by a refresh, until the source has been downloaded again. */
  isStale?: boolean;
}

type FetchState = Partial<Record<keyof SourceUrls, FetchedSource>>;

const STATE_FILE = 'fetch-state.json';
const STAGING_DIRECTORY = 'partial-downloads';
const PROGRESS_INTERVAL_MS = 5000;

const IS_50V = { attribution: 'IS 50V, Náttúrufræðistofnun', license: 'CC BY 4.0' };
const OPENSTREETMAP = { attribution: '© OpenStreetMap contributors', license: 'ODbL 1.0' };
const CREDITS = [
  { theme: 'roads', name: 'osm', ...OPENSTREETMAP },
  { theme: 'trails', name: 'osm', ...OPENSTREETMAP },
  { theme: 'placeNames', name: 'placeNames', ...IS_50V },
  { theme: 'coastline', name: 'land', ...IS_50V },
  {
    theme: 'addresses',
    name: 'addresses',
    attribution: 'Staðfangaskrá, Húsnæðis- og mannvirkjastofnun',
    license: 'Open data, attribution required',
  },
  { theme: 'roadSegments', name: 'roadSegments', attribution: 'Vegagerðin', license: 'CC BY 4.0' },
  {
    theme: 'elevation',
    name: 'dem',
    attribution: 'ÍslandsDEM v1.0, Náttúrufræðistofnun (resampled)',
    license: 'CC BY 4.0',
  },
] as const;

function createProgressLogger(title: string, log: FetchOptions['log']): DownloadOptions['onProgress'] {
  let loggedAtMs = -Infinity;
  return (receivedBytes, totalBytes) => {
    if (performance.now() - loggedAtMs < PROGRESS_INTERVAL_MS) return;
    loggedAtMs = performance.now();
    log(
      `${title}: ${formatMegabytes(receivedBytes)}${totalBytes ? ` of ${formatMegabytes(totalBytes)}` : ''}`,
    );
  };
}

async function readState(outputDirectory: string): Promise<FetchState> {
  const statePath = join(outputDirectory, STATE_FILE);
  if (existsSync(statePath)) return JSON.parse(await readFile(statePath, 'utf8'));
  const fetchedNames = [...Object.values(SOURCE_FILES), DEM_TILES_DIRECTORY].filter(
    (name) => name !== SOURCE_FILES.trails,
  );
  const foreignName = fetchedNames.find((name) => existsSync(join(outputDirectory, name)));
  if (foreignName)
    throw new BuildError(
      `${outputDirectory} has a ${foreignName} that map:fetch did not download. Choose another --output.`,
    );
  return {};
}

function writeJson(path: string, value: FetchState | SourcesManifest): Promise<void> {
  return writeFileAtomically(path, `${JSON.stringify(value, null, 2)}\n`);
}

async function moveFiles(relativePaths: string[], fromDirectory: string, toDirectory: string): Promise<void> {
  for (const relativePath of relativePaths) {
    await mkdir(dirname(join(toDirectory, relativePath)), { recursive: true });
    await rename(join(fromDirectory, relativePath), join(toDirectory, relativePath));
  }
}

function hashUrls(urls: string[]): string {
  return computeSha256(urls.join('\n'));
}

/** Also deletes partial downloads, whose WFS pages would otherwise be merged with newer ones. */
async function markSourcesStale(state: FetchState, { urls, outputDirectory }: FetchOptions): Promise<void> {
  for (const { name } of SOURCE_DOWNLOADERS) {
    if (name === 'dem') continue;
    if (state[name]) state[name].isStale = true;
    await rm(join(outputDirectory, STAGING_DIRECTORY, hashUrls(urls[name])), {
      recursive: true,
      force: true,
    });
  }
}

async function fetchSource(
  { name, title, download }: (typeof SOURCE_DOWNLOADERS)[number],
  state: FetchState,
  { urls, outputDirectory, signal, retryDelayMs, log }: FetchOptions,
): Promise<void> {
  const urlsHash = hashUrls(urls[name]);
  const previousPaths = state[name]?.relativePaths.map((path) => join(outputDirectory, path)) ?? [];
  const isFinished = state[name]?.urlsHash === urlsHash && previousPaths.every((path) => existsSync(path));
  if (isFinished && !state[name]?.isStale) return log(`${title}: already downloaded`);

  const stagingDirectory = join(outputDirectory, STAGING_DIRECTORY, urlsHash);
  await mkdir(stagingDirectory, { recursive: true });
  const { relativePaths, lastModified } = await download(urls[name], stagingDirectory, {
    signal,
    retryDelayMs,
    onProgress: createProgressLogger(title, log),
    onRetry: (error) => log(`${title}: ${error.message}; retrying`),
  });

  // The manifest marks a complete set of sources, and its dates no longer hold.
  const stalePaths = [join(outputDirectory, SOURCE_FILES.manifest), ...previousPaths];
  if (name === 'dem') stalePaths.push(join(outputDirectory, DEM_TILES_DIRECTORY));
  for (const path of stalePaths) await rm(path, { recursive: true, force: true });
  await moveFiles(relativePaths, stagingDirectory, outputDirectory);
  const date = new Date(Date.parse(lastModified ?? '') || Date.now())
    .toISOString()
    .slice(0, 'YYYY-MM'.length);
  state[name] = { urlsHash, relativePaths, date };
  await writeJson(join(outputDirectory, STATE_FILE), state);
  await rm(stagingDirectory, { recursive: true });
  log(`${title}: done`);
}

/** A failed source does not stop the others. `sources.json` is written last, when all of them are present. */
export async function fetchSources(options: FetchOptions): Promise<void> {
  const { outputDirectory, signal, log } = options;
  const state = await readState(outputDirectory);
  if (options.shouldRefresh) await markSourcesStale(state, options);
  await writeJson(join(outputDirectory, STATE_FILE), state);

  const failures: string[] = [];
  for (const downloader of SOURCE_DOWNLOADERS) {
    await fetchSource(downloader, state, options).catch((error: Error) => {
      signal.throwIfAborted();
      log(`${downloader.title}: failed`);
      failures.push(`Cannot download ${downloader.title}: ${error.message}`);
    });
  }
  if (failures.length > 0) {
    const advice = `Run the command again${options.shouldRefresh ? ' without --refresh' : ''} to resume.`;
    throw new BuildError([...failures, advice].join('\n'));
  }

  await rm(join(outputDirectory, STAGING_DIRECTORY), { recursive: true, force: true });
  await writeJson(join(outputDirectory, SOURCE_FILES.manifest), {
    isSample: false,
    demResolutionM: (await openDemRaster(outputDirectory)).cellSizeM,
    sources: CREDITS.map(({ name, ...credit }) => ({ ...credit, date: state[name]!.date })),
  });
}
