import { createWriteStream } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { z } from 'zod';
import { downloadFile, type DownloadOptions } from './download-file';
import { parseWfsException } from './wfs-exception';

const pageSchema = z.object({
  features: z.array(z.unknown()),
  /** GeoServer sends "unknown" when it has not counted. */
  numberMatched: z.number().nullable().catch(null),
  crs: z.unknown().optional(),
});

type Page = z.infer<typeof pageSchema>;

/** GeoServer reports some errors as XML with HTTP status 200. */
function parsePage(text: string): Page {
  if (text.trimStart().startsWith('<'))
    throw new Error(`the server reported "${parseWfsException(text) ?? text.slice(0, 200)}"`);
  const { data } = pageSchema.safeParse(JSON.parse(text));
  if (!data) throw new Error('expected a GeoJSON FeatureCollection');
  return data;
}

async function downloadPage(url: string, path: string, options: DownloadOptions): Promise<Page> {
  await downloadFile(url, path, options);
  try {
    return parsePage(new TextDecoder().decode(await readFile(path)));
  } catch (error) {
    await rm(path);
    throw new Error(`${(error as Error).message} (${url})`);
  }
}

/** A layer is paged when its URL has a `count`. A server may send fewer features than that in any page. */
async function* downloadPages(
  layerUrl: string,
  directory: string,
  options: DownloadOptions,
): AsyncGenerator<Page> {
  const isPaged = new URL(layerUrl).searchParams.has('count');
  let featureCount = 0;
  let previousFirstFeature: string | null = null;

  async function discardLayer(reason: string): Promise<never> {
    await rm(directory, { recursive: true });
    throw new Error(`${reason} (${layerUrl})`);
  }

  for (;;) {
    const url = isPaged ? `${layerUrl}&startIndex=${featureCount}` : layerUrl;
    const page = await downloadPage(url, `${directory}/${featureCount}.json`, options);
    const firstFeature = JSON.stringify(page.features[0]);
    if (firstFeature === previousFirstFeature) await discardLayer('the server ignores startIndex');
    if (page.features.length === 0) {
      if (featureCount >= (page.numberMatched || 1)) return;
      await discardLayer(`the layer ended after ${featureCount} features`);
    }
    yield page;
    featureCount += page.features.length;
    previousFirstFeature = firstFeature;
    if (!isPaged || featureCount >= (page.numberMatched ?? Infinity)) return;
  }
}

async function* serializeLayers(
  layerUrls: string[],
  path: string,
  options: DownloadOptions,
): AsyncGenerator<string> {
  let writtenBytes = 0;
  const pageOptions = {
    ...options,
    onProgress: (pageBytes: number) => options.onProgress(writtenBytes + pageBytes, null),
  };
  for (const [layerIndex, layerUrl] of layerUrls.entries()) {
    for await (const { crs, features } of downloadPages(
      layerUrl,
      `${path}.layer-${layerIndex}`,
      pageOptions,
    )) {
      yield writtenBytes === 0
        ? `{"type":"FeatureCollection","crs":${JSON.stringify(crs ?? null)},"features":[\n`
        : ',\n';
      const text = features.map((feature) => JSON.stringify(feature)).join(',\n');
      writtenBytes += Buffer.byteLength(text);
      yield text;
    }
  }
  yield '\n]}\n';
}

/** Merges WFS layers into one gzipped GeoJSON file. The pages stay beside `path`, so a later run resumes. */
export function downloadFeatures(layerUrls: string[], path: string, options: DownloadOptions): Promise<void> {
  return pipeline(serializeLayers(layerUrls, path, options), createGzip(), createWriteStream(path));
}
