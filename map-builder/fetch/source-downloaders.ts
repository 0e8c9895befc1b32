import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { openDemFile } from '@/map-builder/sources/dem-file';
import { parseOsmFile } from '@/map-builder/sources/osm';
import { DEM_TILES_DIRECTORY, SOURCE_FILES, type SourceName } from '@/map-builder/sources/source-files';
import { downloadFeatures } from './download-features';
import { downloadFile, type DownloadOptions } from './download-file';
import { extractMunicipalities } from './extract-municipalities';
import type { SourceUrls } from './source-urls';

interface DownloadedSource {
  /** The finished files, relative to the staging directory. They keep these paths in the sources directory. */
  relativePaths: string[];
  lastModified: string | null;
}

type SourceDownloader = (
  urls: string[],
  stagingDirectory: string,
  options: DownloadOptions,
) => Promise<DownloadedSource>;

/** Deletes a download that `parse` rejects, so that the next run fetches it again. */
async function parseDownload<Data>(
  url: string,
  path: string,
  parse: (path: string) => Promise<Data>,
): Promise<Data> {
  try {
    return await parse(path);
  } catch (error) {
    await rm(path);
    throw new Error(`invalid download: ${(error as Error).message} (${url})`);
  }
}

const downloadOsm: SourceDownloader = async ([url = ''], stagingDirectory, options) => {
  const path = join(stagingDirectory, SOURCE_FILES.osm);
  const { lastModified } = await downloadFile(url, path, options);
  const municipalities = await parseDownload(url, path, async () =>
    extractMunicipalities(await parseOsmFile(path)),
  );
  await writeFile(
    join(stagingDirectory, SOURCE_FILES.municipalities),
    gzipSync(JSON.stringify(municipalities)),
  );
  return { relativePaths: [SOURCE_FILES.osm, SOURCE_FILES.municipalities], lastModified };
};

async function readAddressRegister(path: string): Promise<Buffer> {
  const bytes = await readFile(path);
  if (!bytes.subarray(0, bytes.indexOf('\n')).includes('HEITI_NF'))
    throw new Error('the header has no HEITI_NF column');
  return bytes;
}

const downloadAddresses: SourceDownloader = async ([url = ''], stagingDirectory, options) => {
  const path = join(stagingDirectory, 'addresses.csv');
  const { lastModified } = await downloadFile(url, path, options);
  const bytes = await parseDownload(url, path, readAddressRegister);
  await writeFile(join(stagingDirectory, SOURCE_FILES.addresses), gzipSync(bytes));
  return { relativePaths: [SOURCE_FILES.addresses], lastModified };
};

const downloadDem: SourceDownloader = async (urls, stagingDirectory, options) => {
  const source: DownloadedSource = { relativePaths: [], lastModified: null };
  let finishedBytes = 0;
  const onProgress: DownloadOptions['onProgress'] = (receivedBytes, totalBytes) =>
    options.onProgress(finishedBytes + receivedBytes, urls.length === 1 ? totalBytes : null);
  for (const url of urls) {
    const relativePath = urls.length === 1 ? SOURCE_FILES.dem : join(DEM_TILES_DIRECTORY, basename(url));
    const path = join(stagingDirectory, relativePath);
    source.lastModified = (await downloadFile(url, path, { ...options, onProgress })).lastModified;
    await parseDownload(url, path, openDemFile);
    source.relativePaths.push(relativePath);
    finishedBytes += (await stat(path)).size;
  }
  return source;
};

function createWfsDownloader(sourceName: SourceName): SourceDownloader {
  return async (urls, stagingDirectory, options) => {
    await downloadFeatures(urls, join(stagingDirectory, SOURCE_FILES[sourceName]), options);
    return { relativePaths: [SOURCE_FILES[sourceName]], lastModified: null };
  };
}

/** In download order: the DEM is by far the largest, so every other failure shows before it starts. */
export const SOURCE_DOWNLOADERS: { name: keyof SourceUrls; title: string; download: SourceDownloader }[] = [
  { name: 'osm', title: 'OpenStreetMap (Geofabrik)', download: downloadOsm },
  { name: 'addresses', title: 'Addresses (Staðfangaskrá)', download: downloadAddresses },
  {
    name: 'roadSegments',
    title: 'Road segments (Vegagerðin)',
    download: createWfsDownloader('roadSegments'),
  },
  { name: 'land', title: 'Coastline (IS 50V)', download: createWfsDownloader('land') },
  { name: 'placeNames', title: 'Place names (IS 50V)', download: createWfsDownloader('placeNames') },
  { name: 'dem', title: 'Elevation (ÍslandsDEM)', download: downloadDem },
];
